import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useTheme } from '../../styles/ThemeProvider';
import type { ColorToken, Hue } from '../../styles/colors';
import type { Theme } from '../../styles/theme';
import { getHitSlop } from '../../styles/touchTarget';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { Icon, type IconName } from './Icon';
import { ScalePressable } from './ScalePressable';
import { ThemedText } from './ThemedText';

const SEGMENT_HEIGHT = 36;

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  hue?: Hue;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Sizes the control to its content instead of its parent. */
  isCompact?: boolean;
}

function getThumbColors(hue?: Hue): Record<'background' | 'border' | 'foreground', ColorToken> {
  return hue
    ? { background: `${hue}Bg`, border: `${hue}Fg`, foreground: `${hue}Fg` }
    : { background: 'bgInverse', border: 'bgInverse', foreground: 'fgInverse' };
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isCompact = false,
}: SegmentedControlProps<Value>) {
  const { colors } = useTheme();
  const styles = useThemedStyles(buildStyles);
  const isLargeText = useIsLargeText();
  const isNarrowWindow = useIsNarrowWindow();
  const hasEqualWidths = !isCompact && !isLargeText && !isNarrowWindow;

  const track = (
    <View
      aria-label={label}
      role="radiogroup"
      style={[styles.track, isLargeText && !isCompact && styles.scrollableTrack]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        const { background, border, foreground } = getThumbColors(option.hue);
        const color = isSelected ? foreground : 'fgSecondary';
        return (
          <ScalePressable
            aria-checked={isSelected}
            aria-label={option.label}
            hitSlop={{ bottom: getHitSlop(SEGMENT_HEIGHT), top: getHitSlop(SEGMENT_HEIGHT) }}
            key={option.value}
            onPress={() => onChange(option.value)}
            role="radio"
            style={[
              styles.segment,
              hasEqualWidths ? styles.equalWidthSegment : styles.contentWidthSegment,
              isSelected && { backgroundColor: colors[background], borderColor: colors[border] },
            ]}
          >
            {option.icon && <Icon color={color} name={option.icon} size={16} />}
            <ThemedText color={color} numberOfLines={1} variant="controlSmall">
              {option.label}
            </ThemedText>
          </ScalePressable>
        );
      })}
    </View>
  );

  if (!isLargeText || isCompact) {
    return track;
  }
  return (
    <ScrollView
      contentContainerStyle={styles.scrollableTrack}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
    >
      {track}
    </ScrollView>
  );
}

const buildStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    scrollView: { flexGrow: 0 },
    scrollableTrack: { flexGrow: 1 },
    track: {
      backgroundColor: colors.bgInset,
      borderRadius: radii.radiusFull,
      flexDirection: 'row',
      padding: spacing.space4,
    },
    segment: {
      alignItems: 'center',
      borderColor: colors.transparent,
      borderRadius: radii.radiusFull,
      borderWidth: 1,
      flexDirection: 'row',
      gap: 5,
      justifyContent: 'center',
      minHeight: SEGMENT_HEIGHT,
    },
    contentWidthSegment: { flexGrow: 1, paddingHorizontal: spacing.space12 },
    equalWidthSegment: { flex: 1 },
  });

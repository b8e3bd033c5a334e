import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTheme } from '../../styles/ThemeProvider';
import type { Hue } from '../../styles/colors';
import type { Theme } from '../../styles/theme';
import { getHitSlop } from '../../styles/touchTarget';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { Icon, type IconName } from './Icon';
import { ScalePressable } from './ScalePressable';
import { ThemedText } from './ThemedText';

const ACTION_HEIGHT = 36;

interface StatusBannerProps {
  hue: Hue;
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
  onPress?: () => void;
  /** Puts the action below the text, as large text always does. */
  isStacked?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function StatusBanner({
  hue,
  icon,
  title,
  message,
  action,
  onPress,
  isStacked = false,
  style,
}: StatusBannerProps) {
  const { colors } = useTheme();
  const styles = useThemedStyles(buildStyles);
  const isInline = !useIsLargeText() && !isStacked;
  const summaryStyle = [styles.summary, isInline && styles.inlineSummary];
  useAnnouncement(title);

  const summary = (
    <>
      <Icon color={`${hue}Fg`} name={icon} />
      <View style={styles.text}>
        <ThemedText variant="controlMedium">{title}</ThemedText>
        {message !== undefined && (
          <ThemedText color="fgSecondary" variant="captionLarge">
            {message}
          </ThemedText>
        )}
      </View>
    </>
  );

  return (
    <View
      role="alert"
      style={[
        styles.banner,
        isInline && styles.inlineBanner,
        { backgroundColor: colors[`${hue}Bg`] },
        style,
      ]}
    >
      {onPress ? (
        <ScalePressable
          accessibilityHint={message}
          aria-label={title}
          onPress={() => onPress()}
          style={summaryStyle}
        >
          {summary}
        </ScalePressable>
      ) : (
        <View style={summaryStyle}>{summary}</View>
      )}
      {action && (
        <ScalePressable
          aria-label={action.label}
          hitSlop={getHitSlop(ACTION_HEIGHT)}
          onPress={() => action.onPress()}
          style={[
            styles.action,
            !isInline && styles.stackedAction,
            { backgroundColor: colors[`${hue}Fg`] },
          ]}
        >
          <ThemedText color="fgInverse" variant="controlSmall">
            {action.label}
          </ThemedText>
        </ScalePressable>
      )}
    </View>
  );
}

const buildStyles = ({ radii, spacing }: Theme) =>
  StyleSheet.create({
    banner: {
      borderRadius: radii.radius16,
      gap: spacing.space8,
      paddingLeft: 14,
      paddingRight: 10,
      paddingVertical: 6,
    },
    inlineBanner: { alignItems: 'center', flexDirection: 'row' },
    summary: { alignItems: 'center', flexDirection: 'row', gap: 10, minHeight: 44 },
    inlineSummary: { flex: 1 },
    stackedAction: {
      alignSelf: 'flex-start',
      marginBottom: spacing.space8,
      marginLeft: spacing.space32,
    },
    text: { flex: 1, paddingVertical: 3 },
    action: {
      alignItems: 'center',
      borderRadius: radii.radiusFull,
      justifyContent: 'center',
      minHeight: ACTION_HEIGHT,
      paddingHorizontal: 14,
    },
  });

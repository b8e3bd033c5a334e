import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useTheme } from '../../styles/ThemeProvider';
import type { ColorToken } from '../../styles/colors';
import type { Theme } from '../../styles/theme';
import { getHitSlop } from '../../styles/touchTarget';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { Icon, type IconName } from './Icon';
import { ScalePressable } from './ScalePressable';
import { Spinner } from './Spinner';
import { ThemedText } from './ThemedText';

const FULL_HEIGHT = 52;
const COMPACT_HEIGHT = 36;

const VARIANT_COLORS = {
  primary: { background: 'accentFill', foreground: 'fgOnAccent' },
  secondary: { background: 'bgInset', foreground: 'fgDefault' },
  destructive: { background: 'dangerFg', foreground: 'fgInverse' },
  plain: { background: 'transparent', foreground: 'fgDefault' },
  link: { background: 'transparent', foreground: 'accentFg' },
} satisfies Record<string, { background: ColorToken; foreground: ColorToken }>;

interface TextButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function TextButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: TextButtonProps) {
  const { colors } = useTheme();
  const styles = useThemedStyles(buildStyles);
  const { background, foreground } = VARIANT_COLORS[variant];
  const backgroundColor =
    colors[isDisabled && background !== 'transparent' ? 'bgInset' : background];
  const color = isDisabled ? 'fgTertiary' : foreground;

  return (
    <ScalePressable
      aria-busy={isBusy}
      aria-label={accessibilityLabel}
      disabled={isDisabled || isBusy}
      hitSlop={getHitSlop(isCompact ? COMPACT_HEIGHT : FULL_HEIGHT)}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compactButton,
        variant === 'link' && styles.linkButton,
        { backgroundColor },
        style,
      ]}
    >
      <View style={[styles.content, isBusy && styles.hiddenContent]}>
        {icon && <Icon color={color} name={icon} size={isCompact ? 17 : 20} />}
        <ThemedText
          color={color}
          style={styles.label}
          variant={isCompact ? 'controlSmall' : 'controlLarge'}
        >
          {label}
        </ThemedText>
      </View>
      {isBusy && (
        <View style={styles.spinner}>
          <Spinner color={color} />
        </View>
      )}
    </ScalePressable>
  );
}

const buildStyles = ({ radii, spacing }: Theme) =>
  StyleSheet.create({
    button: {
      borderRadius: radii.radius16,
      justifyContent: 'center',
      minHeight: FULL_HEIGHT,
      paddingHorizontal: spacing.space16,
      paddingVertical: spacing.space8,
    },
    compactButton: {
      borderRadius: radii.radiusFull,
      minHeight: COMPACT_HEIGHT,
      paddingHorizontal: 14,
    },
    linkButton: { paddingHorizontal: 0 },
    content: { alignItems: 'center', flexDirection: 'row', gap: 6, justifyContent: 'center' },
    hiddenContent: { opacity: 0 },
    label: { flexShrink: 1, textAlign: 'center' },
    spinner: { ...StyleSheet.absoluteFill, justifyContent: 'center' },
  });

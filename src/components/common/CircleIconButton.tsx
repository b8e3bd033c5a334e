import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import type { ColorToken } from '../../styles/colors';
import type { Theme } from '../../styles/theme';
import { getHitSlop } from '../../styles/touchTarget';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { Icon, type IconName } from './Icon';
import { ScalePressable } from './ScalePressable';
import { Spinner } from './Spinner';

const ICON_COLORS = {
  inset: 'fgDefault',
  elevated: 'fgDefault',
  accent: 'fgOnAccent',
  tinted: 'accentFg',
  plain: 'fgSecondary',
} satisfies Record<string, ColorToken>;

interface CircleIconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  size?: number;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function CircleIconButton({
  icon,
  label,
  onPress,
  variant = 'inset',
  size = 44,
  isBusy = false,
  isDisabled = false,
  style,
}: CircleIconButtonProps) {
  const styles = useThemedStyles(buildStyles);
  const color = isDisabled ? 'strokeControl' : ICON_COLORS[variant];
  return (
    <ScalePressable
      aria-busy={isBusy}
      aria-label={label}
      disabled={isDisabled || isBusy}
      hitSlop={getHitSlop(size)}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], { height: size, width: size }, style]}
    >
      {isBusy ? (
        <Spinner color={color} />
      ) : (
        <Icon color={color} name={icon} size={size > 52 ? 28 : 22} />
      )}
    </ScalePressable>
  );
}

const buildStyles = ({ colors, elevations, radii }: Theme) =>
  StyleSheet.create({
    button: { alignItems: 'center', borderRadius: radii.radiusFull, justifyContent: 'center' },
    inset: { backgroundColor: colors.bgInset },
    elevated: { ...elevations.elevation2, backgroundColor: colors.bgElevated },
    accent: { backgroundColor: colors.accentFill },
    tinted: { backgroundColor: colors.accentBg },
    plain: { backgroundColor: colors.transparent },
  });

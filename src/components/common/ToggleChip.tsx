import { StyleSheet } from 'react-native';
import type { ColorToken } from '../../styles/colors';
import type { Theme } from '../../styles/theme';
import { getHitSlop } from '../../styles/touchTarget';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { Icon, type IconName } from './Icon';
import { ScalePressable } from './ScalePressable';
import { Spinner } from './Spinner';
import { ThemedText } from './ThemedText';

const VARIANT_HEIGHTS = { subchip: 32, chip: 36, mode: 44 };

interface ToggleChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  iconColor?: ColorToken;
  variant?: keyof typeof VARIANT_HEIGHTS;
  isElevated?: boolean;
  isBusy?: boolean;
}

export function ToggleChip({
  label,
  isSelected,
  onPress,
  icon,
  iconColor = 'fgDefault',
  variant = 'chip',
  isElevated = false,
  isBusy = false,
}: ToggleChipProps) {
  const styles = useThemedStyles(buildStyles);
  const minHeight = VARIANT_HEIGHTS[variant];
  const isSubchip = variant === 'subchip';
  const selectedColor = isSubchip ? 'accentFg' : 'fgInverse';
  const glyph = isSubchip && isSelected ? 'check' : icon;
  const glyphColor = isSelected ? selectedColor : iconColor;

  return (
    <ScalePressable
      aria-busy={isBusy}
      aria-checked={isSelected}
      aria-label={label}
      hitSlop={{ bottom: getHitSlop(minHeight), top: getHitSlop(minHeight) }}
      onPress={() => onPress()}
      role="checkbox"
      style={[
        styles.chip,
        { minHeight },
        variant === 'mode' && styles.modeChip,
        isElevated && (variant === 'mode' ? styles.elevatedModeChip : styles.elevatedChip),
        isSelected && (isSubchip ? styles.selectedSubchip : styles.selectedChip),
      ]}
    >
      {isBusy && <Spinner color={glyphColor} />}
      {!isBusy && glyph && <Icon color={glyphColor} name={glyph} size={isSubchip ? 15 : 17} />}
      <ThemedText color={isSelected ? selectedColor : 'fgDefault'} variant="controlSmall">
        {label}
      </ThemedText>
    </ScalePressable>
  );
}

const buildStyles = ({ colors, elevations, radii }: Theme) =>
  StyleSheet.create({
    chip: {
      alignItems: 'center',
      backgroundColor: colors.bgElevated,
      borderColor: colors.strokeSubtle,
      borderRadius: radii.radiusFull,
      borderWidth: 1,
      flexDirection: 'row',
      gap: 5,
      justifyContent: 'center',
      minWidth: 48,
      paddingHorizontal: 11,
    },
    modeChip: { paddingHorizontal: 15 },
    elevatedChip: { ...elevations.elevation1, borderColor: colors.transparent },
    elevatedModeChip: { ...elevations.elevation2, borderColor: colors.transparent },
    selectedChip: { backgroundColor: colors.bgInverse, borderColor: colors.bgInverse },
    selectedSubchip: { backgroundColor: colors.accentBg, borderColor: colors.accentFg },
  });

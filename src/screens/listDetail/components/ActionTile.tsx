import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../../../components/common/Icon';
import { ScalePressable } from '../../../components/common/ScalePressable';
import { ThemedText } from '../../../components/common/ThemedText';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import type { ColorToken } from '../../../styles/colors';
import type { Theme } from '../../../styles/theme';
import { useThemedStyles } from '../../../styles/useThemedStyles';

interface ActionTileProps {
  icon: IconName;
  label: string;
  accessibilityLabel?: string;
  color?: ColorToken;
  onPress: () => void;
}

export function ActionTile({
  icon,
  label,
  accessibilityLabel = label,
  color = 'fgDefault',
  onPress,
}: ActionTileProps) {
  const styles = useThemedStyles(buildStyles);
  const isLargeText = useIsLargeText();

  return (
    <ScalePressable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.tile, isLargeText && styles.halfWidthTile]}
    >
      <Icon color={color} name={icon} />
      <ThemedText color={color} numberOfLines={1} variant="captionMedium">
        {label}
      </ThemedText>
    </ScalePressable>
  );
}

const buildStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    tile: {
      alignItems: 'center',
      backgroundColor: colors.bgInset,
      borderRadius: radii.radius16,
      flexBasis: '20%',
      flexGrow: 1,
      gap: 2,
      justifyContent: 'center',
      minHeight: 60,
      paddingVertical: spacing.space8,
    },
    halfWidthTile: { flexBasis: '40%' },
  });

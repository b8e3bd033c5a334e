import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../styles/ThemeProvider';
import type { ColorToken } from '../../styles/colors';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { Icon, type IconName } from '../common/Icon';

const BADGE_DIAMETER = 21;

interface PinBadgeProps {
  corner: 'topLeft' | 'topRight' | 'bottomRight';
  icon: IconName;
  iconColor: ColorToken;
  fillColor: ColorToken;
}

export function PinBadge({ corner, icon, iconColor, fillColor }: PinBadgeProps) {
  const { colors } = useTheme();
  const styles = useThemedStyles(buildStyles);
  return (
    <View style={[styles.badge, styles[corner], { backgroundColor: colors[fillColor] }]}>
      <Icon name={icon} size={12} color={iconColor} />
    </View>
  );
}

const buildStyles = ({ colors, radii }: Theme) =>
  StyleSheet.create({
    badge: {
      alignItems: 'center',
      borderColor: colors.strokeMarker,
      borderRadius: radii.radiusFull,
      borderWidth: 1.5,
      height: BADGE_DIAMETER,
      justifyContent: 'center',
      position: 'absolute',
      width: BADGE_DIAMETER,
    },
    topLeft: { left: 1, top: 2 },
    topRight: { right: 1, top: 2 },
    bottomRight: { bottom: 3, right: 3 },
  });

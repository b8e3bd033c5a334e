import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../styles/ThemeProvider';
import type { Hue } from '../../styles/colors';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';

interface MetadataBadgeProps {
  label: string;
  icon?: IconName;
  hue?: Hue;
}

export function MetadataBadge({ label, icon, hue = 'neutral' }: MetadataBadgeProps) {
  const { colors } = useTheme();
  const styles = useThemedStyles(buildStyles);
  return (
    <View
      style={[styles.badge, icon && styles.badgeWithIcon, { backgroundColor: colors[`${hue}Bg`] }]}
    >
      {icon && <Icon color={`${hue}Fg`} name={icon} size={14} />}
      <ThemedText color={`${hue}Fg`} numberOfLines={1} style={styles.label} variant="captionMedium">
        {label}
      </ThemedText>
    </View>
  );
}

const buildStyles = ({ radii, spacing }: Theme) =>
  StyleSheet.create({
    badge: {
      alignItems: 'center',
      borderRadius: radii.radiusFull,
      flexDirection: 'row',
      flexShrink: 1,
      gap: spacing.space4,
      minHeight: 24,
      paddingHorizontal: 9,
    },
    badgeWithIcon: { paddingLeft: 7 },
    label: { flexShrink: 1 },
  });

import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ColorToken } from '../../styles/colors';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { Icon, type IconName } from '../common/Icon';
import { Spinner } from '../common/Spinner';
import { TextButton } from '../common/TextButton';
import { ThemedText } from '../common/ThemedText';

interface MapPillProps {
  /** A spinner is shown without an icon. */
  icon?: IconName;
  iconColor?: ColorToken;
  title: string;
  detail?: string;
  action?: { label: string; onPress: () => void };
}

export function MapPill({ icon, iconColor = 'accentFg', title, detail, action }: MapPillProps) {
  const styles = useThemedStyles(buildStyles);
  useAnnouncement(title);
  return (
    <View style={styles.pill}>
      {icon ? <Icon name={icon} size={17} color={iconColor} /> : <Spinner />}
      <View style={styles.texts}>
        <ThemedText role="status" variant="controlSmall" numberOfLines={2}>
          {title}
        </ThemedText>
        {detail !== undefined && (
          <ThemedText variant="captionLarge" color="fgSecondary">
            {detail}
          </ThemedText>
        )}
      </View>
      {action && <TextButton {...action} variant="link" isCompact style={styles.action} />}
    </View>
  );
}

const buildStyles = ({ colors, elevations, radii, spacing }: Theme) =>
  StyleSheet.create({
    pill: {
      ...elevations.elevation2,
      alignItems: 'center',
      alignSelf: 'center',
      backgroundColor: colors.bgElevated,
      borderRadius: radii.radius24,
      flexDirection: 'row',
      gap: 6,
      marginHorizontal: spacing.space16,
      minHeight: 36,
      paddingHorizontal: 14,
    },
    texts: {
      columnGap: spacing.space8,
      flexDirection: 'row',
      flexShrink: 1,
      flexWrap: 'wrap',
      paddingVertical: 6,
    },
    action: { marginLeft: spacing.space4, minWidth: 36 },
  });

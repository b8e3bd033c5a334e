import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/common/Icon';
import { ThemedText } from '../../../components/common/ThemedText';
import { VISIT_STATUS_APPEARANCE } from '../../../components/tags/tagAppearance';
import { formatCount } from '../../../domain/formatting';
import type { TravelStatistics } from '../../../domain/travelStatistics';
import type { Theme } from '../../../styles/theme';
import { useThemedStyles } from '../../../styles/useThemedStyles';

interface VisitStatusBarProps {
  statistics: TravelStatistics;
}

export function VisitStatusBar({ statistics }: VisitStatusBarProps) {
  const styles = useThemedStyles(buildStyles);
  const { placeCount, plannedCount, visitedCount } = statistics;
  const legendItems = [
    { ...VISIT_STATUS_APPEARANCE.visited, count: visitedCount },
    { ...VISIT_STATUS_APPEARANCE.planned, count: plannedCount },
  ];

  return (
    <View style={styles.container}>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${(100 * visitedCount) / placeCount}%` }]} />
      </View>
      <View style={styles.legend}>
        {legendItems.map(({ count, hue, icon, label }) => (
          <View accessible aria-label={`${label}: ${count}`} key={label} style={styles.legendItem}>
            <Icon color={`${hue}Fg`} name={icon} size={15} />
            <ThemedText variant="controlSmall">{formatCount(count)}</ThemedText>
            <ThemedText color="fgSecondary" variant="captionLarge">
              {label}
            </ThemedText>
          </View>
        ))}
      </View>
    </View>
  );
}

const buildStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    container: { gap: spacing.space8 },
    track: { backgroundColor: colors.bgPlaceholder, borderRadius: radii.radiusFull },
    fill: { backgroundColor: colors.accentFill, borderRadius: radii.radiusFull, height: 8 },
    legend: {
      columnGap: spacing.space12,
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
    },
    legendItem: { alignItems: 'center', flexDirection: 'row', gap: spacing.space4 },
  });

import { StyleSheet, View } from 'react-native';
import { ThemedText } from '../../../components/common/ThemedText';
import { formatCount } from '../../../domain/formatting';
import type { TravelStatistics } from '../../../domain/travelStatistics';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useAppSelector } from '../../../store/hooks';
import { selectIsFirstPullPending } from '../../../store/queueSelectors';
import type { Theme } from '../../../styles/theme';
import { useThemedStyles } from '../../../styles/useThemedStyles';

interface TravelCountsProps {
  statistics: TravelStatistics;
}

export function TravelCounts({ statistics }: TravelCountsProps) {
  const styles = useThemedStyles(buildStyles);
  const isLargeText = useIsLargeText();
  const isLoading = useAppSelector(selectIsFirstPullPending);
  const { placeCount, cityCount, countryCount } = statistics;
  const counts = [
    { label: placeCount === 1 ? 'Place' : 'Places', count: placeCount },
    { label: cityCount === 1 ? 'City' : 'Cities', count: cityCount },
    { label: countryCount === 1 ? 'Country' : 'Countries', count: countryCount },
  ];

  return (
    <View style={!isLargeText && styles.columns}>
      {counts.map(({ label, count }, index) => (
        <View
          accessible
          aria-label={`${label}: ${isLoading ? 'loading' : count}`}
          key={label}
          style={isLargeText ? styles.row : [styles.column, index > 0 && styles.dividedColumn]}
        >
          <ThemedText variant="headingLarge">{isLoading ? '–' : formatCount(count)}</ThemedText>
          <ThemedText color="fgSecondary" variant="captionLarge">
            {label}
          </ThemedText>
        </View>
      ))}
    </View>
  );
}

const buildStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    columns: { flexDirection: 'row' },
    column: { alignItems: 'center', flex: 1 },
    dividedColumn: { borderColor: colors.strokeSubtle, borderLeftWidth: 1 },
    row: { alignItems: 'baseline', flexDirection: 'row', gap: spacing.space8 },
  });

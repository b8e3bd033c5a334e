import { StyleSheet, View } from 'react-native';
import { Spinner } from '../../../components/common/Spinner';
import { StatusBanner } from '../../../components/common/StatusBanner';
import { TextButton } from '../../../components/common/TextButton';
import { ThemedText } from '../../../components/common/ThemedText';
import { hasFilters, NO_FILTERS } from '../../../domain/tagFilters';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { selectIsOnline } from '../../../store/deviceSlice';
import { useAppSelector } from '../../../store/hooks';
import { spacing } from '../../../styles/tokens';
import type { MapController } from '../hooks/useMapController';
import { hasPartialFailure } from '../mapResults';
import { buildResultsHeading } from '../resultsHeading';

interface ResultsListHeaderProps {
  controller: MapController;
}

export function ResultsListHeader({
  controller: { results, filters, setFilters },
}: ResultsListHeaderProps) {
  const isOnline = useAppSelector(selectIsOnline);
  const isLoading = results.status === 'loading';
  const { title, detail } = buildResultsHeading(results);
  useAnnouncement(isLoading ? undefined : title);

  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <View style={styles.texts}>
          <ThemedText role="heading" variant="headingMedium">
            {isLoading ? 'Loading tags' : title}
          </ThemedText>
          {detail !== undefined && !isLoading && (
            <ThemedText variant="captionLarge" color="fgSecondary">
              {detail}
            </ThemedText>
          )}
        </View>
        {isLoading && <Spinner />}
        {hasFilters(filters) && (
          <TextButton
            label="Clear filters"
            variant="link"
            isCompact
            onPress={() => setFilters(NO_FILTERS)}
          />
        )}
      </View>
      {isOnline && hasPartialFailure(results) && (
        <StatusBanner
          hue="danger"
          icon="alert-circle-outline"
          title="Couldn't load tags"
          action={{ label: 'Retry', onPress: results.retry }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.space4, paddingHorizontal: spacing.space16 },
  titleRow: { alignItems: 'center', flexDirection: 'row', gap: spacing.space12, minHeight: 36 },
  texts: { flex: 1, paddingVertical: spacing.space4 },
});

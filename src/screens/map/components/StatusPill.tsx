import { StyleSheet } from 'react-native';
import { TextButton } from '../../../components/common/TextButton';
import { MapPill } from '../../../components/map/MapPill';
import { hasViewportMoved } from '../../../domain/camera';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { selectIsOnline } from '../../../store/deviceSlice';
import { useAppSelector } from '../../../store/hooks';
import type { Theme } from '../../../styles/theme';
import { useThemedStyles } from '../../../styles/useThemedStyles';
import type { MapController } from '../hooks/useMapController';
import { hasPartialFailure } from '../mapResults';
import { buildResultsHeading } from '../resultsHeading';

/** A response that arrives sooner shows no spinner, so that panning does not flicker. */
const SPINNER_DELAY_MS = 400;

interface StatusPillProps {
  controller: MapController;
  canReportEmptyArea: boolean;
}

/** The one message or action under the filter chips. */
export function StatusPill({ controller, canReportEmptyArea }: StatusPillProps) {
  const { mode, results, viewport, submitSearch } = controller;
  const styles = useThemedStyles(buildStyles);
  const isOnline = useAppSelector(selectIsOnline);
  const isLoading = results.status === 'loading';
  const wasLoading = useDebouncedValue(isLoading, SPINNER_DELAY_MS);

  if (isLoading) {
    return wasLoading && results.mode !== 'search' ? <MapPill title="Loading tags" /> : null;
  }
  if (isOnline && hasPartialFailure(results)) {
    return (
      <MapPill
        icon="alert-circle-outline"
        iconColor="dangerFg"
        title="Couldn't load tags"
        action={{ label: 'Retry', onPress: results.retry }}
      />
    );
  }
  if (results.mode === 'browse' && results.tags.length === 0 && canReportEmptyArea) {
    return (
      <MapPill icon="map-search-outline" iconColor="fgSecondary" title="No tags in this area" />
    );
  }
  if (results.mode === 'near' && results.tags.length > 0) {
    return <MapPill {...buildResultsHeading(results)} iconColor="infoFg" />;
  }
  const isViewportSearch = results.mode === 'search' && results.target?.scope === 'viewport';
  if (isViewportSearch && mode.type === 'search' && hasViewportMoved(mode.viewport, viewport)) {
    return (
      <TextButton
        label="Search this area"
        icon="refresh"
        variant="plain"
        isCompact
        style={styles.searchButton}
        onPress={() => submitSearch(mode.query.text)}
      />
    );
  }
  return null;
}

const buildStyles = ({ colors, elevations }: Theme) =>
  StyleSheet.create({
    searchButton: {
      ...elevations.elevation2,
      alignSelf: 'center',
      backgroundColor: colors.bgElevated,
    },
  });

import { StyleSheet } from 'react-native';
import { TextButton } from '../../../components/common/TextButton';
import { MapPill } from '../../../components/map/MapPill';
import { hasViewportMoved } from '../../../domain/camera';
import { isInsideBbox } from '../../../domain/geometry';
import { getAreaName } from '../../../domain/searchArea';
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
  const { mode, results, viewport, submitSearch, showArea } = controller;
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
  if (results.mode !== 'search' || mode.type !== 'search' || results.target?.scope !== 'viewport') {
    return null;
  }
  const buttonProps = { variant: 'plain', isCompact: true, style: styles.button } as const;
  if (hasViewportMoved(mode.viewport, viewport)) {
    return (
      <TextButton
        {...buttonProps}
        label="Search this area"
        icon="refresh"
        onPress={() => submitSearch(mode.query.text)}
      />
    );
  }
  // Typo correction can match a place name with unrelated tags: "Paris" with "parks".
  const { namedArea } = results;
  if (namedArea && results.tags.length > 0 && !isInsideBbox(viewport.center, namedArea.bbox)) {
    return (
      <TextButton
        {...buttonProps}
        label={`Go to ${getAreaName(namedArea)}`}
        icon="map-marker-radius"
        onPress={() => showArea(namedArea)}
      />
    );
  }
  return null;
}

const buildStyles = ({ colors, elevations }: Theme) =>
  StyleSheet.create({
    button: {
      ...elevations.elevation2,
      alignSelf: 'center',
      backgroundColor: colors.bgElevated,
    },
  });

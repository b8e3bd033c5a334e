import { useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import {
  type PlaceholderAction,
  StatePlaceholder,
} from '../../../components/common/StatePlaceholder';
import { LocationPrompt } from '../../../components/location/LocationPrompt';
import { useLastKnownPosition } from '../../../hooks/useLastKnownPosition';
import { usePositionRequest } from '../../../hooks/usePositionRequest';
import { ServerFeed } from './ServerFeed';

interface NearbyFeedProps {
  createAction: PlaceholderAction;
}

/** Rounds to about 100 m, so that GPS noise does not change the query's cache key. */
function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(3));
}

export function NearbyFeed({ createAction }: NearbyFeedProps) {
  const position = useLastKnownPosition();
  const positionRequest = usePositionRequest();
  const { requestPosition } = positionRequest;
  useEffect(requestPosition, [requestPosition]);

  if (position === null) {
    return (
      <ScrollView contentContainerStyle={styles.prompt}>
        <LocationPrompt request={positionRequest} />
      </ScrollView>
    );
  }
  return (
    <ServerFeed
      emptyPlaceholder={
        <StatePlaceholder
          action={createAction}
          icon="map-marker-radius-outline"
          message="Be the first to share a place around here."
          title="No public tags nearby"
        />
      }
      query={{
        segment: 'nearby',
        lat: roundDegrees(position.lat),
        lng: roundDegrees(position.lng),
      }}
    />
  );
}

const styles = StyleSheet.create({ prompt: { flexGrow: 1 } });

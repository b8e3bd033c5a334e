import { memo } from 'react';
import { TagClusterMarker } from '../../../components/map/TagClusterMarker';
import { TagMarker } from '../../../components/map/TagMarker';
import { findPointMarker, type Marker } from '../../../domain/clustering';
import type { Coordinates } from '../../../domain/geometry';
import type { DisplayTagSummary } from '../../../domain/tag';
import { listPinPoints } from '../../../domain/visiblePoints';
import { useCurrentTag } from '../../../hooks/useCurrentTag';

/** A phone redraws a marker's bitmap while its photo loads, which is slow for many markers. */
const MAX_PHOTO_MARKER_COUNT = 40;

interface MarkerLayerProps {
  markers: Marker<DisplayTagSummary>[];
  center: Coordinates;
  carouselTags: readonly DisplayTagSummary[];
  selectedTagId: string | null;
  onTagPress: (tag: DisplayTagSummary) => void;
  onClusterPress: (cluster: Marker<DisplayTagSummary>) => void;
}

export function MarkerLayer({
  markers,
  center,
  carouselTags,
  selectedTagId,
  onTagPress,
  onClusterPress,
}: MarkerLayerProps) {
  const pinTags = listPinPoints(markers, center);
  const photoTags = new Set(pinTags.slice(0, MAX_PHOTO_MARKER_COUNT - 1));

  // The tag of the current card always has a pin, even when it is part of a cluster.
  const selectedTag = carouselTags.find(tag => tag.id === selectedTagId) ?? carouselTags[0];
  const selectedMarker = selectedTag && findPointMarker(markers, selectedTag);
  const selectedCluster = selectedMarker?.tagCount === 1 ? undefined : selectedMarker;
  if (selectedTag && selectedCluster) {
    pinTags.push(selectedTag);
  }

  // A native map removes and adds each child that changes its index, so the order must be stable.
  pinTags.sort((first, second) => (first.id < second.id ? -1 : 1));

  return (
    <>
      {markers
        .filter(marker => marker.tagCount > 1)
        .map(cluster => (
          <TagClusterMarker
            key={cluster.clusterId ?? cluster.points[0]?.id}
            position={cluster.position}
            tagCount={cluster.tagCount}
            hasSelectedTag={cluster === selectedCluster}
            onPress={() => onClusterPress(cluster)}
          />
        ))}
      {pinTags.map(tag => (
        <CurrentTagMarker
          key={tag.id}
          tag={tag}
          isSelected={tag.id === selectedTag?.id}
          canShowPhoto={tag.id === selectedTag?.id || photoTags.has(tag)}
          cluster={tag.id === selectedTag?.id ? selectedCluster : undefined}
          onPress={onTagPress}
        />
      ))}
    </>
  );
}

interface CurrentTagMarkerProps {
  tag: DisplayTagSummary;
  isSelected: boolean;
  canShowPhoto: boolean;
  cluster: Marker<DisplayTagSummary> | undefined;
  onPress: (tag: DisplayTagSummary) => void;
}

const CurrentTagMarker = memo(function CurrentTagMarkerContent({
  tag,
  onPress,
  ...markerProps
}: CurrentTagMarkerProps) {
  const currentTag = useCurrentTag(tag);
  return <TagMarker {...markerProps} tag={currentTag} onPress={() => onPress(currentTag)} />;
});

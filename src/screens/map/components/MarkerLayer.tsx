import { memo } from 'react';
import { TagClusterMarker } from '../../../components/map/TagClusterMarker';
import { TagMarker } from '../../../components/map/TagMarker';
import type { Marker } from '../../../domain/clustering';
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

  // A tag that the user selected gets a pin above its cluster. The first card's tag does not.
  const selectedTag = carouselTags.find(tag => tag.id === selectedTagId);
  if (selectedTag && !pinTags.some(tag => tag.id === selectedTagId)) {
    pinTags.push(selectedTag);
  }
  const highlightedTagId = (selectedTag ?? carouselTags[0])?.id;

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
            onPress={() => onClusterPress(cluster)}
          />
        ))}
      {pinTags.map(tag => (
        <CurrentTagMarker
          key={tag.id}
          tag={tag}
          isSelected={tag.id === highlightedTagId}
          canShowPhoto={tag.id === highlightedTagId || photoTags.has(tag)}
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

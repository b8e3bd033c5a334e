import { useMemo } from 'react';
import { NumberedMarker } from '../../../components/map/NumberedMarker';
import { TagClusterMarker } from '../../../components/map/TagClusterMarker';
import { buildClusterIndex, listMarkerPoints, listMarkers } from '../../../domain/clustering';
import type { Viewport } from '../../../domain/geometry';
import { buildMarkerRegion } from '../../../domain/markerRegion';
import type { DisplayTagSummary } from '../../../domain/tag';

// In a short list, overlapping numbers say more than a cluster's count.
const MAX_UNCLUSTERED_TAG_COUNT = 30;

interface ListMarkersProps {
  tags: DisplayTagSummary[];
  viewport: Viewport;
  onPinPress: (tag: DisplayTagSummary) => void;
  onClusterPress: (clusterTags: DisplayTagSummary[]) => void;
}

export function ListMarkers({ tags, viewport, onPinPress, onClusterPress }: ListMarkersProps) {
  // Sorting by id keeps the order of the map's native children stable when the list is reordered.
  const numberedTags = useMemo(
    () =>
      tags
        .map((tag, index) => ({ ...tag, number: index + 1 }))
        .sort((first, second) => (first.id < second.id ? -1 : 1)),
    [tags],
  );
  const clusterIndex = useMemo(() => buildClusterIndex(numberedTags), [numberedTags]);

  function renderPin(tag: (typeof numberedTags)[number]) {
    return (
      <NumberedMarker
        key={tag.id}
        number={tag.number}
        onPress={() => onPinPress(tag)}
        position={tag}
        title={tag.title}
      />
    );
  }

  if (tags.length <= MAX_UNCLUSTERED_TAG_COUNT) {
    return numberedTags.map(renderPin);
  }

  return listMarkers(clusterIndex, [], buildMarkerRegion(viewport)).flatMap(marker =>
    marker.clusterId === null ? (
      marker.points.map(renderPin)
    ) : (
      <TagClusterMarker
        key={marker.clusterId}
        onPress={() => onClusterPress(listMarkerPoints(clusterIndex, marker))}
        position={marker.position}
        tagCount={marker.tagCount}
      />
    ),
  );
}

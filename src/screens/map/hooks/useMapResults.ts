import { useMemo } from 'react';
import {
  buildClusterIndex,
  type ClusterIndex,
  listMarkers,
  type Marker,
} from '../../../domain/clustering';
import type { DisplayTagSummary } from '../../../domain/tag';
import type { TagFilters } from '../../../domain/tagFilters';
import { listVisiblePoints } from '../../../domain/visiblePoints';
import { useAppSelector } from '../../../store/hooks';
import { selectIsFirstPullPending } from '../../../store/queueSelectors';
import { type MapResults, NO_TAGS } from '../mapResults';
import { useDeviceTags } from './useDeviceTags';
import type { MapMode } from './useMapMode';
import { useNearResults } from './useNearResults';
import { useOtherUsersTags } from './useOtherUsersTags';
import { useOwnTagIndex } from './useOwnTagIndex';
import { usePopularResults } from './usePopularResults';
import { useSearchResults } from './useSearchResults';
import type { ViewportState } from './useViewport';

export interface MapContent {
  results: MapResults;
  markers: Marker<DisplayTagSummary>[];
  /** The index that the clusters of `markers` refer to. */
  index: ClusterIndex<DisplayTagSummary>;
}

const EMPTY_INDEX = buildClusterIndex(NO_TAGS);

/** Returns the tags and the markers of `mode`. The hook of an inactive mode requests nothing. */
export function useMapResults(
  mode: MapMode,
  filters: TagFilters,
  { viewport, region }: ViewportState,
): MapContent {
  const isFirstPullPending = useAppSelector(selectIsFirstPullPending);
  const deviceTags = useDeviceTags(filters);
  const { ownTags, viewer } = deviceTags;
  const { index: ownIndex, unindexedPoints } = useOwnTagIndex(deviceTags);

  const others = useOtherUsersTags(mode.type === 'browse' ? region : null, filters, deviceTags);
  const nearOrigin = mode.type === 'near' ? mode.devicePosition : null;
  const near = useNearResults(nearOrigin, filters, deviceTags, others.tags);
  const popular = usePopularResults(
    mode.type === 'popular' ? viewport.bbox : null,
    filters,
    viewer,
  );
  const search = useSearchResults(mode.type === 'search' ? mode : null, filters, viewer);
  const rankedResults = mode.type === 'browse' ? null : { near, popular, search }[mode.type];
  const rankedTags = rankedResults?.tags;

  const index = rankedTags ? EMPTY_INDEX : ownIndex;
  const markers = useMemo(
    () =>
      region ? listMarkers(index, rankedTags ?? unindexedPoints.concat(others.tags), region) : [],
    [index, rankedTags, unindexedPoints, others.tags, region],
  );
  const tags = useMemo(
    () => rankedTags ?? listVisiblePoints(ownTags.concat(others.tags), markers, viewport),
    [rankedTags, ownTags, others.tags, markers, viewport],
  );

  const status = isFirstPullPending && others.status === 'ready' ? 'loading' : others.status;
  return {
    results: rankedResults ?? { mode: 'browse', status, tags, retry: others.retry },
    markers,
    index,
  };
}

import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { useListNearTagsInfiniteQuery } from '../../../api/mapApi';
import { loadNextPage } from '../../../api/pagination';
import { buildCircleBbox, type Coordinates } from '../../../domain/geometry';
import { findNearTags, NEAR_RADIUS_METERS } from '../../../domain/nearMe';
import type { DisplayTagSummary } from '../../../domain/tag';
import type { TagFilters } from '../../../domain/tagFilters';
import { selectIsOnline } from '../../../store/deviceSlice';
import { useAppSelector } from '../../../store/hooks';
import { getResultsStatus, type NearResults, NO_TAGS } from '../mapResults';
import type { DeviceTags } from './useDeviceTags';
import { useLastDefinedValue } from './useLastDefinedValue';

/**
 * Ranks the user's own tags, unsent ones included, together with the server's results. Without a
 * response, `cachedOtherTags` replaces the server's results.
 */
export function useNearResults(
  origin: Coordinates | null,
  filters: TagFilters,
  { ownTags, viewer }: DeviceTags,
  cachedOtherTags: readonly DisplayTagSummary[],
): NearResults {
  const isOnline = useAppSelector(selectIsOnline);
  const isOwnOnly = filters.ownerScope === 'mine';
  const query = useListNearTagsInfiniteQuery(
    origin && !isOwnOnly ? { origin, filters } : skipToken,
  );
  const pages = query.currentData?.pages;
  const status = isOwnOnly ? 'ready' : getResultsStatus(query, isOnline);

  const { tags, radiusMeters } = useMemo(() => {
    if (origin === null) {
      return { tags: NO_TAGS, radiusMeters: NEAR_RADIUS_METERS };
    }
    const serverTags = pages?.flatMap(page => page.tags);
    const otherTags = serverTags?.filter(tag => tag.ownerId !== viewer.userId) ?? cachedOtherTags;
    return findNearTags([...ownTags, ...otherTags], origin);
  }, [origin, pages, viewer, cachedOtherTags, ownTags]);

  // The tags on the device alone can widen the radius, so the camera waits for the response.
  const isRadiusFinal = origin === null || status !== 'loading';
  const cameraRadiusMeters =
    useLastDefinedValue(isRadiusFinal ? radiusMeters : undefined) ?? NEAR_RADIUS_METERS;
  const cameraBbox = useMemo(
    () => (origin ? buildCircleBbox(origin, cameraRadiusMeters) : undefined),
    [origin, cameraRadiusMeters],
  );

  return {
    mode: 'near',
    status,
    tags,
    radiusMeters,
    cameraBbox,
    retry: () => void query.refetch(),
    loadMore:
      status === 'ready' && pages && query.hasNextPage ? () => loadNextPage(query) : undefined,
  };
}

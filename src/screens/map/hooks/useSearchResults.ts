import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { useSearchTargetsInfiniteQuery } from '../../../api/mapApi';
import { loadNextPage } from '../../../api/pagination';
import { buildNeighborhoodBbox } from '../../../domain/camera';
import type { Bbox, Coordinates } from '../../../domain/geometry';
import { buildOutlineBbox } from '../../../domain/searchArea';
import { findTargetMatches, type SearchTarget } from '../../../domain/searchTargets';
import { mergeTags } from '../../../domain/tag';
import { filterTags, type TagFilters, type Viewer } from '../../../domain/tagFilters';
import { selectIsOnline } from '../../../store/deviceSlice';
import { useAppSelector } from '../../../store/hooks';
import { selectOwnTags } from '../../../store/tagSelectors';
import { getResultsStatus, NO_TAGS, type SearchResults } from '../mapResults';
import { useExistingTags } from './useExistingTags';
import { useLastDefinedValue } from './useLastDefinedValue';
import type { SearchMode } from './useMapMode';
import { useSearchTargets } from './useSearchTargets';

/** The box keeps its identity when the results reload, so that the camera does not move again. */
function useCameraBbox(target?: SearchTarget, firstResult?: Coordinates): Bbox | undefined {
  const { lat, lng } = (target?.scope === 'world' ? firstResult : undefined) ?? {};
  return useMemo(() => {
    if (lat !== undefined && lng !== undefined) {
      return buildNeighborhoodBbox({ lat, lng });
    }
    if (target?.scope === 'place') {
      return buildOutlineBbox(target.area);
    }
    return target?.scope === 'device' ? target.bbox : undefined;
  }, [target, lat, lng]);
}

/** Returns the matches among the user's unsynced tags, followed by the server's results. */
export function useSearchResults(
  search: SearchMode | null,
  filters: TagFilters,
  viewer: Viewer,
): SearchResults {
  const isOnline = useAppSelector(selectIsOnline);
  const unsyncedTags = useAppSelector(state => {
    const ownTags = search ? selectOwnTags(state) : NO_TAGS;
    return filterTags(
      ownTags.filter(tag => tag.syncState !== 'synced'),
      filters,
      viewer,
    );
  }, shallowEqual);
  const { targets, pendingPlaceSearch, unknownPlaceName, namedArea } = useSearchTargets(search);
  const query = useSearchTargetsInfiniteQuery(
    targets.length > 0 ? { targets, filters } : skipToken,
  );
  const pages = query.currentData?.pages;
  const status =
    pendingPlaceSearch?.status === 'offline' ? 'offline' : getResultsStatus(query, isOnline);

  const resolvedTarget = useMemo(() => {
    const [firstPage] = pages ?? [];
    if (!firstPage) {
      return undefined;
    }
    if (firstPage.targetIndex !== null) {
      return targets[firstPage.targetIndex];
    }
    return (
      targets.find(candidate => findTargetMatches(unsyncedTags, candidate).length > 0) ?? targets[0]
    );
  }, [pages, targets, unsyncedTags]);

  const matches = useMemo(() => {
    if (status === 'offline' || !pages || !resolvedTarget) {
      return NO_TAGS;
    }
    const serverTags = pages.flatMap(page => page.tags);
    return mergeTags(findTargetMatches(unsyncedTags, resolvedTarget), serverTags);
  }, [status, pages, resolvedTarget, unsyncedTags]);
  const tags = useExistingTags(matches);

  // The shading and the camera stay while a filter change reloads the same targets.
  const lastTarget = useLastDefinedValue(resolvedTarget);
  const target = targets.find(candidate => candidate === lastTarget);
  const cameraBbox = useCameraBbox(target, tags[0]);

  return {
    mode: 'search',
    status,
    tags,
    keyword: search?.query.keyword ?? '',
    target,
    unknownPlaceName,
    namedArea,
    cameraBbox,
    retry: pendingPlaceSearch?.retry ?? (() => void query.refetch()),
    loadMore: status === 'ready' && query.hasNextPage ? () => loadNextPage(query) : undefined,
  };
}

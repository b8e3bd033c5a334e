import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { useSearchTargetsInfiniteQuery } from '../../../api/mapApi';
import { loadNextPage } from '../../../api/pagination';
import { getGeocoderBias } from '../../../domain/camera';
import type { Bbox } from '../../../domain/geometry';
import { buildOutlineBbox } from '../../../domain/searchArea';
import { getGeocoderText } from '../../../domain/searchQuery';
import {
  findEmptyStateTarget,
  listSearchTargets,
  type SearchTarget,
} from '../../../domain/searchTargets';
import type { TagFilters } from '../../../domain/tagFilters';
import { usePlaceSearch } from '../../../hooks/usePlaceSearch';
import { selectIsOnline } from '../../../store/deviceSlice';
import { useAppSelector } from '../../../store/hooks';
import { getResultsStatus, NO_TAGS, type SearchResults } from '../mapResults';
import { useLastDefinedValue } from './useLastDefinedValue';
import type { SearchMode } from './useMapMode';

function buildCameraBbox(target: SearchTarget | undefined): Bbox | undefined {
  if (target?.scope === 'place') {
    return buildOutlineBbox(target.area);
  }
  return target?.scope === 'device' ? target.bbox : undefined;
}

export function useSearchResults(search: SearchMode | null, filters: TagFilters): SearchResults {
  const isOnline = useAppSelector(selectIsOnline);
  const geocoderText = search && !search.chosenArea ? getGeocoderText(search.query) : '';
  const placeSearch = usePlaceSearch(geocoderText, search && getGeocoderBias(search.viewport));
  const area = placeSearch.status === 'ready' ? placeSearch.places[0] : search?.chosenArea;
  const hasPlacePart = search?.query.scope === 'place';
  const isAreaPending = hasPlacePart && !area && placeSearch.status !== 'ready';

  const targets = useMemo(() => {
    if (search === null || isAreaPending) {
      return [];
    }
    const { query, viewport, devicePosition } = search;
    return listSearchTargets(query, { viewportBbox: viewport.bbox, area, devicePosition });
  }, [search, isAreaPending, area]);

  const query = useSearchTargetsInfiniteQuery(
    targets.length > 0 ? { targets, filters } : skipToken,
  );
  const pages = query.currentData?.pages;
  const hasGeocoderFailed = isAreaPending && placeSearch.status === 'offline';
  const status = hasGeocoderFailed ? 'offline' : getResultsStatus(query, isOnline);
  const tags = useMemo(
    () => (status !== 'offline' && pages ? pages.flatMap(page => page.tags) : NO_TAGS),
    [status, pages],
  );

  // The shading and the camera stay while a filter change reloads the same targets.
  const targetIndex = pages?.[0]?.targetIndex;
  const lastTarget = useLastDefinedValue(
    targetIndex === null ? findEmptyStateTarget(targets) : targets[targetIndex ?? -1],
  );
  const target = targets.find(candidate => candidate === lastTarget);
  const cameraBbox = useMemo(() => buildCameraBbox(target), [target]);

  return {
    mode: 'search',
    status,
    tags,
    keyword: search?.query.keyword ?? '',
    target,
    unknownPlaceName: hasPlacePart && !area ? geocoderText : undefined,
    namedArea: !hasPlacePart && area?.isExactMatch ? area : undefined,
    cameraBbox,
    retry: isAreaPending ? placeSearch.retry : () => void query.refetch(),
    loadMore: status === 'ready' && query.hasNextPage ? () => loadNextPage(query) : undefined,
  };
}

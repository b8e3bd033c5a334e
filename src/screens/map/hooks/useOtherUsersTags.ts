import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { useListMapTagsQuery } from '../../../api/mapApi';
import type { MarkerRegion } from '../../../domain/markerRegion';
import { mergeTags } from '../../../domain/tag';
import { filterTags, type TagFilters } from '../../../domain/tagFilters';
import { selectIsOnline } from '../../../store/deviceSlice';
import { useAppSelector } from '../../../store/hooks';
import { type BaseResults, getResultsStatus, NO_TAGS } from '../mapResults';
import type { DeviceTags } from './useDeviceTags';
import { useLastDefinedValue } from './useLastDefinedValue';

/**
 * Reads the other users' tags in `region`. The last response stays while the next one loads. When
 * the server cannot answer, the tags saved on the device are added to it.
 */
export function useOtherUsersTags(
  region: MarkerRegion | null,
  filters: TagFilters,
  { savedTags, viewer }: DeviceTags,
): BaseResults {
  const isOnline = useAppSelector(selectIsOnline);
  const isExcluded = filters.ownerScope === 'mine';
  // A skipped query keeps its last response, even if a tag in it becomes unreadable. The last
  // arguments therefore stay subscribed, so that live updates reach that response.
  const queryArgs = useLastDefinedValue(
    useMemo(
      () => (region && !isExcluded ? { bbox: region.bbox, filters } : undefined),
      [region, isExcluded, filters],
    ),
  );
  const query = useListMapTagsQuery(queryArgs ?? skipToken);
  const { data: lastData = NO_TAGS } = query;
  const isCurrent = query.currentData !== undefined && queryArgs?.filters === filters;
  const status = isExcluded ? 'ready' : getResultsStatus(query, isOnline);
  const hasFailed = status === 'offline' || status === 'error';

  const tags = useMemo(() => {
    const serverTags = isCurrent ? lastData : filterTags(lastData, filters, viewer);
    return hasFailed ? mergeTags(serverTags, savedTags) : serverTags;
  }, [isCurrent, lastData, filters, viewer, hasFailed, savedTags]);

  return { status, tags, retry: () => void query.refetch() };
}

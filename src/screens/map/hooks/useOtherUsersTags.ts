import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { useListMapTagsQuery } from '../../../api/mapApi';
import type { MarkerRegion } from '../../../domain/markerRegion';
import { filterTags, type TagFilters } from '../../../domain/tagFilters';
import { selectIsOnline } from '../../../store/deviceSlice';
import { useAppSelector } from '../../../store/hooks';
import { type BaseResults, getResultsStatus, NO_TAGS } from '../mapResults';
import type { DeviceTags } from './useDeviceTags';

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
  const query = useListMapTagsQuery(
    region && !isExcluded ? { bbox: region.bbox, filters } : skipToken,
  );
  const { currentData, data: lastData = NO_TAGS } = query;
  const status = isExcluded ? 'ready' : getResultsStatus(query, isOnline);
  const hasFailed = status === 'offline' || status === 'error';

  const tags = useMemo(() => {
    const serverTags = currentData ?? filterTags(lastData, filters, viewer);
    if (!hasFailed) {
      return serverTags;
    }
    const serverTagIds = new Set(serverTags.map(tag => tag.id));
    return [...serverTags, ...savedTags.filter(tag => !serverTagIds.has(tag.id))];
  }, [currentData, lastData, filters, viewer, hasFailed, savedTags]);

  return { status, tags, retry: () => void query.refetch() };
}

import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { useListPopularTagsQuery } from '../../../api/mapApi';
import { type Bbox, isInsideBbox } from '../../../domain/geometry';
import { filterTags, type TagFilters, type Viewer } from '../../../domain/tagFilters';
import { selectIsOnline } from '../../../store/deviceSlice';
import { useAppSelector } from '../../../store/hooks';
import { getResultsStatus, NO_TAGS, type PopularResults } from '../mapResults';
import { useExistingTags } from './useExistingTags';

export function usePopularResults(
  bbox: Bbox | null,
  filters: TagFilters,
  viewer: Viewer,
): PopularResults {
  const isOnline = useAppSelector(selectIsOnline);
  const query = useListPopularTagsQuery(bbox ? { bbox, filters } : skipToken);
  const { currentData = NO_TAGS, data: lastData = NO_TAGS } = query;
  const status = getResultsStatus(query, isOnline);

  const rankedTags = useMemo(() => {
    if (status === 'loading' && bbox) {
      // The pins of the previous ranking stay while the next one loads.
      return filterTags(lastData, filters, viewer).filter(tag => isInsideBbox(tag, bbox));
    }
    return status === 'offline' ? NO_TAGS : currentData;
  }, [status, bbox, currentData, lastData, filters, viewer]);
  const tags = useExistingTags(rankedTags);

  return { mode: 'popular', status, tags, retry: () => void query.refetch() };
}

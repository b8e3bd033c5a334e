import { createSelector } from '@reduxjs/toolkit';
import type { SearchQuery } from '../../../domain/searchQuery';
import type { DisplayTagSummary } from '../../../domain/tag';
import { buildTagTextIndex, findMatchingTags } from '../../../domain/tagMatching';
import { useAppSelector } from '../../../store/hooks';
import { selectOwnTags } from '../../../store/tagSelectors';

const MAX_TAG_COUNT = 8;

const selectOwnTagTextIndex = createSelector(selectOwnTags, tags => buildTagTextIndex(tags));

/** Matches the tags on the device, so it works offline. */
export function useMatchingOwnTags(query: SearchQuery): DisplayTagSummary[] {
  const textIndex = useAppSelector(selectOwnTagTextIndex);
  // Without its separator, "pizza in Milan" matches a label and a city.
  const words = query.scope === 'place' ? `${query.keyword} ${query.placeName}` : query.text;
  return findMatchingTags(textIndex, words).slice(0, MAX_TAG_COUNT);
}

import { shallowEqual } from 'react-redux';
import type { DisplayTagSummary } from '../../../domain/tag';
import { useAppSelector } from '../../../store/hooks';
import { selectCurrentUserId } from '../../../store/profileSelectors';
import { selectOwnTag } from '../../../store/tagSelectors';

/** Omits the user's deleted tags, which a response contains until the deletion has synced. */
export function useExistingTags(tags: readonly DisplayTagSummary[]): DisplayTagSummary[] {
  const userId = useAppSelector(selectCurrentUserId);
  return useAppSelector(
    state => tags.filter(tag => tag.ownerId !== userId || selectOwnTag(state, tag.id)),
    shallowEqual,
  );
}

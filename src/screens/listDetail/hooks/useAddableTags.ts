import { useDeferredValue, useMemo } from 'react';
import type { DisplayList } from '../../../domain/list';
import type { DisplayTagSummary } from '../../../domain/tag';
import { buildTagTextIndex, findMatchingTags } from '../../../domain/tagMatching';
import { useAppSelector } from '../../../store/hooks';
import { selectSavedTags } from '../../../store/listSelectors';
import { selectOwnTags } from '../../../store/tagSelectors';

/** Returns the user's own and saved tags that match `query` and are not in `list`. */
export function useAddableTags(list: DisplayList, query: string): DisplayTagSummary[] {
  const ownTags = useAppSelector(selectOwnTags);
  const savedTags = useAppSelector(selectSavedTags);
  const deferredQuery = useDeferredValue(query.trim());
  const hasQuery = deferredQuery !== '';

  const addableTags = useMemo(() => {
    const listTagIds = new Set(list.tagIds);
    return [...ownTags, ...savedTags].filter(tag => !listTagIds.has(tag.id));
  }, [list.tagIds, ownTags, savedTags]);
  // The index is built at the first keystroke, so that it does not delay the opening of the screen.
  const textIndex = useMemo(
    () => (hasQuery ? buildTagTextIndex(addableTags) : null),
    [addableTags, hasQuery],
  );

  return useMemo(
    () => (textIndex ? findMatchingTags(textIndex, deferredQuery) : addableTags),
    [addableTags, deferredQuery, textIndex],
  );
}

import type { DisplayTagSummary } from '../domain/tag';
import { useAppSelector } from '../store/hooks';
import { selectOwnTag } from '../store/tagSelectors';

/** Returns the store's version of `tag` if the user owns it, which includes unsent edits. */
export function useCurrentTag(tag: DisplayTagSummary): DisplayTagSummary {
  return useAppSelector(state => selectOwnTag(state, tag.id)) ?? tag;
}

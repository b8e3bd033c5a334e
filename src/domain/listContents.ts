import type { Visibility } from '../api/generated';
import { type DisplayList, MAX_LIST_TAG_COUNT } from './list';
import type { DisplayTagSummary } from './tag';
import { compareVisibility } from './visibilityOrder';

/** Returns how many more tags fit in `list`. Unavailable tags count, because they can return. */
export function getRemainingCapacity(list: DisplayList): number {
  return Math.max(0, MAX_LIST_TAG_COUNT - list.tagCount - list.unavailableTagCount);
}

/** Returns the tags that some readers of a list with `listVisibility` cannot read. */
export function findLessVisibleTags(
  tags: readonly DisplayTagSummary[],
  listVisibility: Visibility,
): DisplayTagSummary[] {
  return tags.filter(tag => compareVisibility(tag.visibility, listVisibility) < 0);
}

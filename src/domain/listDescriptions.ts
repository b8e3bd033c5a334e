import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatQuantity, formatRelativeTime, joinMetadata } from './formatting';
import type { DisplayList } from './list';
import type { DisplayTagSummary } from './tag';

type NamedList = Pick<DisplayList, 'id' | 'name'>;

/** Returns a line such as "5 places · 3 been · Updated today". */
export function describeListProgress(
  tags: readonly DisplayTagSummary[],
  updatedAt: string,
  now = new Date(),
): string {
  const visitedCount = tags.filter(tag => tag.visitStatus === 'visited').length;
  return joinMetadata([
    formatQuantity(tags.length, 'place'),
    visitedCount > 0 && `${visitedCount} been`,
    `Updated ${formatDay(updatedAt, now)}`,
  ]);
}

/** Returns the toast for a change of the lists that hold a tag, or null if there is no change. */
export function describeSaveChange(
  lists: readonly NamedList[],
  previousListIds: readonly string[],
  listIds: readonly string[],
): string | null {
  const addedLists = lists.filter(
    ({ id }) => listIds.includes(id) && !previousListIds.includes(id),
  );
  if (addedLists.length > 0) {
    return `Saved to ${formatListNames(addedLists)}`;
  }
  const removedLists = lists.filter(
    ({ id }) => previousListIds.includes(id) && !listIds.includes(id),
  );
  return removedLists.length > 0 ? `Removed from ${formatListNames(removedLists)}` : null;
}

function formatListNames(lists: NamedList[]): string {
  const [firstList] = lists;
  return firstList && lists.length === 1 ? firstList.name : formatQuantity(lists.length, 'list');
}

function formatDay(timestamp: string, now: Date): string {
  const elapsedDays = differenceInCalendarDays(now, timestamp);
  if (elapsedDays <= 0) {
    return 'today';
  }
  return elapsedDays === 1 ? 'yesterday' : formatRelativeTime(timestamp, now);
}

import { listLists, listSaves, type Tag, type TagList } from '../api/generated';
import { toDisplayTag } from '../domain/tag';
import type { ListRecord, SavedTag } from '../store/records';
import { buildRemovals, type CollectionChanges, type UserData } from '../store/userData';
import { hasChanged, mergeServerList } from './serverRecords';
import type { SyncContext } from './syncContext';

interface Page<Item> {
  results: Item[];
  nextCursor: string | null;
}

export function hasSavedTags({ lists, savedTags }: UserData): boolean {
  return (
    Object.keys(savedTags).length > 0 ||
    Object.values(lists).some(({ base }) => base.unavailableTagCount > 0)
  );
}

/** True when a list refers to another user's tag whose details are not on the device. */
export function hasIncompleteSavedTags({ lists, savedTags, tags }: UserData): boolean {
  return Object.values(lists).some(({ base }) =>
    base.tagIds.some(tagId => !(tagId in tags) && !('owner' in (savedTags[tagId] ?? {}))),
  );
}

/**
 * Reads the saved tags and the lists again. Other users' edits and visibility changes do not
 * advance this user's sync counter, so the pull omits them.
 */
export async function refreshSavedTags({ client, commit }: SyncContext): Promise<void> {
  const lists = await fetchAllPages(cursor => listLists({ client, query: { cursor } }));
  const saves = await fetchAllPages(cursor =>
    listSaves({ client, query: { cursor, ownerScope: 'others' } }),
  );
  const tags = saves.map(save => save.tag);
  await commit(userData => ({
    lists: buildListChanges(userData, lists),
    savedTags: buildSavedTagChanges(userData, tags),
  }));
}

async function fetchAllPages<Item>(
  fetchPage: (cursor?: string) => Promise<{ data: Page<Item> }>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const { data: page } = await fetchPage(cursor);
    items.push(...page.results);
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined);
  return items;
}

function buildListChanges(userData: UserData, lists: TagList[]): CollectionChanges<ListRecord> {
  const changes: CollectionChanges<ListRecord> = {};
  for (const list of lists) {
    const record = userData.lists[list.id];
    if (record && hasChanged(record.base, list)) {
      changes[list.id] = mergeServerList(record, list);
    }
  }
  return changes;
}

function buildSavedTagChanges(
  { lists, savedTags }: UserData,
  readableTags: Tag[],
): CollectionChanges<SavedTag> {
  const unsentSaves = Object.values(lists).flatMap(record => record.addedSaves);
  const retainedIds = new Set([
    ...readableTags.map(tag => tag.id),
    ...unsentSaves.map(save => save.tagId),
  ]);
  const changes = buildRemovals(savedTags, tag => !retainedIds.has(tag.id));
  for (const tag of readableTags.map(toDisplayTag)) {
    if (hasChanged(savedTags[tag.id], tag)) {
      changes[tag.id] = tag;
    }
  }
  return changes;
}

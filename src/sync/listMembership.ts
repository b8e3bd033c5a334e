import { v4 as generateUuid } from 'uuid';
import { MAX_LIST_TAG_COUNT } from '../domain/list';
import { getListTagIds, type ListRecord } from '../store/records';
import type { UserData } from '../store/userData';

export class ListFullError extends Error {
  constructor(listId: string) {
    super(`The list ${listId} cannot hold more than ${MAX_LIST_TAG_COUNT} tags`);
    this.name = 'ListFullError';
  }
}

/** Appends a save for each of `tagIds` that is not in the list. */
export function addSaves(userData: UserData, record: ListRecord, tagIds: string[]): ListRecord {
  const currentTagIds = getListTagIds(record).filter(tagId => !userData.tags[tagId]?.isDeleted);
  const nextTagIds = [...new Set([...currentTagIds, ...tagIds])];
  const saves = nextTagIds
    .slice(currentTagIds.length)
    .map(tagId => ({ tagId, saveId: generateUuid() }));
  if (saves.length === 0) {
    return record;
  }
  // A save whose tag is unavailable counts towards the limit, because access can return.
  if (nextTagIds.length + record.base.unavailableTagCount > MAX_LIST_TAG_COUNT) {
    throw new ListFullError(record.base.id);
  }
  return { ...record, addedSaves: [...record.addedSaves, ...saves], failure: null };
}

export function removeSave(record: ListRecord, tagId: string): ListRecord {
  const unsentSave = record.addedSaves.find(save => save.tagId === tagId);
  return {
    ...record,
    addedSaves: record.addedSaves.filter(save => save !== unsentSave),
    // An unacknowledged save can still arrive. Reusing its id makes the server refuse it.
    removedSaves: [...record.removedSaves, unsentSave ?? { tagId, saveId: generateUuid() }],
    failure: null,
  };
}

/** Returns the lists that change when `tagId` moves from `previousListIds` to `listIds`. */
export function buildMembershipChanges(
  userData: UserData,
  tagId: string,
  previousListIds: string[],
  listIds: string[],
): Record<string, ListRecord> {
  const changedLists: Record<string, ListRecord> = {};
  for (const [listId, record] of Object.entries(userData.lists)) {
    const isMember = listIds.includes(listId);
    if (!record.isDeleted && isMember !== previousListIds.includes(listId)) {
      changedLists[listId] = isMember
        ? addSaves(userData, record, [tagId])
        : removeSave(record, tagId);
    }
  }
  return changedLists;
}

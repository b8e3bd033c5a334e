import { v4 as generateUuid } from 'uuid';
import type { ListFields } from '../domain/list';
import type { DisplayTagSummary } from '../domain/tag';
import { requireProfile } from '../store/profileSelectors';
import { getListTagIds, type ListRecord, type SavedTag } from '../store/records';
import type { AppThunk } from '../store/storeTypes';
import type { UserData } from '../store/userData';
import { addSaves, buildMembershipChanges, removeSave } from './listMembership';
import { buildNewListRecord } from './newRecords';
import { appendEdit, editFields, markDeleted, queueChanges, requireRecord } from './recordEdits';

/** Creates a list and returns its id. */
export function addList(fields: ListFields): AppThunk<Promise<string>> {
  return async dispatch => {
    const listId = generateUuid();
    await dispatch(
      queueChanges(userData => ({
        lists: { [listId]: buildNewListRecord(userData, listId, fields) },
      })),
    );
    return listId;
  };
}

export function setListFields(
  listId: string,
  fields: Partial<ListFields>,
): AppThunk<Promise<void>> {
  return updateListRecord(listId, (record, userData) => {
    const editedRecord = editFields(userData, record, fields);
    // A creation omits the order, and the server then ignores any edit that is older than the
    // creation's `updatedAt`. So until then the order must be the last edit.
    const orderEdit = record.edits.find(edit => edit.values.tagIds);
    return orderEdit && !record.isOnServer
      ? appendEdit(userData, editedRecord, orderEdit.values)
      : editedRecord;
  });
}

/** Sets the order only: it neither adds nor removes a tag. */
export function reorderList(listId: string, tagIds: string[]): AppThunk<Promise<void>> {
  return updateListRecord(listId, (record, userData) => appendEdit(userData, record, { tagIds }));
}

export function removeList(listId: string): AppThunk<Promise<void>> {
  return queueChanges(({ lists }) => {
    const record = lists[listId];
    return record ? { lists: { [listId]: markDeleted(record) } } : {};
  });
}

export function addTagsToList(listId: string, tags: DisplayTagSummary[]): AppThunk<Promise<void>> {
  const tagIds = tags.map(tag => tag.id);
  return queueChanges(userData => ({
    lists: { [listId]: addSaves(userData, requireRecord(userData.lists, listId), tagIds) },
    savedTags: pickNewSavedTags(userData, tags),
  }));
}

export function removeTagFromList(listId: string, tagId: string): AppThunk<Promise<void>> {
  return updateListRecord(listId, record => removeSave(record, tagId));
}

/** Adds `tag` to each of `listIds`, and removes it from every other list. */
export function setListsOfTag(tag: DisplayTagSummary, listIds: string[]): AppThunk<Promise<void>> {
  return queueChanges(userData => {
    const previousListIds = Object.values(userData.lists)
      .filter(record => getListTagIds(record).includes(tag.id))
      .map(record => record.base.id);
    return {
      lists: buildMembershipChanges(userData, tag.id, previousListIds, listIds),
      savedTags: pickNewSavedTags(userData, listIds.length > 0 ? [tag] : []),
    };
  });
}

function updateListRecord(
  listId: string,
  update: (record: ListRecord, userData: UserData) => ListRecord,
): AppThunk<Promise<void>> {
  return queueChanges(userData => ({
    lists: { [listId]: update(requireRecord(userData.lists, listId), userData) },
  }));
}

function pickNewSavedTags(userData: UserData, tags: DisplayTagSummary[]): Record<string, SavedTag> {
  const userId = requireProfile(userData).base.id;
  const newTags = tags.filter(tag => tag.ownerId !== userId && !userData.savedTags[tag.id]);
  return Object.fromEntries(newTags.map(tag => [tag.id, tag]));
}

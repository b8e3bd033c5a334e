import { createList, createSave, deleteList, deleteSave, updateList } from '../../api/generated';
import { applyEdits, type ListRecord, type SaveChange } from '../../store/records';
import type { UserData } from '../../store/userData';
import { acknowledgeEdit } from '../recordEdits';
import { mergeServerList } from '../serverRecords';
import { findNarrowingEdit, findNextEdit } from './editOrder';
import {
  getCreationMetadata,
  prepareEditBody,
  PRIORITY,
  type SyncOperation,
} from './syncOperation';

type ListOperation = SyncOperation<ListRecord>;

export function getNextListOperation(
  record: ListRecord,
  tags: UserData['tags'],
): ListOperation | undefined {
  const listId = record.base.id;
  if (record.isDeleted) {
    return buildDeletion(listId);
  }
  if (!record.isOnServer) {
    return buildCreation(record);
  }
  const narrowingEdit = findNarrowingEdit(record.edits, record.base.visibility);
  if (narrowingEdit) {
    return { ...buildUpdate(listId, narrowingEdit), priority: PRIORITY.revocation };
  }
  const [removedSave] = record.removedSaves;
  if (removedSave) {
    return buildSaveDeletion(listId, removedSave);
  }
  // The server orders only the saves that it has, so the order waits for the unsent ones.
  const edit = findNextEdit(
    record.edits.filter(({ values }) => !values.tagIds || record.addedSaves.length === 0),
  );
  if (edit) {
    return buildUpdate(listId, edit);
  }
  const addedSave = record.addedSaves.find(({ tagId }) => tags[tagId]?.isOnServer ?? true);
  return addedSave && buildSaveCreation(listId, addedSave);
}

function buildDeletion(listId: string): ListOperation {
  return {
    priority: PRIORITY.revocation,
    async send(options) {
      await deleteList({ ...options, path: { listId } });
      return () => null;
    },
  };
}

/** The edits stay unsent: if an earlier attempt arrived, the server ignores this body. */
function buildCreation(record: ListRecord): ListOperation {
  return {
    priority: PRIORITY.listsAndProfile,
    async send(options) {
      const { name, description, visibility } = applyEdits(record);
      const body = { name, description, visibility, ...getCreationMetadata(record) };
      const { data: list } = await createList({ ...options, body });
      return latestRecord => mergeServerList(latestRecord, list);
    },
  };
}

function buildUpdate(listId: string, edit: ListRecord['edits'][number]): ListOperation {
  return {
    priority: PRIORITY.listsAndProfile,
    async send(options) {
      const { data: list } = await updateList({
        ...options,
        path: { listId },
        body: await prepareEditBody(options.client, edit),
      });
      return record => acknowledgeEdit(mergeServerList(record, list), edit.editedAtMs);
    },
  };
}

function buildSaveDeletion(listId: string, { tagId, saveId }: SaveChange): ListOperation {
  return {
    priority: PRIORITY.revocation,
    async send(options) {
      await deleteSave({ ...options, query: { listId, tagId, saveId } });
      return record => ({
        ...record,
        base: { ...record.base, tagIds: record.base.tagIds.filter(id => id !== tagId) },
        removedSaves: record.removedSaves.filter(save => save.saveId !== saveId),
      });
    },
  };
}

function buildSaveCreation(listId: string, { tagId, saveId }: SaveChange): ListOperation {
  function dequeueSave(record: ListRecord): ListRecord {
    return { ...record, addedSaves: record.addedSaves.filter(save => save.saveId !== saveId) };
  }
  return {
    priority: PRIORITY.listsAndProfile,
    async send(options) {
      const { data: list } = await createSave({ ...options, body: { id: saveId, listId, tagId } });
      return record => dequeueSave(mergeServerList(record, list));
    },
    // The tag is no longer readable, or the save or the list is deleted. The pull reports a deleted
    // list.
    updateByErrorKind: { deleted: dequeueSave, notFound: dequeueSave },
    getRefusalReason: ({ code }) => (code === 'list_full' ? 'listFull' : 'refused'),
  };
}

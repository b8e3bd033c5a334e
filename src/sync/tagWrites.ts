import { v4 as generateUuid } from 'uuid';
import type { TagFields, TagInput } from '../domain/tag';
import type { LocalPhoto, TagRecord } from '../store/records';
import type { AppThunk } from '../store/storeTypes';
import { tagSaved } from '../store/syncStatusSlice';
import { buildMembershipChanges } from './listMembership';
import { buildNewTagRecord } from './newRecords';
import {
  editFields,
  markDeleted,
  pickChangedFields,
  queueChanges,
  requireRecord,
} from './recordEdits';

/** Creates a tag with the unused id `tagId`. Each of `input.photos` comes from `importPhoto`. */
export function addTag(input: TagInput, tagId: string = generateUuid()): AppThunk<Promise<string>> {
  return async dispatch => {
    await dispatch(
      queueChanges(userData => ({
        tags: {
          [tagId]: changePhotos(buildNewTagRecord(userData, tagId, input.fields), [], input.photos),
        },
        lists: buildMembershipChanges(userData, tagId, [], input.listIds),
      })),
    );
    dispatch(tagSaved({ tagId }));
    return tagId;
  };
}

/**
 * Applies the difference between `initialInput` and `input`, so that a change which arrived from
 * another device while the editor was open is not reverted.
 */
export function editTag(
  tagId: string,
  initialInput: TagInput,
  input: TagInput,
): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(
      queueChanges(userData => {
        const changedFields = pickChangedFields(initialInput.fields, input.fields);
        const record = editFields(userData, requireRecord(userData.tags, tagId), changedFields);
        return {
          tags: { [tagId]: changePhotos(record, initialInput.photos, input.photos) },
          lists: buildMembershipChanges(userData, tagId, initialInput.listIds, input.listIds),
        };
      }),
    );
    dispatch(tagSaved({ tagId }));
  };
}

export function setTagFields(
  tagIds: string[],
  fields: Partial<TagFields>,
): AppThunk<Promise<void>> {
  return queueChanges(userData => ({
    tags: Object.fromEntries(
      tagIds.map(tagId => [
        tagId,
        editFields(userData, requireRecord(userData.tags, tagId), fields),
      ]),
    ),
  }));
}

export function removeTag(tagId: string): AppThunk<Promise<void>> {
  return queueChanges(({ tags }) => {
    const record = tags[tagId];
    if (!record) {
      return {};
    }
    const photos = [...record.base.photos, ...record.addedPhotos];
    return { tags: { [tagId]: markDeleted(changePhotos(record, photos, [])) } };
  });
}

function changePhotos(
  record: TagRecord,
  previousPhotos: LocalPhoto[],
  photos: LocalPhoto[],
): TagRecord {
  const knownPhotos = [...previousPhotos, ...record.base.photos, ...record.addedPhotos];
  const addedPhotos = excludePhotos(photos, knownPhotos).map(({ id, width, height }) => ({
    id,
    width,
    height,
  }));
  // An unsent photo is deleted on the server too, because its upload can have been processed.
  const removedPhotos = excludePhotos(previousPhotos, photos);
  return {
    ...record,
    addedPhotos: [...excludePhotos(record.addedPhotos, removedPhotos), ...addedPhotos],
    removedPhotoIds: [
      ...new Set([...record.removedPhotoIds, ...removedPhotos.map(({ id }) => id)]),
    ],
    failure: null,
  };
}

function excludePhotos(photos: LocalPhoto[], excludedPhotos: LocalPhoto[]): LocalPhoto[] {
  return photos.filter(photo => !excludedPhotos.some(({ id }) => id === photo.id));
}

import { buildUploadOptions } from '../../api/apiClient';
import { createTag, deletePhoto, deleteTag, updateTag, uploadPhoto } from '../../api/generated';
import { pickTagFields } from '../../domain/tag';
import type { FileStorage } from '../../services/files';
import { getPhotoFileName } from '../../store/photoFiles';
import { applyEdits, type TagRecord } from '../../store/records';
import { acknowledgeEdit } from '../recordEdits';
import { mergeServerTag } from '../serverRecords';
import { findNarrowingEdit, findNextEdit } from './editOrder';
import {
  getCreationMetadata,
  prepareEditBody,
  PRIORITY,
  type SyncOperation,
} from './syncOperation';

type TagOperation = SyncOperation<TagRecord>;

export class PhotoFileMissingError extends Error {
  constructor(fileName: string) {
    super(`The photo file ${fileName} does not exist`);
    this.name = 'PhotoFileMissingError';
  }
}

export function getNextTagOperation(record: TagRecord): TagOperation | undefined {
  if (record.isDeleted) {
    return buildDeletion(record);
  }
  if (!record.isOnServer) {
    return buildCreation(record);
  }
  const narrowingEdit = findNarrowingEdit(record.edits, record.base.visibility);
  if (narrowingEdit) {
    return { ...buildUpdate(record, narrowingEdit), priority: PRIORITY.revocation };
  }
  const [removedPhotoId] = record.removedPhotoIds;
  if (removedPhotoId) {
    return buildPhotoDeletion(removedPhotoId);
  }
  const edit = findNextEdit(record.edits);
  if (edit) {
    return buildUpdate(record, edit);
  }
  const [addedPhoto] = record.addedPhotos;
  return addedPhoto && buildPhotoUpload(record, addedPhoto.id);
}

function buildDeletion({ base, removedPhotoIds }: TagRecord): TagOperation {
  return {
    priority: PRIORITY.revocation,
    async send(options) {
      await deleteTag({ ...options, path: { tagId: base.id } });
      for (const photoId of removedPhotoIds) {
        await deletePhoto({ ...options, path: { photoId } });
      }
      return () => null;
    },
  };
}

/** The edits stay unsent: if an earlier attempt arrived, the server ignores this body. */
function buildCreation(record: TagRecord): TagOperation {
  return {
    priority: PRIORITY.tagFields,
    async send(options) {
      const body = { ...pickTagFields(applyEdits(record)), ...getCreationMetadata(record) };
      const { data: tag } = await createTag({ ...options, body });
      return latestRecord => mergeServerTag(latestRecord, tag);
    },
  };
}

function buildUpdate({ base }: TagRecord, edit: TagRecord['edits'][number]): TagOperation {
  return {
    priority: PRIORITY.tagFields,
    async send(options) {
      const { data: tag } = await updateTag({
        ...options,
        path: { tagId: base.id },
        body: await prepareEditBody(options.client, edit),
      });
      return record => acknowledgeEdit(mergeServerTag(record, tag), edit.editedAtMs);
    },
  };
}

function buildPhotoDeletion(photoId: string): TagOperation {
  return {
    priority: PRIORITY.revocation,
    async send(options) {
      await deletePhoto({ ...options, path: { photoId } });
      return record => ({
        ...record,
        base: { ...record.base, photos: record.base.photos.filter(({ id }) => id !== photoId) },
        removedPhotoIds: record.removedPhotoIds.filter(id => id !== photoId),
      });
    },
  };
}

/** Each attempt uploads before it attaches, because the server purges unattached photos. */
function buildPhotoUpload({ base }: TagRecord, photoId: string): TagOperation {
  return {
    priority: PRIORITY.upload,
    async send(options, fileStorage) {
      const form = await buildPhotoForm(fileStorage, base.ownerId, photoId);
      await uploadPhoto({ ...options, ...buildUploadOptions(form) });
      const photoIds = [...base.photos.map(photo => photo.id), photoId];
      const { data: tag } = await updateTag({
        ...options,
        path: { tagId: base.id },
        body: { photoIds },
      });
      return record => mergeServerTag(record, tag);
    },
    updateByErrorKind: {
      // Another device deleted the photo or its tag. The pull reports a deleted tag.
      deleted: record => ({
        ...record,
        addedPhotos: record.addedPhotos.filter(({ id }) => id !== photoId),
      }),
    },
    getRefusalReason: ({ fieldErrors }) =>
      fieldErrors.photoIds?.some(({ code }) => code !== 'unknown_photo')
        ? 'tooManyPhotos'
        : 'photoRefused',
  };
}

async function buildPhotoForm(
  fileStorage: FileStorage,
  userId: string,
  photoId: string,
): Promise<FormData> {
  const name = getPhotoFileName(userId, photoId);
  // React Native reports a missing file as a network error, which would be retried forever.
  if (!(await fileStorage.listPhotoFileNames()).includes(name)) {
    throw new PhotoFileMissingError(name);
  }
  const form = new FormData();
  form.append('id', photoId);
  const file = { uri: fileStorage.getPhotoUri(name), name, mimeType: 'image/jpeg' };
  await fileStorage.appendFileToForm(form, 'file', file);
  return form;
}

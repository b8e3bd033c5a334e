import { v4 as generateUuid } from 'uuid';
import { type DisplayPhoto, MAX_PHOTO_EDGE_PIXELS, type UploadState } from '../domain/photo';
import type { FileStorage } from '../services/files';
import { requireProfile } from './profileSelectors';
import type { LocalPhoto } from './records';
import type { AppThunk } from './storeTypes';
import type { UserData } from './userData';

export function getPhotoFileName(userId: string, photoId: string): string {
  return `${userId}_${photoId}.jpg`;
}

export function toLocalDisplayPhoto(
  userId: string,
  photo: LocalPhoto,
  uploadState: UploadState,
): DisplayPhoto {
  const source = { fileName: getPhotoFileName(userId, photo.id) };
  return { ...photo, thumbnail: source, feed: source, full: source, uploadState };
}

/** Resizes a picked image and moves it out of the temporary directory. */
export function importPhoto(temporaryUri: string): AppThunk<Promise<DisplayPhoto>> {
  return async (_dispatch, getState, { fileStorage, photoResizer }) => {
    const userId = requireProfile(getState().userData).base.id;
    const id = generateUuid();
    const { uri, width, height } = await photoResizer.resizePhoto(
      temporaryUri,
      MAX_PHOTO_EDGE_PIXELS,
    );
    await fileStorage.storePhoto(uri, getPhotoFileName(userId, id));
    return toLocalDisplayPhoto(userId, { id, width, height }, 'local');
  };
}

/** Returns the ids of the photos that an unsent tag or the editor's draft refers to. */
export function listUsedPhotoIds({ tags, editorDraft }: UserData): string[] {
  const unsentPhotos = Object.values(tags).flatMap(record => record.addedPhotos);
  return [...unsentPhotos, ...(editorDraft?.photos ?? [])].map(photo => photo.id);
}

/** Deletes the file of each of `photos` that nothing refers to. */
export function deleteUnusedPhotoFiles(photos: LocalPhoto[]): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { fileStorage }) => {
    const { userData } = getState();
    if (photos.length === 0 || userData.profile === null) {
      return;
    }
    const usedPhotoIds = new Set(listUsedPhotoIds(userData));
    for (const photo of photos.filter(({ id }) => !usedPhotoIds.has(id))) {
      await fileStorage.deletePhoto(getPhotoFileName(userData.profile.base.id, photo.id));
    }
  };
}

/** Deletes every photo file of `userId`, except those of `retainedPhotoIds`. */
export async function deleteUserPhotoFiles(
  fileStorage: FileStorage,
  userId: string,
  retainedPhotoIds: string[] = [],
): Promise<void> {
  const retainedFileNames = new Set(retainedPhotoIds.map(id => getPhotoFileName(userId, id)));
  for (const fileName of await fileStorage.listPhotoFileNames()) {
    if (fileName.startsWith(userId) && !retainedFileNames.has(fileName)) {
      await fileStorage.deletePhoto(fileName);
    }
  }
}

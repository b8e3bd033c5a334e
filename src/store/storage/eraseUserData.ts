import { logBackgroundError } from '../logBackgroundError';
import { deleteUserPhotoFiles } from '../photoFiles';
import { hasUnsentChanges } from '../records';
import type { StoreServices } from '../storeTypes';
import { buildRemovals, type UserData } from '../userData';
import { listKeysByPrefix } from './prefixQueries';
import { getOfflineCopyKeyPrefix, getUserKeyPrefix, SESSION_USER_ID_KEY } from './storageFormat';
import { writeUserData } from './writeUserData';

export async function eraseAllUserData(
  { fileStorage, keyValueStorage }: StoreServices,
  userId: string,
): Promise<void> {
  // Deleting many keys is not atomic, and a cursor must not outlive its records.
  await writeUserData(keyValueStorage, userId, { pullCursor: null });
  const userKeys = await listKeysByPrefix(keyValueStorage, getUserKeyPrefix(userId));
  await keyValueStorage.deleteValues([...userKeys, SESSION_USER_ID_KEY]);
  await deleteUserPhotoFiles(fileStorage, userId).catch(logBackgroundError);
}

/** Erases what the server can send again. Unsent records, their photos and the draft stay. */
export async function eraseSyncedUserData(
  { keyValueStorage }: StoreServices,
  userId: string,
  { tags, lists, savedTags }: UserData,
): Promise<void> {
  const copyKeys = await listKeysByPrefix(keyValueStorage, getOfflineCopyKeyPrefix(userId));
  await keyValueStorage.deleteValues([SESSION_USER_ID_KEY, ...copyKeys]);
  // Without the cursor, the next pull returns every record, even if the rest is interrupted.
  await writeUserData(keyValueStorage, userId, { pullCursor: null });
  await writeUserData(keyValueStorage, userId, {
    tags: buildRemovals(tags, record => !hasUnsentChanges(record)),
    lists: buildRemovals(lists, record => !hasUnsentChanges(record)),
    savedTags: buildRemovals(savedTags, () => true),
  });
}

import { logBackgroundError } from './logBackgroundError';
import { deleteUnusedPhotoFiles } from './photoFiles';
import { selectCurrentUserId } from './profileSelectors';
import { selectToken } from './sessionSlice';
import { writeUserData } from './storage/writeUserData';
import type { AppThunk } from './storeTypes';
import { type UserData, userDataChanged, type UserDataChanges } from './userData';

export class SessionEndedError extends Error {
  constructor() {
    super('The session that started this operation has ended');
    this.name = 'SessionEndedError';
  }
}

/**
 * Writes the result of `buildChanges` to storage, then to the store, so that the screens never show
 * a change that a restart would lose. No other commit runs between `buildChanges` and the write.
 */
export function commitChanges(
  buildChanges: (userData: UserData) => UserDataChanges,
): AppThunk<Promise<void>> {
  return (dispatch, getState, { keyValueStorage, storageMutex }) => {
    const token = selectToken(getState());
    return storageMutex.runExclusive(async () => {
      const state = getState();
      const userId = selectCurrentUserId(state);
      if (userId === null || selectToken(state) !== token) {
        throw new SessionEndedError();
      }
      const changes = buildChanges(state.userData);
      await writeUserData(keyValueStorage, userId, changes);
      dispatch(userDataChanged(changes));
      const previousPhotos = Object.keys(changes.tags ?? {}).flatMap(
        tagId => state.userData.tags[tagId]?.addedPhotos ?? [],
      );
      await dispatch(deleteUnusedPhotoFiles(previousPhotos)).catch(logBackgroundError);
    });
  };
}

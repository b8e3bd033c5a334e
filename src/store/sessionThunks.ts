import { z } from 'zod';
import { baseApi } from '../api/baseApi';
import { type CurrentUser, logOut } from '../api/generated';
import { zCurrentUser } from '../api/generated/zod.gen';
import { commitChanges } from './commitChanges';
import { themeRestored } from './deviceSlice';
import { logBackgroundError } from './logBackgroundError';
import { deleteUserPhotoFiles, listUsedPhotoIds } from './photoFiles';
import { requireProfile, selectCurrentUserId } from './profileSelectors';
import { buildProfileRecord } from './records';
import { selectToken, sessionEnded, sessionStarted, type SignOutReason } from './sessionSlice';
import { eraseAllUserData, eraseSyncedUserData } from './storage/eraseUserData';
import { readUserData } from './storage/readUserData';
import {
  parseValue,
  serializeValue,
  SESSION_USER_ID_KEY,
  THEME_NAME_KEY,
} from './storage/storageFormat';
import { writeUserData } from './storage/writeUserData';
import type { AppThunk } from './storeTypes';

/** Loads the theme, the session and the user's data. Needs no connection. */
export function restoreSession(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { storageMutex }) =>
    storageMutex.runExclusive(async () => {
      try {
        await dispatch(readStoredSession());
      } catch (error) {
        // Nothing is erased, and signing in reads the stored data again.
        logBackgroundError(error);
        dispatch(sessionEnded('sessionExpired'));
      }
    });
}

function readStoredSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { fileStorage, keyValueStorage, tokenStorage }) => {
    const texts = await keyValueStorage.readValues([SESSION_USER_ID_KEY, THEME_NAME_KEY]);
    dispatch(themeRestored(parseValue(texts[THEME_NAME_KEY], zCurrentUser.shape.theme)));
    const userId = parseValue(texts[SESSION_USER_ID_KEY], z.string());
    if (userId === null) {
      // The iOS keychain keeps the token of an earlier installation.
      await tokenStorage.deleteToken();
      dispatch(sessionEnded(null));
      return;
    }
    const [token, { userData, hasUnreadableValues }] = await Promise.all([
      tokenStorage.readToken(),
      readUserData(keyValueStorage, userId),
    ]);
    if (token === null || userData.profile === null) {
      dispatch(sessionEnded('sessionExpired'));
      return;
    }
    // An unreadable record can refer to any of the files.
    if (!hasUnreadableValues) {
      const usedPhotoIds = listUsedPhotoIds(userData);
      await deleteUserPhotoFiles(fileStorage, userId, usedPhotoIds).catch(logBackgroundError);
    }
    dispatch(sessionStarted({ token, userData }));
  };
}

/** Signs `user` in, and resumes the unsent records of that user's expired session. */
export function startSession({
  token,
  user,
}: {
  token: string;
  user: CurrentUser;
}): AppThunk<Promise<void>> {
  return (dispatch, getState, { keyValueStorage, storageMutex, tokenStorage }) =>
    storageMutex.runExclusive(async () => {
      if (selectCurrentUserId(getState()) !== user.id) {
        await dispatch(endSessionAndKeepUnsentData(null));
        // An interruption must not leave `token` paired with the id of another user.
        await keyValueStorage.deleteValues([SESSION_USER_ID_KEY]);
        dispatch(baseApi.util.resetApiState());
      }
      const { userData } = await readUserData(keyValueStorage, user.id);
      const profile = { ...(userData.profile ?? buildProfileRecord(user)), base: user };
      await writeUserData(keyValueStorage, user.id, { profile });
      await tokenStorage.writeToken(token);
      await keyValueStorage.writeValues({ [SESSION_USER_ID_KEY]: serializeValue(user.id) });
      dispatch(sessionStarted({ token, userData: { ...userData, profile } }));
    });
}

/** Stores the server's response to a profile change. Unsent edits stay applied. */
export function replaceCurrentUser(user: CurrentUser): AppThunk<Promise<void>> {
  return commitChanges(userData => {
    const profile = requireProfile(userData);
    return profile.base.id === user.id ? { profile: { ...profile, base: user } } : {};
  });
}

/** Ends the session after a 401, unless `rejectedToken` belongs to an earlier session. */
export function expireSession(rejectedToken: string): AppThunk<Promise<void>> {
  return (dispatch, getState, { storageMutex }) =>
    storageMutex.runExclusive(async () => {
      if (selectToken(getState()) === rejectedToken) {
        await dispatch(endSessionAndKeepUnsentData('sessionExpired'));
      }
    });
}

/** Erases the user's data from the device, unsent records included. Needs no connection. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { apiClient }) => {
    const token = selectToken(getState());
    await dispatch(endSessionAndEraseData(null));
    if (token !== null) {
      // If this request fails, the session expires on the server, and no device holds its token.
      void logOut({ client: apiClient, auth: token, throwOnError: false });
    }
  };
}

/** Erases the user's data from the device after the server has deleted the account. */
export function eraseDeletedAccount(): AppThunk<Promise<void>> {
  return endSessionAndEraseData('accountDeleted');
}

function endSessionAndEraseData(reason: SignOutReason | null): AppThunk<Promise<void>> {
  return (dispatch, getState, dependencies) =>
    dependencies.storageMutex.runExclusive(async () => {
      // A deletion revokes the token, so a concurrent request can have ended the session already.
      const { lastUserId } = getState().session;
      if (lastUserId !== null) {
        await eraseAllUserData(dependencies, lastUserId);
      }
      await dispatch(clearSession(reason));
    });
}

function endSessionAndKeepUnsentData(reason: SignOutReason | null): AppThunk<Promise<void>> {
  return async (dispatch, getState, dependencies) => {
    const { userData } = getState();
    if (userData.profile !== null) {
      await dispatch(clearSession(reason));
      await eraseSyncedUserData(dependencies, userData.profile.base.id, userData);
    }
  };
}

function clearSession(reason: SignOutReason | null): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { fileStorage, imageCache, tokenStorage }) => {
    dispatch(sessionEnded(reason));
    dispatch(baseApi.util.resetApiState());
    await tokenStorage.deleteToken();
    await imageCache.clearImages();
    await fileStorage.deleteDownload();
  };
}

import type { Client } from '../api/generated/client';
import type { FileStorage } from '../services/files';
import { commitChanges, SessionEndedError } from '../store/commitChanges';
import { selectToken } from '../store/sessionSlice';
import type { AppDispatch, AppThunk, RootState } from '../store/storeTypes';
import type { UserData, UserDataChanges } from '../store/userData';

/**
 * The store as one sync run sees it. `getState` and `commit` throw SessionEndedError once the
 * session has changed, so that a late response never reaches another user's data.
 */
export interface SyncContext {
  client: Client;
  fileStorage: FileStorage;
  dispatch: AppDispatch;
  getState: () => RootState;
  commit: (buildChanges: (userData: UserData) => UserDataChanges) => Promise<void>;
}

export function createSyncContext(): AppThunk<SyncContext> {
  return (dispatch, getState, { apiClient, fileStorage }) => {
    const token = selectToken(getState());

    function checkSession(): void {
      if (selectToken(getState()) !== token) {
        throw new SessionEndedError();
      }
    }

    return {
      client: apiClient,
      fileStorage,
      dispatch,
      getState() {
        checkSession();
        return getState();
      },
      async commit(buildChanges) {
        checkSession();
        await dispatch(commitChanges(buildChanges));
      },
    };
  };
}

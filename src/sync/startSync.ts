import { addListener } from '@reduxjs/toolkit';
import { baseApi } from '../api/baseApi';
import type { Services } from '../services/ServicesContext';
import { connectivityChanged, foregroundChanged } from '../store/deviceSlice';
import { logBackgroundError } from '../store/logBackgroundError';
import { revalidateOfflineCopies } from '../store/offlineCopies';
import { selectSessionStatus } from '../store/sessionSlice';
import { restoreSession } from '../store/sessionThunks';
import type { AppStore, RootState } from '../store/storeTypes';
import { changeQueued } from '../store/syncStatusSlice';
import { startLiveUpdates } from './liveUpdates';
import { observeStore } from './observeStore';
import { FULL_SYNC_OPTIONS } from './runSync';
import { startSyncScheduler } from './syncScheduler';

type SyncServices = Pick<Services, 'appLifecycle' | 'config' | 'connectivity' | 'createWebSocket'>;

/** Returns the session token while the app is online and in the foreground. */
function selectActiveToken({ device, session }: RootState): string | null {
  return device.isOnline && device.isInForeground ? session.token : null;
}

/** Restores the session and keeps the store in sync until the returned function is called. */
export function startSync(store: AppStore, services: SyncServices): () => void {
  const { dispatch } = store;
  const { onFocus, onFocusLost, onOffline, onOnline } = baseApi.internalActions;
  const scheduler = startSyncScheduler(store);
  let stopLiveUpdates: (() => void) | undefined;

  function handleConnectivity(isOnline: boolean): void {
    if (isOnline !== store.getState().device.isOnline) {
      dispatch(connectivityChanged(isOnline));
      dispatch(isOnline ? onOnline() : onOffline());
    }
  }

  function handleForeground(isInForeground: boolean): void {
    dispatch(foregroundChanged(isInForeground));
    dispatch(isInForeground ? onFocus() : onFocusLost());
  }

  function handleActiveToken(token: string | null): void {
    stopLiveUpdates?.();
    stopLiveUpdates = undefined;
    if (token !== null) {
      scheduler.requestSync(FULL_SYNC_OPTIONS);
      dispatch(revalidateOfflineCopies()).catch(logBackgroundError);
      stopLiveUpdates = startLiveUpdates(dispatch, services, scheduler, token);
    }
  }

  // Android can destroy the activity in the background, and `store` then misses the return.
  handleForeground(true);
  const subscriptions = [
    services.connectivity.addConnectivityListener(handleConnectivity),
    services.appLifecycle.addForegroundListener(handleForeground),
    dispatch(addListener({ actionCreator: changeQueued, effect: () => scheduler.requestSync() })),
    observeStore(store, selectActiveToken, handleActiveToken),
  ];
  if (selectSessionStatus(store.getState()) === 'restoring') {
    void dispatch(restoreSession());
  }

  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    stopLiveUpdates?.();
    scheduler.stop();
  };
}

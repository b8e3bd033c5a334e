import { selectNextRetryAtMs } from '../store/queueSelectors';
import type { AppStore } from '../store/storeTypes';
import { observeStore } from './observeStore';
import { runSync, type SyncOptions } from './runSync';

export interface SyncScheduler {
  /** Starts a sync run. All requests that arrive during a run share the next one. */
  requestSync(options?: SyncOptions): void;
  stop(): void;
}

/** Starts a sync run on request, and whenever a retry is due. */
export function startSyncScheduler(store: AppStore): SyncScheduler {
  let requestedOptions: SyncOptions | null = null;
  let isRunning = false;
  let isStopped = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function requestSync(options: SyncOptions = {}): void {
    requestedOptions = { ...requestedOptions, ...options };
    if (!isRunning) {
      void runRequestedSyncs();
    }
  }

  async function runRequestedSyncs(): Promise<void> {
    isRunning = true;
    while (requestedOptions !== null && !isStopped) {
      const options = requestedOptions;
      requestedOptions = null;
      await store.dispatch(runSync(options));
    }
    isRunning = false;
    // A timer can fire just before its retry is due, and that run changes no state.
    scheduleRetry();
  }

  function scheduleRetry(): void {
    clearTimeout(retryTimer);
    const retryAtMs = selectNextRetryAtMs(store.getState());
    if (retryAtMs !== null && !isStopped) {
      retryTimer = setTimeout(() => requestSync(), Math.max(0, retryAtMs - Date.now()));
    }
  }

  const stopObserving = observeStore(store, selectNextRetryAtMs, scheduleRetry);

  function stop(): void {
    isStopped = true;
    stopObserving();
    clearTimeout(retryTimer);
  }

  return { requestSync, stop };
}

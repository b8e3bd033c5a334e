import { API_TAG_TYPES, baseApi } from '../api/baseApi';
import type { Services } from '../services/ServicesContext';
import { logBackgroundError } from '../store/logBackgroundError';
import { revalidateOfflineCopies } from '../store/offlineCopies';
import type { AppDispatch } from '../store/storeTypes';
import { createThrottle } from './createThrottle';
import { type LiveTopic, openLiveConnection } from './liveConnection';
import type { SyncScheduler } from './syncScheduler';

// A friend who reconnects after a trip causes hundreds of messages within a minute.
const FRIEND_CONTENT_INTERVAL_MS = 2_000;
const OFFLINE_COPY_INTERVAL_MS = 60_000;

/** Reads again whatever the server reports as changed, until the returned function is called. */
export function startLiveUpdates(
  dispatch: AppDispatch,
  { config, createWebSocket }: Pick<Services, 'config' | 'createWebSocket'>,
  scheduler: SyncScheduler,
  token: string,
): () => void {
  const offlineCopyThrottle = createThrottle(() => {
    dispatch(revalidateOfflineCopies()).catch(logBackgroundError);
  }, OFFLINE_COPY_INTERVAL_MS);
  const friendContentThrottle = createThrottle(() => {
    dispatch(baseApi.util.invalidateTags(['Tags', 'Lists']));
    scheduler.requestSync({ isRefresh: true });
    offlineCopyThrottle.run();
  }, FRIEND_CONTENT_INTERVAL_MS);

  // A friendship or a block changes what the user may read.
  function refreshEverything(): void {
    dispatch(baseApi.util.invalidateTags([...API_TAG_TYPES]));
    scheduler.requestSync({ isRefresh: true });
    dispatch(revalidateOfflineCopies()).catch(logBackgroundError);
  }

  const handlerByTopic: Record<LiveTopic, () => void> = {
    ownContent: () => scheduler.requestSync(),
    friendContent: () => friendContentThrottle.run(),
    friendships: refreshEverything,
  };
  const closeConnection = openLiveConnection({
    createWebSocket,
    serverUrl: config.serverUrl,
    token,
    onReady: isReconnection => (isReconnection ? refreshEverything() : scheduler.requestSync()),
    onTopic: topic => handlerByTopic[topic](),
    // The pull then gets a 401, which the API client handles.
    onUnauthorized: () => scheduler.requestSync(),
  });

  return () => {
    closeConnection();
    friendContentThrottle.cancel();
    offlineCopyThrottle.cancel();
  };
}

import { toApiError } from '../api/apiErrors';
import { baseApi } from '../api/baseApi';
import { selectIsOnline } from '../store/deviceSlice';
import { logBackgroundError } from '../store/logBackgroundError';
import { selectFailedRecords } from '../store/queueSelectors';
import { selectToken } from '../store/sessionSlice';
import type { AppThunk } from '../store/storeTypes';
import { syncCompleted, syncPostponed } from '../store/syncStatusSlice';
import { pullBatch } from './pullBatch';
import { hasOnlyUploadsLeft, pushChanges } from './pushChanges';
import { hasIncompleteSavedTags, hasSavedTags, refreshSavedTags } from './refreshSavedTags';
import { buildScheduledRetry } from './retrySchedule';
import { createSyncContext, type SyncContext } from './syncContext';

export interface SyncOptions {
  /** Also sends the failed records whose retry is not due. */
  isRetryForced?: boolean;
  /** Also reads the other users' tags that are in the user's lists. */
  isRefresh?: boolean;
}

export const FULL_SYNC_OPTIONS: SyncOptions = { isRetryForced: true, isRefresh: true };

/** Syncs everything at the user's request. Never rejects: the store holds the outcome. */
export function syncNow(): AppThunk<Promise<void>> {
  return runSync(FULL_SYNC_OPTIONS);
}

/** Pushes, then pulls. After a transient error, it records the time of the next attempt. */
export function runSync(options: SyncOptions = {}): AppThunk<Promise<void>> {
  return (dispatch, getState, { syncMutex }) =>
    syncMutex.runExclusive(async () => {
      const token = selectToken(getState());
      if (token === null || !selectIsOnline(getState())) {
        return;
      }
      try {
        await exchangeChanges(dispatch(createSyncContext()), options);
        dispatch(syncCompleted());
      } catch (error) {
        if (selectToken(getState()) !== token) {
          return;
        }
        if (toApiError(error).kind === 'unexpected') {
          logBackgroundError(error);
        }
        dispatch(syncPostponed(buildScheduledRetry(getState().syncStatus.scheduledRetry)));
      }
    });
}

async function exchangeChanges(
  context: SyncContext,
  { isRetryForced, isRefresh }: SyncOptions,
): Promise<void> {
  const state = context.getState();
  const forcedRecordIds = isRetryForced ? selectFailedRecords(state).map(({ id }) => id) : [];
  // An incomplete run can have been a refresh.
  const isRefreshDue = isRefresh === true || state.syncStatus.scheduledRetry !== null;
  try {
    await pushChanges(context, forcedRecordIds);
  } catch (error) {
    // A connection that is too slow for a photo can still deliver the other devices' changes.
    if (hasOnlyUploadsLeft(context)) {
      await pullAllChanges(context, isRefreshDue);
    }
    throw error;
  }
  await pullAllChanges(context, isRefreshDue);
}

async function pullAllChanges(context: SyncContext, isRefreshDue: boolean): Promise<void> {
  const initialCursor = context.getState().userData.pullCursor;
  while ((await pullBatch(context)).hasMore) {
    // A long first pull must not delay the changes that the user makes meanwhile.
    await pushChanges(context);
  }
  const { userData } = context.getState();
  if (initialCursor !== null && userData.pullCursor !== initialCursor) {
    context.dispatch(baseApi.util.invalidateTags(['Tags', 'Lists']));
  }
  if ((isRefreshDue && hasSavedTags(userData)) || hasIncompleteSavedTags(userData)) {
    await refreshSavedTags(context);
  }
}

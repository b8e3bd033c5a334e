import { createSelector } from '@reduxjs/toolkit';
import type { SyncFailureReason } from '../domain/syncFailure';
import { selectIsOnline } from './deviceSlice';
import { hasUnsentChanges, type OwnRecord } from './records';
import type { RootState } from './storeTypes';

export interface FailedRecord {
  kind: OwnRecord['kind'];
  id: string;
  reason: SyncFailureReason;
}

const NO_FAILED_RECORDS: FailedRecord[] = [];

/** The sync queue: every record that has unsent changes. */
export const selectUnsentRecords = createSelector(
  [
    (state: RootState) => state.userData.tags,
    (state: RootState) => state.userData.lists,
    (state: RootState) => state.userData.profile,
  ],
  (tags, lists, profile): OwnRecord[] =>
    [...Object.values(tags), ...Object.values(lists), ...(profile ? [profile] : [])].filter(
      hasUnsentChanges,
    ),
);

export function selectUnsentRecordCount(state: RootState): number {
  return selectUnsentRecords(state).length;
}

export const selectFailedRecords = createSelector(selectUnsentRecords, records => {
  const failedRecords = records.flatMap(({ kind, base, failure }) =>
    failure ? { kind, id: base.id, reason: failure.reason } : [],
  );
  return failedRecords.length > 0 ? failedRecords : NO_FAILED_RECORDS;
});

export function selectSyncFailureReason(
  state: RootState,
  recordId: string,
): SyncFailureReason | null {
  return selectFailedRecords(state).find(record => record.id === recordId)?.reason ?? null;
}

/** Returns the time of the next automatic retry, or null if none is scheduled. */
export function selectNextRetryAtMs(state: RootState): number | null {
  if (!selectIsOnline(state)) {
    return null;
  }
  // While the server is unreachable, a failed record waits for the same retry as the others.
  if (state.syncStatus.scheduledRetry) {
    return state.syncStatus.scheduledRetry.retryAtMs;
  }
  const retryTimesMs = selectUnsentRecords(state).flatMap(
    record => record.failure?.retryAtMs ?? [],
  );
  return retryTimesMs.length > 0 ? Math.min(...retryTimesMs) : null;
}

/** True while a newly signed-in device waits for the first batch of the user's records. */
export function selectIsFirstPullPending(state: RootState): boolean {
  return (
    state.userData.pullCursor === null &&
    selectIsOnline(state) &&
    state.syncStatus.scheduledRetry === null
  );
}

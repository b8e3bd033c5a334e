import { addListener, isAnyOf } from '@reduxjs/toolkit';
import { selectUnsentRecords } from '../store/queueSelectors';
import { sessionEnded, sessionStarted } from '../store/sessionSlice';
import { changeQueued, uploadEnded, uploadStarted } from '../store/syncStatusSlice';
import { PRIORITY } from './operations/syncOperation';
import { findNextOperation, type QueuedOperation } from './queuedOperations';
import { isRetryDue } from './retrySchedule';
import type { SyncContext } from './syncContext';

/**
 * Sends the unsent changes, one operation at a time. Rejects at the first transient error.
 *
 * A failed record is sent when its retry is due, or once if its id is in `forcedRecordIds`.
 */
export async function pushChanges(
  context: SyncContext,
  forcedRecordIds: string[] = [],
): Promise<void> {
  const remainingForcedIds = new Set(forcedRecordIds);
  let operation = findSendableOperation(context, remainingForcedIds);
  while (operation) {
    remainingForcedIds.delete(operation.recordId);
    if (operation.priority === PRIORITY.upload) {
      await sendUpload(context, operation);
    } else {
      await operation.send(context);
    }
    operation = findSendableOperation(context, remainingForcedIds);
  }
}

/** True when every change that can be sent now is a photo upload. */
export function hasOnlyUploadsLeft(context: SyncContext): boolean {
  return findSendableOperation(context)?.priority === PRIORITY.upload;
}

function findSendableOperation(
  { getState }: SyncContext,
  forcedRecordIds?: Set<string>,
): QueuedOperation | undefined {
  const state = getState();
  const records = selectUnsentRecords(state).filter(
    ({ base, failure }) => failure === null || isRetryDue(failure) || forcedRecordIds?.has(base.id),
  );
  return findNextOperation(records, state.userData);
}

/** An upload can take minutes, so a revocation cancels it. It stays queued and starts again. */
async function sendUpload(context: SyncContext, operation: QueuedOperation): Promise<void> {
  const abortController = new AbortController();
  const removeListener = context.dispatch(
    addListener({
      matcher: isAnyOf(changeQueued, sessionEnded, sessionStarted),
      effect(action) {
        const isSessionChange = !changeQueued.match(action);
        if (isSessionChange || findSendableOperation(context)?.priority === PRIORITY.revocation) {
          abortController.abort();
        }
      },
    }),
  );
  context.dispatch(uploadStarted({ tagId: operation.recordId }));
  try {
    await operation.send(context, abortController.signal);
  } catch (error) {
    if (!abortController.signal.aborted) {
      throw error;
    }
  } finally {
    removeListener();
    context.dispatch(uploadEnded());
  }
}

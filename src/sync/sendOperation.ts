import { type ApiError, toApiError } from '../api/apiErrors';
import type { SyncFailureReason } from '../domain/syncFailure';
import type { OwnRecord } from '../store/records';
import type { UserData, UserDataChanges } from '../store/userData';
import type { RecordUpdate, SyncOperation } from './operations/syncOperation';
import { PhotoFileMissingError } from './operations/tagOperations';
import { buildSyncFailure } from './retrySchedule';
import type { SyncContext } from './syncContext';

/** Locates one record in the user's data. */
export interface RecordAccessor<RecordT> {
  getRecord(userData: UserData): RecordT | null | undefined;
  buildChanges(record: RecordT | null): UserDataChanges;
}

/**
 * Sends `operation` and commits the outcome to its record. A refusal marks the record as failed.
 * Any other error leaves it pending, and is rethrown.
 */
export async function sendOperation<RecordT extends OwnRecord>(
  { client, commit, fileStorage }: SyncContext,
  operation: SyncOperation<RecordT>,
  accessor: RecordAccessor<RecordT>,
  signal?: AbortSignal,
): Promise<void> {
  function commitUpdate(update: RecordUpdate<RecordT>): Promise<void> {
    return commit(userData => {
      const record = accessor.getRecord(userData);
      const updatedRecord = record ? update(record) : null;
      return record && updatedRecord !== record ? accessor.buildChanges(updatedRecord) : {};
    });
  }

  try {
    const acknowledge = await operation.send({ client, signal }, fileStorage);
    await commitUpdate(record => acknowledge(clearFailure(record)));
  } catch (error) {
    const update = getUpdateForError(operation, error);
    await commitUpdate(update ?? clearFailure);
    if (!update) {
      throw error;
    }
  }
}

function clearFailure<RecordT extends OwnRecord>(record: RecordT): RecordT {
  return record.failure ? { ...record, failure: null } : record;
}

/** Returns null when `error` is transient. */
function getUpdateForError<RecordT extends OwnRecord>(
  operation: SyncOperation<RecordT>,
  error: unknown,
): RecordUpdate<RecordT> | null {
  const apiError = toApiError(error);
  const { updateByErrorKind = { deleted: () => null } } = operation;
  const complete = updateByErrorKind[apiError.kind];
  if (complete) {
    return record => complete(clearFailure(record));
  }
  const reason =
    error instanceof PhotoFileMissingError ? 'photoMissing' : getFailureReason(operation, apiError);
  return reason && (record => ({ ...record, failure: buildSyncFailure(record.failure, reason) }));
}

function getFailureReason<RecordT>(
  operation: SyncOperation<RecordT>,
  error: ApiError,
): SyncFailureReason | null {
  switch (error.kind) {
    case 'refused':
    case 'notFound':
      return operation.getRefusalReason?.(error) ?? 'refused';
    case 'serverError':
      return 'serverError';
    default:
      return null;
  }
}

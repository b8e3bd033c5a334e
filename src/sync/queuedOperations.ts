import type { OwnRecord } from '../store/records';
import type { UserData } from '../store/userData';
import { getNextListOperation } from './operations/listOperations';
import { getNextProfileOperation } from './operations/profileOperations';
import type { SyncOperation } from './operations/syncOperation';
import { getNextTagOperation } from './operations/tagOperations';
import { type RecordAccessor, sendOperation } from './sendOperation';
import type { SyncContext } from './syncContext';

/** A record's next operation, in a form that is independent of the record's kind. */
export interface QueuedOperation {
  recordId: string;
  priority: number;
  send(context: SyncContext, signal?: AbortSignal): Promise<void>;
}

/** Returns the most urgent operation of `records`. */
export function findNextOperation(
  records: OwnRecord[],
  userData: UserData,
): QueuedOperation | undefined {
  let nextOperation: QueuedOperation | undefined;
  for (const record of records) {
    const operation = getQueuedOperation(record, userData);
    if (operation && operation.priority < (nextOperation?.priority ?? Infinity)) {
      nextOperation = operation;
    }
  }
  return nextOperation;
}

function getQueuedOperation(record: OwnRecord, userData: UserData): QueuedOperation | undefined {
  const { id } = record.base;
  switch (record.kind) {
    case 'tag':
      return bindOperation(id, getNextTagOperation(record), {
        getRecord: ({ tags }) => tags[id],
        buildChanges: tag => ({ tags: { [id]: tag } }),
      });
    case 'list':
      return bindOperation(id, getNextListOperation(record, userData.tags), {
        getRecord: ({ lists }) => lists[id],
        buildChanges: list => ({ lists: { [id]: list } }),
      });
    case 'profile':
      return bindOperation(id, getNextProfileOperation(record), {
        getRecord: ({ profile }) => profile,
        buildChanges: profile => ({ profile }),
      });
  }
}

function bindOperation<RecordT extends OwnRecord>(
  recordId: string,
  operation: SyncOperation<RecordT> | undefined,
  accessor: RecordAccessor<RecordT>,
): QueuedOperation | undefined {
  return (
    operation && {
      recordId,
      priority: operation.priority,
      send: (context, signal) => sendOperation(context, operation, accessor, signal),
    }
  );
}

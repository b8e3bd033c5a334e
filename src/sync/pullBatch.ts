import { type ChangePage, pullChanges } from '../api/generated';
import { requireProfile } from '../store/profileSelectors';
import type { ListRecord, TagRecord } from '../store/records';
import type { CollectionChanges, UserData, UserDataChanges } from '../store/userData';
import { measureClockOffset } from './serverClock';
import { hasChanged, mergeServerList, mergeServerTag } from './serverRecords';
import type { SyncContext } from './syncContext';

const MAX_BATCH_DURATION_MS = 3_000;

/**
 * Reads pages of the server's changes for a limited time, then stores them with their cursor. A
 * commit for each page would make the map rebuild its cluster index many times in a first pull.
 */
export async function pullBatch({
  client,
  commit,
  getState,
}: SyncContext): Promise<{ hasMore: boolean }> {
  const startedAtMs = Date.now();
  const cursor = getState().userData.pullCursor ?? undefined;
  const { data: firstPage, headers } = await pullChanges({ client, query: { cursor } });
  const clockChanges = measureClockOffset(getState().userData, startedAtMs, String(headers.date));
  let batch = firstPage;
  try {
    while (batch.hasMore && Date.now() - startedAtMs < MAX_BATCH_DURATION_MS) {
      const { data: page } = await pullChanges({ client, query: { cursor: batch.nextCursor } });
      batch = concatenatePages(batch, page);
    }
  } finally {
    await commit(userData => ({ ...buildPageChanges(userData, batch), ...clockChanges }));
  }
  return { hasMore: batch.hasMore };
}

function concatenatePages(earlierPage: ChangePage, laterPage: ChangePage): ChangePage {
  return {
    ...laterPage,
    tags: [...earlierPage.tags, ...laterPage.tags],
    lists: [...earlierPage.lists, ...laterPage.lists],
    deletedTagIds: [...earlierPage.deletedTagIds, ...laterPage.deletedTagIds],
    deletedListIds: [...earlierPage.deletedListIds, ...laterPage.deletedListIds],
  };
}

function buildPageChanges(userData: UserData, page: ChangePage): UserDataChanges {
  const changes: UserDataChanges = {
    tags: buildCollectionChanges(userData.tags, page.tags, page.deletedTagIds, mergeServerTag),
    lists: buildCollectionChanges(userData.lists, page.lists, page.deletedListIds, mergeServerList),
  };
  const profile = requireProfile(userData);
  if (hasChanged(profile.base, page.user)) {
    changes.profile = { ...profile, base: page.user };
  }
  if (page.nextCursor !== userData.pullCursor) {
    changes.pullCursor = page.nextCursor;
  }
  return changes;
}

function buildCollectionChanges<RecordT extends TagRecord | ListRecord>(
  records: Record<string, RecordT>,
  serverCopies: RecordT['base'][],
  deletedIds: string[],
  mergeServerCopy: (record: RecordT | undefined, serverCopy: RecordT['base']) => RecordT,
): CollectionChanges<RecordT> {
  const changes: CollectionChanges<RecordT> = {};
  for (const serverCopy of serverCopies) {
    const record = records[serverCopy.id];
    if (hasChanged(record?.base, serverCopy)) {
      changes[serverCopy.id] = mergeServerCopy(record, serverCopy);
    }
  }
  for (const id of deletedIds.filter(deletedId => deletedId in records)) {
    changes[id] = null;
  }
  return changes;
}

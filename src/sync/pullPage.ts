import { type ChangePage, pullChanges } from '../api/generated';
import { requireProfile } from '../store/profileSelectors';
import type { ListRecord, TagRecord } from '../store/records';
import type { CollectionChanges, UserData, UserDataChanges } from '../store/userData';
import { measureClockOffset } from './serverClock';
import { hasChanged, mergeServerList, mergeServerTag } from './serverRecords';
import type { SyncContext } from './syncContext';

/** Stores the next page of the server's changes, together with its cursor. */
export async function pullPage({
  client,
  commit,
  getState,
}: SyncContext): Promise<{ hasMore: boolean }> {
  const cursor = getState().userData.pullCursor ?? undefined;
  const sentAtMs = Date.now();
  const { data: page, headers } = await pullChanges({ client, query: { cursor } });
  const clockChanges = measureClockOffset(getState().userData, sentAtMs, String(headers.date));
  await commit(userData => ({ ...buildPageChanges(userData, page), ...clockChanges }));
  return { hasMore: page.hasMore };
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

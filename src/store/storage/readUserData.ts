import { z } from 'zod';
import type { KeyValueStorage } from '../../services/storage';
import { listRecordSchema, profileRecordSchema, savedTagSchema, tagRecordSchema } from '../records';
import { editorDraftSchema, type UserData } from '../userData';
import { readValuesByPrefix } from './prefixQueries';
import { getBackupKeyPrefix, getUserKeyPrefix, parseValue } from './storageFormat';
import { writeUserData } from './writeUserData';

const bboxSchema = z.tuple([z.number(), z.number(), z.number(), z.number()]);

interface StoredUserData {
  userData: UserData;
  hasUnreadableValues: boolean;
}

/**
 * Reads everything that is stored for `userId`. A value that fails to parse is copied to a backup
 * key, and the pull cursor is reset so that the next pull restores the server's copy.
 */
export async function readUserData(
  storage: KeyValueStorage,
  userId: string,
): Promise<StoredUserData> {
  const userPrefix = getUserKeyPrefix(userId);
  const backupPrefix = getBackupKeyPrefix(userId);
  const texts = await readValuesByPrefix(storage, userPrefix);
  const keys = Object.keys(texts);
  const backupTexts = keys.filter(key => key.startsWith(backupPrefix)).map(key => texts[key]);
  const newBackups: Record<string, string> = {};

  function parseEntry<Value>(name: string, schema: z.ZodType<Value>): Value | null {
    const text = texts[userPrefix + name];
    const value = parseValue(text, schema);
    if (value === null && text && !backupTexts.includes(text)) {
      newBackups[`${backupPrefix}${name}/${Date.now()}`] = text;
    }
    return value;
  }

  function parseCollection<Value>(name: string, schema: z.ZodType<Value>): Record<string, Value> {
    const collectionPrefix = `${userPrefix}${name}/`;
    const collection: Record<string, Value> = {};
    for (const key of keys.filter(candidateKey => candidateKey.startsWith(collectionPrefix))) {
      const id = key.slice(collectionPrefix.length);
      const value = parseEntry(`${name}/${id}`, schema);
      if (value !== null) {
        collection[id] = value;
      }
    }
    return collection;
  }

  const userData: UserData = {
    tags: parseCollection('tags', tagRecordSchema),
    lists: parseCollection('lists', listRecordSchema),
    savedTags: parseCollection('savedTags', savedTagSchema),
    profile: parseEntry('profile', profileRecordSchema),
    pullCursor: parseEntry('pullCursor', z.string()),
    clockOffsetMs: parseEntry('clockOffsetMs', z.int()) ?? 0,
    editorDraft: parseEntry('editorDraft', editorDraftSchema),
    lastViewedBbox: parseEntry('lastViewedBbox', bboxSchema),
    recentQueries: parseEntry('recentQueries', z.array(z.string())) ?? [],
  };
  if (Object.keys(newBackups).length === 0) {
    return { userData, hasUnreadableValues: backupTexts.length > 0 };
  }
  await writeUserData(storage, userId, { pullCursor: null });
  await storage.writeValues(newBackups);
  return { userData: { ...userData, pullCursor: null }, hasUnreadableValues: true };
}

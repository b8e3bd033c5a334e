import type { KeyValueStorage } from '../../services/storage';
import { applyEdits } from '../records';
import type { UserDataChanges } from '../userData';
import { getUserKeyPrefix, serializeValue, THEME_NAME_KEY } from './storageFormat';

/** Stores each changed value under its own key. All new values are written atomically. */
export async function writeUserData(
  storage: KeyValueStorage,
  userId: string,
  changes: UserDataChanges,
): Promise<void> {
  const deletedKeys: string[] = [];
  const writtenTexts: Record<string, string> = {};
  for (const [name, value] of flattenChanges(changes)) {
    const key = getUserKeyPrefix(userId) + name;
    if (value === null) {
      deletedKeys.push(key);
    } else {
      writtenTexts[key] = serializeValue(value);
    }
  }
  if (changes.profile) {
    writtenTexts[THEME_NAME_KEY] = serializeValue(applyEdits(changes.profile).theme);
  }
  // Deletions come first: a stored pull cursor must never be ahead of the stored records.
  if (deletedKeys.length > 0) {
    await storage.deleteValues(deletedKeys);
  }
  if (Object.keys(writtenTexts).length > 0) {
    await storage.writeValues(writtenTexts);
  }
}

function flattenChanges(changes: UserDataChanges): [name: string, value: unknown][] {
  const { tags = {}, lists = {}, savedTags = {}, ...singleValues } = changes;
  const collectionEntries = Object.entries({ tags, lists, savedTags }).flatMap(
    ([name, collection]) =>
      Object.entries(collection).map(([id, value]): [string, unknown] => [`${name}/${id}`, value]),
  );
  return [...collectionEntries, ...Object.entries(singleValues)];
}

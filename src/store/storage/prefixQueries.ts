import type { KeyValueStorage } from '../../services/storage';

export async function listKeysByPrefix(
  storage: KeyValueStorage,
  prefix: string,
): Promise<string[]> {
  return (await storage.listKeys()).filter(key => key.startsWith(prefix));
}

export async function readValuesByPrefix(
  storage: KeyValueStorage,
  prefix: string,
): Promise<Record<string, string | null>> {
  return storage.readValues(await listKeysByPrefix(storage, prefix));
}

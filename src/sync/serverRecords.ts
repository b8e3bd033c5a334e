import type { Tag, TagList } from '../api/generated';
import { buildListRecord, buildTagRecord, type ListRecord, type TagRecord } from '../store/records';

/** Replaces the server's copy in `record`. The unsent changes stay, and still apply on top of it. */
export function mergeServerTag(record: TagRecord | undefined, tag: Tag): TagRecord {
  if (!record) {
    return buildTagRecord(tag);
  }
  const addedPhotos = record.addedPhotos.filter(
    ({ id }) => !tag.photos.some(photo => photo.id === id),
  );
  return { ...record, base: tag, isOnServer: true, addedPhotos };
}

export function mergeServerList(record: ListRecord | undefined, list: TagList): ListRecord {
  return record ? { ...record, base: list, isOnServer: true } : buildListRecord(list);
}

/** Skipping an unchanged value avoids a storage write and a render. */
export function hasChanged(storedValue: unknown, serverValue: unknown): boolean {
  return storedValue === undefined || JSON.stringify(storedValue) !== JSON.stringify(serverValue);
}

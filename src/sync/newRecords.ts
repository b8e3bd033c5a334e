import type { ListFields } from '../domain/list';
import type { TagFields } from '../domain/tag';
import { requireProfile, toUserSummary } from '../store/profileSelectors';
import { buildListRecord, buildTagRecord, type ListRecord, type TagRecord } from '../store/records';
import type { UserData } from '../store/userData';
import { estimateServerTimeMs } from './serverClock';

export function buildNewTagRecord(userData: UserData, id: string, fields: TagFields): TagRecord {
  const derivedFields = { city: null, country: null, photos: [], saveCount: 0 };
  const tag = { ...fields, ...derivedFields, ...buildMetadata(userData, id) };
  return { ...buildTagRecord(tag), isOnServer: false };
}

export function buildNewListRecord(userData: UserData, id: string, fields: ListFields): ListRecord {
  const derivedFields = { coverPhotoUrl: null, tagCount: 0, tagIds: [], unavailableTagCount: 0 };
  const list = { ...fields, ...derivedFields, ...buildMetadata(userData, id) };
  return { ...buildListRecord(list), isOnServer: false };
}

function buildMetadata(userData: UserData, id: string) {
  const owner = toUserSummary(requireProfile(userData).base);
  const createdAt = new Date(estimateServerTimeMs(userData)).toISOString();
  return { id, ownerId: owner.id, owner, createdAt, updatedAt: createdAt };
}

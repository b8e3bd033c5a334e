import { z } from 'zod';
import { zCurrentUser, zTag, zTagList } from '../api/generated/zod.gen';
import { displayPhotoSchema, photoSourceSchema } from '../domain/photo';
import { syncFailureReasonSchema } from '../domain/syncFailure';
import type { SyncState } from '../domain/tag';

const syncFailureSchema = z.object({
  reason: syncFailureReasonSchema,
  attemptCount: z.int(),
  /** Null once the automatic retries are exhausted. */
  retryAtMs: z.number().nullable(),
});

const localPhotoSchema = displayPhotoSchema.pick({ id: true, width: true, height: true });

/** The server applies each `saveId` once, so a delayed duplicate cannot undo a later change. */
const saveChangeSchema = z.object({ tagId: z.string(), saveId: z.string() });

function buildRecordShape<Shape extends z.ZodRawShape>(baseSchema: z.ZodObject<Shape>) {
  return {
    /** The server's last known copy or, until `isOnServer`, the values at creation. */
    base: baseSchema,
    isOnServer: z.boolean(),
    /** True while the deletion is unsent. */
    isDeleted: z.boolean(),
    /** The unsent edits, oldest first. A field appears in at most one of them. */
    edits: z.array(z.object({ editedAtMs: z.int(), values: baseSchema.partial() })),
    failure: syncFailureSchema.nullable(),
  };
}

export const tagRecordSchema = z.object({
  kind: z.literal('tag'),
  ...buildRecordShape(zTag),
  addedPhotos: z.array(localPhotoSchema),
  removedPhotoIds: z.array(z.string()),
});

export const listRecordSchema = z.object({
  kind: z.literal('list'),
  ...buildRecordShape(zTagList),
  addedSaves: z.array(saveChangeSchema),
  removedSaves: z.array(saveChangeSchema),
});

export const profileRecordSchema = z.object({
  kind: z.literal('profile'),
  ...buildRecordShape(zCurrentUser),
});

const savedTagDetailSchema = zTag.extend({
  photos: z.array(displayPhotoSchema),
  thumbnail: photoSourceSchema.nullable(),
  syncState: z.enum(['pending', 'synced', 'failed']),
});

/** Another user's tag. One that was saved from a map card lacks its details until the next sync. */
export const savedTagSchema = z.union([
  savedTagDetailSchema,
  savedTagDetailSchema.omit({
    owner: true,
    country: true,
    note: true,
    photos: true,
    createdAt: true,
    updatedAt: true,
  }),
]);

export type SyncFailure = z.infer<typeof syncFailureSchema>;
export type LocalPhoto = z.infer<typeof localPhotoSchema>;
export type SaveChange = z.infer<typeof saveChangeSchema>;
export type SavedTag = z.infer<typeof savedTagSchema>;
export type TagRecord = z.infer<typeof tagRecordSchema>;
export type ListRecord = z.infer<typeof listRecordSchema>;
export type ProfileRecord = z.infer<typeof profileRecordSchema>;

/** Something that the user owns, together with its unsent changes. */
export type OwnRecord = TagRecord | ListRecord | ProfileRecord;

const SYNCED_RECORD_STATE = { isOnServer: true, isDeleted: false, edits: [], failure: null };

export function buildTagRecord(base: TagRecord['base']): TagRecord {
  return { kind: 'tag', base, ...SYNCED_RECORD_STATE, addedPhotos: [], removedPhotoIds: [] };
}

export function buildListRecord(base: ListRecord['base']): ListRecord {
  return { kind: 'list', base, ...SYNCED_RECORD_STATE, addedSaves: [], removedSaves: [] };
}

export function buildProfileRecord(base: ProfileRecord['base']): ProfileRecord {
  return { kind: 'profile', base, ...SYNCED_RECORD_STATE };
}

/** Returns the values that the user sees: `record.base` with the unsent edits applied. */
export function applyEdits<RecordT extends OwnRecord>(record: RecordT): RecordT['base'] {
  let values = record.base;
  for (const edit of record.edits) {
    values = { ...values, ...edit.values };
  }
  return values;
}

export function hasUnsentChanges(record: OwnRecord): boolean {
  return (
    !record.isOnServer ||
    record.isDeleted ||
    record.edits.length > 0 ||
    (record.kind === 'tag' && record.addedPhotos.length + record.removedPhotoIds.length > 0) ||
    (record.kind === 'list' && record.addedSaves.length + record.removedSaves.length > 0)
  );
}

export function getSyncState(record: OwnRecord): SyncState {
  if (!hasUnsentChanges(record)) {
    return 'synced';
  }
  return record.failure ? 'failed' : 'pending';
}

/** Returns the list's tag ids with the unsent removals, saves and order applied. */
export function getListTagIds(record: ListRecord): string[] {
  const tagIds = new Set(record.base.tagIds);
  record.removedSaves.forEach(save => tagIds.delete(save.tagId));
  record.addedSaves.forEach(save => tagIds.add(save.tagId));
  const unsentOrder = record.edits.find(edit => edit.values.tagIds)?.values.tagIds ?? [];
  return [...new Set([...unsentOrder.filter(tagId => tagIds.has(tagId)), ...tagIds])];
}

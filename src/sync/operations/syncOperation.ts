import type { ApiError, ApiErrorKind } from '../../api/apiErrors';
import type { Visibility } from '../../api/generated';
import type { Client } from '../../api/generated/client';
import type { SyncFailureReason } from '../../domain/syncFailure';
import type { FileStorage } from '../../services/files';
import type { ListRecord, TagRecord } from '../../store/records';
import { capAtServerTime } from '../serverClock';

/** Operations with a lower value are sent first. */
export const PRIORITY = {
  /** Revokes other users' access to content: a deletion, a removal or a narrower visibility. */
  revocation: 0,
  tagFields: 1,
  listsAndProfile: 2,
  upload: 3,
} as const;

interface RequestOptions {
  client: Client;
  signal?: AbortSignal;
}

/**
 * Applies a response to the record's latest state, which can hold changes that the user made while
 * the request was in flight. Null removes the record from the device.
 */
export type RecordUpdate<RecordT> = (record: RecordT) => RecordT | null;

/** Sends one unsent change of a record. Repeating an operation has no further effect. */
export interface SyncOperation<RecordT> {
  priority: (typeof PRIORITY)[keyof typeof PRIORITY];
  send: (options: RequestOptions, fileStorage: FileStorage) => Promise<RecordUpdate<RecordT>>;
  /** The errors that complete the operation. Without it, a 410 removes the record. */
  updateByErrorKind?: Partial<Record<ApiErrorKind, RecordUpdate<RecordT>>>;
  getRefusalReason?: (error: ApiError) => SyncFailureReason;
}

/**
 * The server caps a future `updatedAt` on arrival, so a delayed request would win over later edits.
 * An edit that shares a record is therefore capped before it is sent.
 */
export async function prepareEditBody<Values extends { visibility?: Visibility }>(
  client: Client,
  { editedAtMs, values }: { editedAtMs: number; values: Values },
): Promise<Values & { updatedAt: string }> {
  const isSharing = values.visibility !== undefined && values.visibility !== 'private';
  const updatedAtMs = isSharing ? await capAtServerTime(client, editedAtMs) : editedAtMs;
  return { ...values, updatedAt: new Date(updatedAtMs).toISOString() };
}

/** A creation sends the latest values, so its `updatedAt` is the time of the last edit. */
export function getCreationMetadata({
  base,
  edits,
}: TagRecord | ListRecord): Record<'id' | 'createdAt' | 'updatedAt', string> {
  const updatedAt = new Date(edits.at(-1)?.editedAtMs ?? base.createdAt).toISOString();
  return { id: base.id, createdAt: base.createdAt, updatedAt };
}

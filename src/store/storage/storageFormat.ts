import type { ZodType } from 'zod';

/** Increment this, and migrate the older values, whenever a stored schema changes. */
const SCHEMA_VERSION = 1;

export const SESSION_USER_ID_KEY = 'device/sessionUserId';
export const THEME_NAME_KEY = 'device/themeName';

export function getUserKeyPrefix(userId: string): string {
  return `users/${userId}/`;
}

export function getBackupKeyPrefix(userId: string): string {
  return `${getUserKeyPrefix(userId)}unreadable/`;
}

export function getOfflineCopyKeyPrefix(userId: string): string {
  return `${getUserKeyPrefix(userId)}offlineCopies/`;
}

export function serializeValue(value: unknown): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, value });
}

/** Returns null when `text` is absent, is not JSON, has another version or fails `schema`. */
export function parseValue<Value>(
  text: string | null | undefined,
  schema: ZodType<Value>,
): Value | null {
  if (!text) {
    return null;
  }
  try {
    const { schemaVersion, value } = JSON.parse(text) as Record<string, unknown>;
    return schemaVersion === SCHEMA_VERSION ? schema.parse(value) : null;
  } catch {
    return null;
  }
}

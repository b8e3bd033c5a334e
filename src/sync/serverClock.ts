import { getHealth } from '../api/generated';
import type { Client } from '../api/generated/client';
import type { UserData, UserDataChanges } from '../store/userData';

/** The `Date` header has whole seconds, and its response takes time to arrive. */
const MAX_ROUND_TRIP_MS = 3_000;
const OFFSET_TOLERANCE_MS = 5_000;
/** The server updates its `Date` header once a second, and omits the fraction. */
const MAX_DATE_HEADER_AGE_MS = 2_000;

/** Edit times use the server's clock, so that a device with a wrong clock wins no conflict by it. */
export function estimateServerTimeMs({ clockOffsetMs }: UserData): number {
  return Date.now() + clockOffsetMs;
}

/** Returns a new `clockOffsetMs` if the response that has just arrived contradicts the stored one. */
export function measureClockOffset(
  userData: UserData,
  sentAtMs: number,
  dateHeader: string,
): UserDataChanges {
  const receivedAtMs = Date.now();
  const clockOffsetMs = Date.parse(dateHeader) - receivedAtMs;
  const isReliable = receivedAtMs - sentAtMs <= MAX_ROUND_TRIP_MS;
  const isDifferent = Math.abs(clockOffsetMs - userData.clockOffsetMs) > OFFSET_TOLERANCE_MS;
  return isReliable && isDifferent ? { clockOffsetMs } : {};
}

/** Requests the server's current time, and returns the earlier of that time and `timeMs`. */
export async function capAtServerTime(client: Client, timeMs: number): Promise<number> {
  const { headers } = await getHealth({ client });
  const serverTimeMs = Date.parse(String(headers.date)) + MAX_DATE_HEADER_AGE_MS;
  return serverTimeMs < timeMs ? serverTimeMs : timeMs;
}

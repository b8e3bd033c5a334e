import type { UserData, UserDataChanges } from '../store/userData';

/** The `Date` header has whole seconds, and its response takes time to arrive. */
const MAX_ROUND_TRIP_MS = 3_000;
const OFFSET_TOLERANCE_MS = 5_000;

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

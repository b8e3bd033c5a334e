import type { SyncFailureReason } from '../domain/syncFailure';
import type { SyncFailure } from '../store/records';
import type { ScheduledRetry } from '../store/syncStatusSlice';

const MAX_RETRY_DELAY_MS = 120_000;
const RETRY_DELAYS_MS = [5_000, 30_000, MAX_RETRY_DELAY_MS];

/** Schedules the next attempt of a refused record. The automatic retries are limited. */
export function buildSyncFailure(
  previousFailure: SyncFailure | null,
  reason: SyncFailureReason,
): SyncFailure {
  const previousAttemptCount = previousFailure?.attemptCount ?? 0;
  const delayMs = RETRY_DELAYS_MS[previousAttemptCount];
  const retryAtMs = delayMs === undefined ? null : Date.now() + delayMs;
  return { reason, attemptCount: previousAttemptCount + 1, retryAtMs };
}

/** Schedules the next attempt of an incomplete sync run. These retries never end. */
export function buildScheduledRetry(previousRetry: ScheduledRetry | null): ScheduledRetry {
  // An attempt ahead of the schedule, such as after a new edit, does not lengthen the delay.
  if (previousRetry && Date.now() < previousRetry.retryAtMs) {
    return previousRetry;
  }
  const previousAttemptCount = previousRetry?.attemptCount ?? 0;
  const delayMs = RETRY_DELAYS_MS[previousAttemptCount] ?? MAX_RETRY_DELAY_MS;
  return { attemptCount: previousAttemptCount + 1, retryAtMs: Date.now() + delayMs };
}

export function isRetryDue({ retryAtMs }: SyncFailure): boolean {
  return retryAtMs !== null && retryAtMs <= Date.now();
}

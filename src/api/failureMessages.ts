import { type ApiErrorKind, toApiError } from './apiErrors';

export const OFFLINE_MESSAGE = "You're offline";

const MESSAGE_BY_KIND: Partial<Record<ApiErrorKind, string>> = {
  throttled: 'Too many attempts. Try again later.',
  unreachable: OFFLINE_MESSAGE,
};

/** Returns the cause of `error` when the user can act on it, and `defaultMessage` otherwise. */
export function getFailureMessage(error: unknown, defaultMessage: string): string {
  return MESSAGE_BY_KIND[toApiError(error).kind] ?? defaultMessage;
}

import { useState } from 'react';
import { type ApiError, toApiError } from '../api/apiErrors';

interface RequestRunner {
  /** Never rejects: a failure becomes `error`. */
  runRequest: (request: () => Promise<void>) => Promise<void>;
  isPending: boolean;
  error: ApiError | null;
}

/**
 * Tracks a request that changes the account. These are not RTK Query mutations, because the end of
 * a session resets the query cache, which aborts its pending mutations.
 *
 * `handleError` returns true if it has shown the failure itself, and `error` then stays null.
 */
export function useRequestRunner(handleError?: (error: ApiError) => boolean): RequestRunner {
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<ApiError | null>(null);

  async function runRequest(request: () => Promise<void>) {
    setError(null);
    setIsPending(true);
    try {
      await request();
    } catch (requestError) {
      const apiError = toApiError(requestError);
      const isHandled = handleError?.(apiError) ?? false;
      setError(isHandled ? null : apiError);
    } finally {
      setIsPending(false);
    }
  }

  return { runRequest, isPending, error };
}

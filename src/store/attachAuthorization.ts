import { isAxiosError } from 'axios';
import { toApiError } from '../api/apiErrors';
import type { Client } from '../api/generated/client';
import { logBackgroundError } from './logBackgroundError';
import { selectToken } from './sessionSlice';
import { expireSession } from './sessionThunks';
import type { AppStore } from './storeTypes';

/** Makes `apiClient` send the session token, and end the session whose token gets a 401. */
export function attachAuthorization(apiClient: Client, store: AppStore): void {
  apiClient.setConfig({ auth: () => selectToken(store.getState()) ?? undefined });
  apiClient.instance.interceptors.response.use(undefined, async (error: unknown) => {
    const rejectedToken = getRejectedToken(error);
    if (rejectedToken !== null) {
      await store.dispatch(expireSession(rejectedToken)).catch(logBackgroundError);
    }
    throw error;
  });
}

function getRejectedToken(error: unknown): string | null {
  if (!isAxiosError(error) || toApiError(error).kind !== 'unauthorized') {
    return null;
  }
  const header = error.config?.headers.get('Authorization');
  return typeof header === 'string' ? header.replace('Bearer ', '') : null;
}

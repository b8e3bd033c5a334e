import { z } from 'zod';
import { toApiError } from '../api/apiErrors';
import type { OfflineReadableRequest } from '../api/baseApi';
import { selectIsOnline } from './deviceSlice';
import { logBackgroundError } from './logBackgroundError';
import { selectCurrentUserId } from './profileSelectors';
import { readValuesByPrefix } from './storage/prefixQueries';
import { getOfflineCopyKeyPrefix, parseValue, serializeValue } from './storage/storageFormat';
import type { AppThunk } from './storeTypes';

const MAX_OFFLINE_COPY_COUNT = 30;

const offlineCopySchema = z.object({
  path: z.string(),
  requestedAtMs: z.number(),
  body: z.unknown(),
});

/** The last response of a GET request for other users' content. */
type OfflineCopy = z.infer<typeof offlineCopySchema>;

/** Runs `request` and stores its response. Returns the stored one if the server is unreachable. */
export function fetchWithOfflineCopy({
  request,
  offlineKey,
  schema,
}: OfflineReadableRequest): AppThunk<Promise<unknown>> {
  return async (dispatch, getState, { apiClient, keyValueStorage }) => {
    const userId = selectCurrentUserId(getState());
    if (userId === null) {
      return (await request(apiClient)).data;
    }
    const key = getOfflineCopyKeyPrefix(userId) + offlineKey;
    try {
      const { config, data: body } = await request(apiClient);
      const path = String(config.url).slice(apiClient.getConfig().baseURL?.length);
      await dispatch(replaceOfflineCopy(userId, key, { path, requestedAtMs: Date.now(), body }));
      return body;
    } catch (error) {
      const { kind } = toApiError(error);
      if (kind === 'notFound') {
        await dispatch(replaceOfflineCopy(userId, key, null));
      }
      if (kind === 'unreachable') {
        const texts = await keyValueStorage.readValues([key]);
        const copy = parseValue(texts[key], offlineCopySchema.extend({ body: schema }));
        if (copy) {
          return copy.body;
        }
      }
      throw error;
    }
  };
}

/**
 * Repeats the request of each copy, so that content which is no longer readable leaves the device
 * even if the user never opens it again. Deletes the least recently requested copies.
 */
export function revalidateOfflineCopies(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { keyValueStorage }) => {
    const userId = selectCurrentUserId(getState());
    if (userId === null || !selectIsOnline(getState())) {
      return;
    }
    const texts = await readValuesByPrefix(keyValueStorage, getOfflineCopyKeyPrefix(userId));
    const entries = Object.entries(texts)
      .map(([key, text]) => ({ key, copy: parseValue(text, offlineCopySchema) }))
      .sort(
        (first, second) => (second.copy?.requestedAtMs ?? 0) - (first.copy?.requestedAtMs ?? 0),
      );
    for (const [index, { key, copy }] of entries.entries()) {
      const isRetained = copy !== null && index < MAX_OFFLINE_COPY_COUNT;
      await dispatch(
        isRetained
          ? revalidateOfflineCopy(userId, key, copy)
          : replaceOfflineCopy(userId, key, null),
      );
    }
  };
}

function revalidateOfflineCopy(
  userId: string,
  key: string,
  copy: OfflineCopy,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { apiClient }) => {
    if (selectCurrentUserId(getState()) !== userId) {
      return;
    }
    try {
      const { data: body } = await apiClient.get({
        security: [{ scheme: 'bearer', type: 'http' }],
        url: copy.path,
      });
      await dispatch(replaceOfflineCopy(userId, key, { ...copy, body }));
    } catch (error) {
      // Any other failure says nothing about access, so the copy stays until the next attempt.
      if (toApiError(error).kind === 'notFound') {
        await dispatch(replaceOfflineCopy(userId, key, null));
      }
    }
  };
}

/** Stores `copy`, or deletes the stored one if it is null. Does nothing after `userId` signed out. */
function replaceOfflineCopy(
  userId: string,
  key: string,
  copy: OfflineCopy | null,
): AppThunk<Promise<void>> {
  return (_dispatch, getState, { keyValueStorage, storageMutex }) =>
    storageMutex
      .runExclusive(async () => {
        if (selectCurrentUserId(getState()) !== userId) {
          return;
        }
        await (copy
          ? keyValueStorage.writeValues({ [key]: serializeValue(copy) })
          : keyValueStorage.deleteValues([key]));
      })
      .catch(logBackgroundError);
}

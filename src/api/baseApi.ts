import { type BaseQueryApi, createApi } from '@reduxjs/toolkit/query/react';
import type { AxiosResponse } from 'axios';
import type { ZodType } from 'zod';
import { type ApiError, toApiError } from './apiErrors';
import type { Client } from './generated/client';

export const API_TAG_TYPES = ['Tags', 'Lists', 'Friendships', 'Blocks'] as const;

const MAX_RESULT_AGE_SECONDS = 30;

type ApiRequest = (client: Client) => Promise<{ data: unknown }>;

/** A GET request whose last response is stored, and returned while the server is unreachable. */
export interface OfflineReadableRequest {
  request: (client: Client) => Promise<AxiosResponse<unknown>>;
  offlineKey: string;
  schema: ZodType;
}

/** The part of the store's thunk argument that the base query uses. */
export interface BaseQueryDependencies {
  apiClient: Client;
  fetchWithOfflineCopy(request: OfflineReadableRequest): Promise<unknown>;
}

async function runRequest(
  request: ApiRequest | OfflineReadableRequest,
  { extra }: BaseQueryApi,
): Promise<{ data: unknown } | { error: ApiError }> {
  const dependencies = extra as BaseQueryDependencies;
  try {
    const data =
      typeof request === 'function'
        ? (await request(dependencies.apiClient)).data
        : await dependencies.fetchWithOfflineCopy(request);
    return { data };
  } catch (error) {
    return { error: toApiError(error) };
  }
}

/** The cache of server reads. Each resource's module injects its endpoints. */
export const baseApi = createApi({
  baseQuery: runRequest,
  tagTypes: API_TAG_TYPES,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: MAX_RESULT_AGE_SECONDS,
  endpoints: () => ({}),
});

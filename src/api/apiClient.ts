import { type AxiosAdapter, AxiosError, type AxiosResponse } from 'axios';
import { type Client, createClient } from './generated/client';

const REQUEST_TIMEOUT_MS = 15_000;
export const TRANSFER_TIMEOUT_MS = 300_000;

interface ApiClientOptions {
  serverUrl: string;
  /** The HTTP transport. Defaults to the platform's. */
  adapter?: AxiosAdapter;
}

interface UploadOptions {
  body: never;
  bodySerializer: () => FormData;
  timeout: number;
}

export function createApiClient({ serverUrl, adapter }: ApiClientOptions): Client {
  const client = createClient({
    adapter,
    baseURL: serverUrl,
    throwOnError: true,
    timeout: REQUEST_TIMEOUT_MS,
  });
  client.instance.interceptors.response.use(rejectNonJsonResponse);
  return client;
}

/**
 * A captive portal answers any request with status 200 and an HTML page. A call without a response
 * schema, such as a deletion, would otherwise count as acknowledged.
 */
function rejectNonJsonResponse(response: AxiosResponse<unknown>): AxiosResponse<unknown> {
  const hasJsonBody = typeof response.data === 'object' && response.data !== null;
  if (response.status === 200 && !hasJsonBody) {
    throw new AxiosError('The response body is not JSON', AxiosError.ERR_BAD_RESPONSE);
  }
  return response;
}

export function buildAuthorizationHeaders(token: string): { Authorization: string } {
  return { Authorization: `Bearer ${token}` };
}

/**
 * Returns the options that make a generated multipart call send `form` unchanged. The generated
 * serializer requires a Blob, and would encode React Native's `{uri, name, type}` file as JSON.
 */
export function buildUploadOptions(form: FormData): UploadOptions {
  return { body: form as never, bodySerializer: () => form, timeout: TRANSFER_TIMEOUT_MS };
}

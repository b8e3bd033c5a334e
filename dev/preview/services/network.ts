import { AxiosError } from 'axios';
import type { Client } from '../../../src/api/generated/client';
import type { Connectivity } from '../../../src/services/network';
import { getDeviceState, watchDeviceFlag } from '../deviceState';

// The offline setting acts on the app's transports and not on the browser, so that the page can
// still reload, as a phone app can restart.
function isDeviceOnline(): boolean {
  return getDeviceState().isOnline && navigator.onLine;
}

export const connectivity: Connectivity = {
  addConnectivityListener(listener) {
    listener(isDeviceOnline());
    return watchDeviceFlag(isDeviceOnline, listener);
  },
};

export function failRequestsWhileOffline(apiClient: Client): void {
  apiClient.instance.interceptors.request.use(request => {
    if (!isDeviceOnline()) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
    }
    return request;
  });
}

export function createWebSocket(url: string): WebSocket {
  const socket = new WebSocket(url);
  const stopWatching = watchDeviceFlag(isDeviceOnline, () => socket.close());
  socket.addEventListener('close', stopWatching);
  if (!isDeviceOnline()) {
    socket.close();
  }
  return socket;
}

export async function downloadBlob(url: string, headers?: Record<string, string>): Promise<Blob> {
  if (!isDeviceOnline()) {
    throw new Error(`GET ${url} failed because the device is offline`);
  }
  const response = await fetch(url, { headers, cache: 'no-store' });
  if (!response.ok) {
    throw new Error(`GET ${url} returned status ${response.status}`);
  }
  return response.blob();
}

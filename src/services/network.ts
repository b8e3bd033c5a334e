import type { Unsubscribe } from './system';

export interface Connectivity {
  /** Calls `listener` with the current state, then on each change. */
  addConnectivityListener(listener: (isOnline: boolean) => void): Unsubscribe;
}

export type WebSocketFactory = (url: string) => WebSocket;

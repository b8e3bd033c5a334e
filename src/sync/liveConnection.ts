import { z } from 'zod';
import type { WebSocketFactory } from '../services/network';

const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 60_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

const messageSchema = z.object({
  topic: z.enum(['ready', 'ownContent', 'friendContent', 'friendships']),
});

export type LiveTopic = Exclude<z.infer<typeof messageSchema>['topic'], 'ready'>;

interface LiveConnectionOptions {
  createWebSocket: WebSocketFactory;
  serverUrl: string;
  token: string;
  /** Called whenever the server has accepted the token. Earlier messages were missed. */
  onReady: (isReconnection: boolean) => void;
  onTopic: (topic: LiveTopic) => void;
  onUnauthorized: () => void;
}

/** Keeps a WebSocket to `/live` open until the returned function is called. */
export function openLiveConnection(options: LiveConnectionOptions): () => void {
  let failureCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let socket = connect();

  function connect(): WebSocket {
    const newSocket = options.createWebSocket(`${options.serverUrl.replace(/^http/, 'ws')}/live`);
    // Proxies log URLs, so the token goes in the first message.
    newSocket.onopen = () => newSocket.send(JSON.stringify({ token: options.token }));
    newSocket.onmessage = event => handleMessage(String(event.data));
    newSocket.onclose = event => handleClose(event.code);
    return newSocket;
  }

  function handleMessage(text: string): void {
    const topic = messageSchema.safeParse(JSON.parse(text)).data?.topic;
    if (topic === 'ready') {
      options.onReady(failureCount > 0);
      failureCount = 0;
    } else if (topic) {
      options.onTopic(topic);
    }
  }

  function handleClose(code: number | undefined): void {
    const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
    failureCount += 1;
    // The jitter spreads the reconnections of all clients after a server restart.
    const jitterMs = Math.random() * MIN_RECONNECT_DELAY_MS;
    reconnectTimer = setTimeout(() => {
      socket = connect();
    }, delayMs + jitterMs);
    if (code === UNAUTHORIZED_CLOSE_CODE) {
      options.onUnauthorized();
    }
  }

  return () => {
    clearTimeout(reconnectTimer);
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}

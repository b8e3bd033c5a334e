import { useSyncExternalStore } from 'react';
import { formatRelativeTime } from '../domain/formatting';

const UPDATE_INTERVAL_MS = 60_000;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, UPDATE_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns `formatRelativeTime(timestamp)`, and renders again whenever that text changes. */
export function useRelativeTime(timestamp: string): string {
  return useSyncExternalStore(subscribeToClock, () => formatRelativeTime(timestamp));
}

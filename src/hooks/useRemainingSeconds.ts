import { useEffect, useState } from 'react';

/** Returns the seconds until `deadlineMs`, updated every second. Negative after the deadline. */
export function useRemainingSeconds(deadlineMs: number | null): number | null {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    if (deadlineMs === null) {
      return undefined;
    }
    setNowMs(Date.now());
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [deadlineMs]);
  return deadlineMs === null ? null : Math.ceil((deadlineMs - nowMs) / 1000);
}

import { useSyncExternalStore } from 'react';

const MINUTE_MS = 60_000;
const POLL_INTERVAL_MS = 5000;

function subscribeToClock(listener: () => void): () => void {
  const intervalId = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

const getCurrentMinute = () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;

/** Returns the start of the current minute in epoch milliseconds, and re-renders when it changes. */
export function useCurrentMinute(): number {
  return useSyncExternalStore(subscribeToClock, getCurrentMinute);
}

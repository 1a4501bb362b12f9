import { useRef } from 'react';

const OUT_OF_VIEW_TIMEOUT_MS = 2000;

/**
 * The camera reports a code many times a second. The returned handler passes it to `onScan` once,
 * and again only after it has been out of view. A new code waits while `isPaused`.
 */
export function useDistinctScans(onScan: (text: string) => void, isPaused: boolean) {
  const lastSeenTimesRef = useRef(new Map<string, number>());

  return (text: string): void => {
    const lastSeenTimes = lastSeenTimesRef.current;
    const isStillInView = Date.now() - (lastSeenTimes.get(text) ?? 0) < OUT_OF_VIEW_TIMEOUT_MS;
    if (isPaused && !isStillInView) return;
    lastSeenTimes.set(text, Date.now());
    if (!isStillInView) onScan(text);
  };
}

import { useEffect, useState } from 'react';

const MAP_LOAD_TIMEOUT_MS = 10_000;

/** The map provider reports no tile failures, so a missing load event counts as one. */
export function useMapLoadStatus(): { hasTimedOut: boolean; markLoaded: () => void } {
  const [status, setStatus] = useState<'loading' | 'loaded' | 'timedOut'>('loading');

  useEffect(() => {
    if (status !== 'loading') return;
    const timeoutId = setTimeout(() => setStatus('timedOut'), MAP_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [status]);

  return { hasTimedOut: status === 'timedOut', markLoaded: () => setStatus('loaded') };
}

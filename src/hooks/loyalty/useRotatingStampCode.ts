import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';

import { getErrorStatus } from '@/lib/api/errors';
import { createStampCode, type StampCode } from '@/lib/api/generated';
import { useIsSignedIn } from '@/stores/session';

const ROTATION_MARGIN_MS = 15_000;
const RETRY_INTERVAL_MS = 3000;
const EXPIRY_POLL_INTERVAL_MS = 250;
// Polling notices an expiry up to one interval late, so the code is withdrawn that much earlier.
const EXPIRY_MARGIN_MS = EXPIRY_POLL_INTERVAL_MS;

export interface TimedStampCode extends StampCode {
  /** On the device's clock, which may differ from the server's. */
  expiresAt: number;
}

async function fetchStampCode(venueId: string, signal: AbortSignal): Promise<TimedStampCode> {
  const requestedAt = Date.now();
  const { data } = await createStampCode({ path: { venueId }, signal });
  return { ...data, expiresAt: requestedAt + data.expiresInSeconds * 1000 };
}

/** True when the server will give no stamp for this venue, so an earlier code is useless too. */
function isStampingRefused(error: unknown): boolean {
  return [401, 404, 409].includes(getErrorStatus(error) ?? 0);
}

function subscribeToClock(listener: () => void): () => void {
  const intervalId = setInterval(listener, EXPIRY_POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** A query whose `data` is the venue's live code, and undefined whenever there is none. */
export function useRotatingStampCode(venueId: string) {
  const isSignedIn = useIsSignedIn();
  const query = useQuery({
    queryKey: ['stampCode', venueId],
    queryFn: ({ signal }) => fetchStampCode(venueId, signal),
    enabled: useIsFocused() && isSignedIn,
    gcTime: 0,
    refetchInterval: ({ state: { data, dataUpdatedAt, error } }) => {
      if (isStampingRefused(error)) return false;
      if (error || !data) return RETRY_INTERVAL_MS;
      return Math.max(data.expiresAt - ROTATION_MARGIN_MS - dataUpdatedAt, RETRY_INTERVAL_MS);
    },
  });

  const expiresAt = query.data?.expiresAt ?? 0;
  const checkIsLive = useCallback(() => Date.now() < expiresAt - EXPIRY_MARGIN_MS, [expiresAt]);
  const isLive = useSyncExternalStore(subscribeToClock, checkIsLive);

  return {
    data: isLive && !isStampingRefused(query.error) ? query.data : undefined,
    venueName: query.data?.venueName,
    error: query.error,
    isFetching: query.isFetching,
    refetch: query.refetch,
  };
}

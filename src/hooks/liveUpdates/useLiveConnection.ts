import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsInForeground } from '@/hooks/shared/useIsInForeground';
import { useIsOnline } from '@/hooks/shared/useIsOnline';
import { dispatchLiveEvent } from '@/lib/liveUpdates/events';
import { openEventSocket } from '@/lib/liveUpdates/eventSocket';
import { useServices } from '@/services/ServicesContext';
import { useSessionStore } from '@/stores/session';

import { useLiveEvent } from './useLiveEvent';

/** Holds the app's one socket while the user is signed in, online and in the foreground. */
export function useLiveConnection(): void {
  const { apiBaseUrl } = useServices();
  const queryClient = useQueryClient();
  const accessToken = useSessionStore((state) => state.accessToken);
  const expireSession = useSessionStore((state) => state.expireSession);
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();

  useEffect(() => {
    if (!accessToken || !isOnline || !isInForeground) return;
    return openEventSocket({
      apiBaseUrl,
      accessToken,
      onEvent: dispatchLiveEvent,
      onUnauthenticated: expireSession,
    });
  }, [apiBaseUrl, accessToken, isOnline, isInForeground, expireSession]);

  // Events sent before `ready` are lost. No event concerns the public venue queries.
  useLiveEvent('ready', () => {
    void queryClient.invalidateQueries({
      predicate: ({ meta }) => meta?.cacheGroup === undefined || meta.cacheGroup === 'user',
    });
  });
}

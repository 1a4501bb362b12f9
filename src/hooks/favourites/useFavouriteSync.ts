import {
  onlineManager,
  type QueryClient,
  useIsRestoring,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import type { FavouriteChange } from '@/lib/favouriteChanges';
import { selectChanges, usePendingFavouritesStore } from '@/stores/pendingFavourites';
import { useSessionStore } from '@/stores/session';

import { favouritesQuery } from './favouritesQuery';
import { sendFavouriteChange } from './sendFavouriteChange';

const RETRY_DELAY_MS = 5000;

/** Sends the queue one change at a time, until the returned function is called. */
function startSync(queryClient: QueryClient): () => void {
  const { setHasSendFailed } = usePendingFavouritesStore.getState();
  let isStopped = false;
  let isSending = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function getNextChange(): FavouriteChange | undefined {
    const canSend =
      !isStopped && onlineManager.isOnline() && useSessionStore.getState().status === 'signedIn';
    return canSend ? selectChanges(usePendingFavouritesStore.getState())[0] : undefined;
  }

  async function sendQueue(): Promise<void> {
    if (isSending) return;
    isSending = true;
    clearTimeout(retryTimer);
    try {
      for (let change = getNextChange(); change; change = getNextChange()) {
        await sendFavouriteChange(queryClient, change);
        setHasSendFailed(false);
      }
    } catch {
      setHasSendFailed(true);
      if (!isStopped) retryTimer = setTimeout(sendQueue, RETRY_DELAY_MS);
    } finally {
      isSending = false;
    }
  }

  const unsubscribeFromQueue = usePendingFavouritesStore.subscribe(sendQueue);
  const unsubscribeFromConnectivity = onlineManager.subscribe(sendQueue);
  void sendQueue();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribeFromQueue();
    unsubscribeFromConnectivity();
  };
}

/** Loads the signed-in user's favourites and sends their queued changes. Mount it once. */
export function useFavouriteSync(): void {
  const queryClient = useQueryClient();
  const isRestoringCache = useIsRestoring();
  const accessToken = useSessionStore((state) => state.accessToken);

  useEffect(() => {
    if (!accessToken || isRestoringCache) return;
    void queryClient.prefetchQuery(favouritesQuery);
    return startSync(queryClient);
  }, [accessToken, isRestoringCache, queryClient]);
}

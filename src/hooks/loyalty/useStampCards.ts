import { queryOptions, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';

import { useLiveEvent } from '@/hooks/liveUpdates/useLiveEvent';
import { listStampCards, type StampCardDetail } from '@/lib/api/generated';
import { useIsSignedIn } from '@/stores/session';

/** Loads every page, so that each reward can be shown offline. */
async function fetchAllCards(signal: AbortSignal): Promise<StampCardDetail[]> {
  const cards: StampCardDetail[] = [];
  let cursor: string | undefined;
  do {
    const { data } = await listStampCards({ query: { cursor }, signal });
    cards.push(...data.items);
    cursor = data.nextCursor ?? undefined;
  } while (cursor);
  return cards;
}

const stampCardsOptions = queryOptions({
  queryKey: ['stampCards'],
  queryFn: ({ signal }) => fetchAllCards(signal),
  staleTime: 10_000,
  meta: { cacheGroup: 'user' },
});

export function refetchStampCards(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: stampCardsOptions.queryKey });
}

export function storeStampCard(queryClient: QueryClient, card: StampCardDetail): void {
  queryClient.setQueryData(stampCardsOptions.queryKey, (cards = []) => [
    card,
    ...cards.filter(({ id }) => id !== card.id),
  ]);
  refetchStampCards(queryClient);
}

export function useStampCards() {
  const queryClient = useQueryClient();
  useLiveEvent('stamp_card_updated', () => refetchStampCards(queryClient));
  return useQuery({ ...stampCardsOptions, enabled: useIsSignedIn() });
}

/** Returns the cards loaded so far. An expired session keeps its cache, which this hides. */
export function useLoadedStampCards(): StampCardDetail[] {
  const { data: cards = [] } = useStampCards();
  return useIsSignedIn() ? cards : [];
}

import { useEffect, useEffectEvent } from 'react';

import { subscribeToLiveEvents, type LiveEvent } from '@/lib/liveUpdates/events';

/** Calls `handler` for each server event of `type`. `Data` is the payload that the server sends. */
export function useLiveEvent<Data = Record<string, unknown>>(
  type: string,
  handler: (event: LiveEvent<Data>) => void,
): void {
  const handleEvent = useEffectEvent((event: LiveEvent) => {
    if (event.type === type) handler(event as LiveEvent<Data>);
  });

  useEffect(() => subscribeToLiveEvents((event) => handleEvent(event)), []);
}

import { useEffect, useEffectEvent } from 'react';

import { subscribeToLiveEvents, type LiveEvent } from '@/lib/liveUpdates/events';

/** Calls `handler` for each server event of `type`. */
export function useLiveEvent(type: string, handler: (event: LiveEvent) => void): void {
  const handleEvent = useEffectEvent((event: LiveEvent) => {
    if (event.type === type) handler(event);
  });

  useEffect(() => subscribeToLiveEvents((event) => handleEvent(event)), []);
}

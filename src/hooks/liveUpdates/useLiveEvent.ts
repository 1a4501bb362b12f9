import { useEffect, useEffectEvent } from 'react';

import {
  subscribeToLiveEvents,
  type LiveEvent,
  type LiveEventType,
} from '@/lib/liveUpdates/events';

/** Calls `handler` for each server event of `type`. */
export function useLiveEvent(type: LiveEventType, handler: (event: LiveEvent) => void): void {
  const handleEvent = useEffectEvent((event: LiveEvent) => {
    if (event.type === type) handler(event);
  });

  useEffect(() => subscribeToLiveEvents((event) => handleEvent(event)), []);
}

/** Calls `handler` for each server event of `type` that concerns `venueId`. */
export function useVenueEvent(type: LiveEventType, venueId: string, handler: () => void): void {
  useLiveEvent(type, (event) => {
    if (event.venueId === venueId) handler();
  });
}

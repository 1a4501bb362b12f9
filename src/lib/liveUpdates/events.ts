export type LiveEventType =
  | 'ready'
  | 'heartbeat'
  | 'stamp_added'
  | 'stamp_card_updated'
  | 'reward_redeemed'
  | 'team_changed'
  | 'verification_changed'
  | 'venue_visibility_changed'
  | 'meta_connection_changed';

export interface LiveEvent {
  type: LiveEventType;
  venueId: string | null;
  data: Record<string, unknown>;
}

type LiveEventListener = (event: LiveEvent) => void;

const listeners = new Set<LiveEventListener>();

/** Returns the function that unsubscribes. */
export function subscribeToLiveEvents(listener: LiveEventListener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function dispatchLiveEvent(event: LiveEvent): void {
  listeners.forEach((listener) => listener(event));
}

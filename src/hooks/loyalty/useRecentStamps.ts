import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useLiveEvent } from '@/hooks/liveUpdates/useLiveEvent';
import { useServices } from '@/services/ServicesContext';

const MAX_RECENT_STAMP_COUNT = 3;

interface StampAddedData {
  dinerName: string | null;
  stamps: number;
  stampsRequired: number;
}

export interface RecentStamp extends StampAddedData {
  id: string;
  receivedAt: number;
}

/** Returns the venue's latest stamps since the screen opened, newest first. */
export function useRecentStamps(venueId: string): RecentStamp[] {
  const { haptics } = useServices();
  const [stamps, setStamps] = useState<RecentStamp[]>([]);

  useLiveEvent<StampAddedData>('stamp_added', (event) => {
    if (event.venueId !== venueId) return;
    const stamp = { ...event.data, id: randomUUID(), receivedAt: Date.now() };
    haptics.playHaptic('impact');
    setStamps((earlierStamps) => [stamp, ...earlierStamps].slice(0, MAX_RECENT_STAMP_COUNT));
  });

  return stamps;
}

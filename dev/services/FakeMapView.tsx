import { useEffect } from 'react';

import { PinListView } from '@/components/app/PinListView';
import type { MapViewProps } from '@/services/types';

/** Renders the pins as a plain list, and reports that its tiles have loaded. */
export function FakeMapView({ onLoad, ...props }: MapViewProps) {
  useEffect(() => void onLoad?.(), [onLoad]);
  return <PinListView {...props} />;
}

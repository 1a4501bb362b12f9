import type { ListLocationsData, ListLocationsResponse, Location } from '@/lib/api/generated';

import type { HandlerContext } from '../router';
import { SW1A_1AA } from '../state';

const LOCATIONS: Location[] = [
  { kind: 'postcode', label: 'SW1A 1AA', county: null, ...SW1A_1AA },
  { kind: 'postcode', label: 'M1 1AE', county: null, lat: 53.48083, lng: -2.23115 },
  { kind: 'town', label: 'Newport', county: 'Newport', lat: 51.58774, lng: -2.99835 },
  { kind: 'town', label: 'Newport', county: 'Isle of Wight', lat: 50.70146, lng: -1.29124 },
];

const normalizeText = (text: string) => text.replace(/\s/g, '').toUpperCase();

export function registerGeocodingHandlers({ router }: HandlerContext) {
  router.addRoute<ListLocationsData, ListLocationsResponse>('GET', '/v1/locations', ({ query }) => {
    const prefix = normalizeText(query.get('query') ?? '');
    return {
      items: LOCATIONS.filter(({ label }) => normalizeText(label).startsWith(prefix)),
      nextCursor: null,
    };
  });
}

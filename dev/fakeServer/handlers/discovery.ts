import type {
  GetVenueData,
  GetVenueResponse,
  ListVenuesData,
  ListVenuesResponse,
  NearbyVenue,
  VenueDetail,
} from '@/lib/api/generated';
import type { Coordinates } from '@/services/types';

import { Refusal } from '../refusal';
import type { HandlerContext } from '../router';
import { toVenueSummary, type FakeVenue } from '../state';

const EARTH_RADIUS_KM = 6371.0088;

const toRadians = (degrees: number) => (degrees * Math.PI) / 180;

function computeDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

/** Returns the position `distanceKm` due north of `origin`. */
export function offsetNorth(origin: Coordinates, distanceKm: number): Coordinates {
  return { lat: origin.lat + distanceKm / (EARTH_RADIUS_KM * toRadians(1)), lng: origin.lng };
}

function toNearbyVenues(venue: FakeVenue, origin: Coordinates): NearbyVenue[] {
  const { lat, lng, isAvailable } = venue;
  if (!isAvailable || lat === null || lng === null) return [];
  return [
    { ...toVenueSummary(venue), lat, lng, distanceKm: computeDistanceKm(origin, { lat, lng }) },
  ];
}

function toVenueDetail(venue: FakeVenue): VenueDetail {
  return {
    ...toVenueSummary(venue),
    status: venue.isAvailable ? 'published' : 'draft',
    description: '',
    addressLine: '1 The Mall',
    postcode: 'SW1A 1AA',
    phone: null,
    website: null,
    hours: [],
    photos: venue.coverPhoto ? [venue.coverPhoto] : [],
    features: [],
    featureNote: null,
    verificationState: venue.verifiedUntil ? 'verified' : 'none',
    categoryScores: null,
    menus: [],
    stampCardTemplate: null,
    socialLinks: [],
    shareUrl: `https://fernfork.example/venues/${venue.id}`,
  };
}

/** The search applies the radius, paging, `verifiedOnly` and `query`. The server tests the other filters. */
export function registerDiscoveryHandlers({ router, state }: HandlerContext) {
  const detailsByVenueId = new Map<string, Partial<VenueDetail>>();

  router.addRoute<ListVenuesData, ListVenuesResponse>('GET', '/v1/venues', ({ query }) => {
    const origin = { lat: Number(query.get('lat')), lng: Number(query.get('lng')) };
    const nameQuery = query.get('query')?.toLowerCase() ?? '';
    const venues = [...state.venues.values()]
      .flatMap((venue) => toNearbyVenues(venue, origin))
      .filter(({ distanceKm }) => distanceKm <= Number(query.get('radiusKm') ?? 10))
      .filter(({ name }) => name.toLowerCase().includes(nameQuery))
      .filter(({ rating }) => query.get('verifiedOnly') !== 'true' || rating !== null)
      .sort((first, second) => first.distanceKm - second.distanceKm);

    const startIndex = Number(query.get('cursor') ?? 0);
    const endIndex = startIndex + Number(query.get('limit') ?? 20);
    return {
      items: venues.slice(startIndex, endIndex),
      nextCursor: endIndex < venues.length ? String(endIndex) : null,
    };
  });

  router.addRoute<GetVenueData, GetVenueResponse>(
    'GET',
    '/v1/venues/{venueId}',
    ({ path, requireUser }) => {
      const venue = state.getVenue(path.venueId);
      const isOwner = () => {
        try {
          return requireUser().id === venue.ownerId;
        } catch {
          return false;
        }
      };
      if (!venue.isAvailable && !isOwner()) {
        throw new Refusal(404, {
          code: 'venue_not_found',
          message: 'We couldn’t find that venue.',
        });
      }
      return { ...toVenueDetail(venue), ...detailsByVenueId.get(venue.id) };
    },
  );

  return {
    /** Sets the fields of a venue's detail that its summary lacks. */
    setVenueDetail(venueId: string, detail: Partial<VenueDetail>): void {
      detailsByVenueId.set(venueId, detail);
    },
  };
}

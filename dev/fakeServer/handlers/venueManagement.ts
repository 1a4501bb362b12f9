import type {
  CreateVenueData,
  CreateVenueResponse,
  EditVenueData,
  EditVenueResponse,
  GetManagedVenueData,
  GetManagedVenueResponse,
  ListBlockingVenuesData,
  ListBlockingVenuesResponse,
  ListMyVenuesData,
  ListMyVenuesResponse,
  ManagedVenue,
  PublishVenueData,
  PublishVenueResponse,
  VenueCreateRequest,
} from '@/lib/api/generated';

import { Refusal } from '../refusal';
import type { HandlerContext } from '../router';
import { toVenueSummary, type FakeVenue } from '../state';
import { buildPhotoUrls } from './photos';

function buildManagedVenue({ id, name, type, isAvailable }: FakeVenue): ManagedVenue {
  return {
    id,
    name,
    type,
    isAvailable,
    version: 1,
    status: isAvailable ? 'published' : 'draft',
    isPublishable: isAvailable,
    isHiddenByReviewer: false,
    reviewerHiddenReason: null,
    verificationState: 'none',
    description: '',
    addressLine: null,
    postcode: null,
    phone: null,
    website: null,
    hours: [],
    features: [],
    featureNote: null,
    photos: [],
    checklist: {
      photos: false,
      address: false,
      menu: false,
      hours: false,
      description: false,
      features: false,
      contact: false,
    },
  };
}

export function registerVenueManagementHandlers({ router, state }: HandlerContext) {
  const savedVenues = new Map<string, ManagedVenue>();

  function getManagedVenue(venueId: string): ManagedVenue {
    return savedVenues.get(venueId) ?? buildManagedVenue(state.getVenue(venueId));
  }

  function updateVenue(
    venueId: string,
    { photoIds, requestId: _requestId, ...fields }: Partial<VenueCreateRequest>,
  ): ManagedVenue {
    const previousVenue = getManagedVenue(venueId);
    const venue = {
      ...previousVenue,
      ...fields,
      photos: photoIds?.map((id) => buildPhotoUrls(id)) ?? previousVenue.photos,
      version: previousVenue.version + 1,
    };
    savedVenues.set(venueId, venue);
    Object.assign(state.getVenue(venueId), { name: venue.name, type: venue.type });
    return venue;
  }

  function listOwnedVenues(userId: string): FakeVenue[] {
    return [...state.venues.values()].filter((venue) => venue.ownerId === userId);
  }

  router.addRoute<ListMyVenuesData, ListMyVenuesResponse>(
    'GET',
    '/v1/me/venues',
    ({ requireUser }) => ({
      items: listOwnedVenues(requireUser().id).map((venue) => {
        const { status, postcode, verificationState, isHiddenByReviewer } = getManagedVenue(
          venue.id,
        );
        return {
          ...toVenueSummary(venue),
          role: 'owner',
          status,
          postcode,
          verificationState,
          isHiddenByReviewer,
        };
      }),
      nextCursor: null,
    }),
  );

  router.addRoute<ListBlockingVenuesData, ListBlockingVenuesResponse>(
    'GET',
    '/v1/me/blocking-venues',
    ({ requireUser }) => ({
      items: listOwnedVenues(requireUser().id).map(toVenueSummary),
      nextCursor: null,
    }),
  );

  router.addRoute<CreateVenueData, CreateVenueResponse>(
    'POST',
    '/v1/venues',
    ({ body, requireUser }) =>
      updateVenue(state.createVenue({ ownerId: requireUser().id, isAvailable: false }).id, body),
  );

  router.addRoute<GetManagedVenueData, GetManagedVenueResponse>(
    'GET',
    '/v1/venues/{venueId}/management',
    ({ path }) => getManagedVenue(path.venueId),
  );

  router.addRoute<EditVenueData, EditVenueResponse>(
    'PATCH',
    '/v1/venues/{venueId}',
    ({ path, body: { version, ...changes } }) => {
      if (version !== getManagedVenue(path.venueId).version) {
        throw new Refusal(409, {
          code: 'venue_edit_conflict',
          message: 'This venue has been changed since you opened it.',
        });
      }
      return updateVenue(path.venueId, changes);
    },
  );

  router.addRoute<PublishVenueData, PublishVenueResponse>(
    'POST',
    '/v1/venues/{venueId}/publish',
    ({ path }) => {
      const venue: ManagedVenue = {
        ...getManagedVenue(path.venueId),
        status: 'published',
        isAvailable: true,
      };
      savedVenues.set(venue.id, venue);
      state.getVenue(venue.id).isAvailable = true;
      return venue;
    },
  );

  return { getManagedVenue, updateVenue };
}

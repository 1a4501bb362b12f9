import { randomUUID } from 'node:crypto';

import type { VenueSummary } from '@/lib/api/generated';

import { Refusal } from './refusal';

export interface FakeUser {
  id: string;
  email: string;
  accessToken: string;
  /** Null until profile setup is complete. */
  displayName: string | null;
  homePostcode: string | null;
  isReviewer: boolean;
}

export interface FakeVenue extends VenueSummary {
  ownerId: string | null;
}

export const SW1A_1AA = { lat: 51.501009, lng: -0.141588 };

/** The rows and the clock that several features share. Each handler module holds its own rows. */
export class FakeState {
  readonly users = new Map<string, FakeUser>();
  readonly venues = new Map<string, FakeVenue>();
  clockOffsetSeconds = 0;

  getNow(): Date {
    return new Date(Date.now() + this.clockOffsetSeconds * 1000);
  }

  createUser(values: Partial<FakeUser> = {}): FakeUser {
    const id = randomUUID();
    const user = {
      id,
      email: `${id}@example.org`,
      accessToken: randomUUID(),
      displayName: 'Sam',
      homePostcode: null,
      isReviewer: false,
      ...values,
    };
    this.users.set(user.id, user);
    return user;
  }

  /** Creates a published, unverified venue at SW1A 1AA. */
  createVenue(values: Partial<FakeVenue> = {}): FakeVenue {
    const venue: FakeVenue = {
      id: randomUUID(),
      name: 'The Fern',
      type: 'cafe',
      ...SW1A_1AA,
      rating: null,
      verifiedUntil: null,
      openingStatus: { state: 'not_listed', changesAt: null, changeTime: null, changeDay: null },
      coverPhoto: null,
      isAvailable: true,
      ownerId: null,
      ...values,
    };
    this.venues.set(venue.id, venue);
    return venue;
  }

  getVenue(venueId: string): FakeVenue {
    const venue = this.venues.get(venueId);
    if (!venue) {
      throw new Refusal(404, { code: 'venue_not_found', message: 'We couldn’t find that venue.' });
    }
    return venue;
  }
}

export function toVenueSummary({ ownerId: _ownerId, ...summary }: FakeVenue): VenueSummary {
  return summary;
}

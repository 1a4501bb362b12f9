import {
  createStamp,
  createStampCode,
  updateStampCardTemplate,
  type StampCardTemplateUpdate,
} from '@/lib/api/generated';

import type { TestServer, TestUser, TestVenue } from './testServer';

export const HOUR_SECONDS = 3600;

export async function setTemplate(venue: TestVenue, values: Partial<StampCardTemplateUpdate> = {}) {
  const body = { stampsRequired: 5, rewardText: 'Free coffee', active: true, ...values };
  await updateStampCardTemplate({ client: venue.owner.client, path: { venueId: venue.id }, body });
}

/** Creates a published venue whose stamp card is 5 stamps for "Free coffee". */
export async function createStampingVenue(server: TestServer): Promise<TestVenue> {
  const venue = await server.createVenue();
  await setTemplate(venue);
  return venue;
}

export async function issueStampCode(venue: TestVenue) {
  return (await createStampCode({ client: venue.owner.client, path: { venueId: venue.id } })).data;
}

export async function sendStamp(
  { client }: TestUser,
  nonce: string,
  requestId: string = crypto.randomUUID(),
) {
  return (await createStamp({ client, body: { nonce, requestId } })).data;
}

/** Collects one stamp on each of the last `stampCount` days, and returns the card. */
export async function collectStamps(
  server: TestServer,
  diner: TestUser,
  venue: TestVenue,
  stampCount: number,
) {
  const cards = [];
  for (let dayCount = stampCount; dayCount > 0; dayCount -= 1) {
    await server.setClockOffset(-dayCount * 24 * HOUR_SECONDS);
    cards.push(await sendStamp(diner, (await issueStampCode(venue)).nonce));
  }
  await server.setClockOffset(0);
  return cards.at(-1)!;
}

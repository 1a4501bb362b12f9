import { getVenue, listLocations, listVenues } from '@/lib/api/generated';
import { offsetNorth } from '@dev/fakeServer/handlers/discovery';

import { expect, SW1A_1AA, test } from '../support';

test('a venue is listed with its distance, and only within the radius', async ({ server }) => {
  const { client } = server;
  const venue = await server.createVenue();
  const query = { ...offsetNorth(SW1A_1AA, 12), query: venue.name };

  const { data: defaultPage } = await listVenues({ client, query });
  const { data: widePage } = await listVenues({ client, query: { ...query, radiusKm: 25 } });

  expect(defaultPage.items).toEqual([]);
  expect(widePage.items).toMatchObject([{ id: venue.id, distanceKm: expect.closeTo(12, 1) }]);
});

test('an unknown venue is refused with 404', async ({ server }) => {
  await expect(
    getVenue({ client: server.client, path: { venueId: crypto.randomUUID() } }),
  ).rejects.toMatchObject({
    response: { status: 404, data: { code: 'venue_not_found' } },
  });
});

test('a postcode matches in any case, and an unknown one gives an empty list', async ({
  server: { client },
}) => {
  const { data: knownPage } = await listLocations({ client, query: { query: 'sw1a1aa' } });
  const { data: unknownPage } = await listLocations({ client, query: { query: 'ZZ9 9ZZ' } });

  expect(knownPage.items).toMatchObject([{ kind: 'postcode', label: 'SW1A 1AA' }]);
  expect(unknownPage.items).toEqual([]);
});

import { addFavourite, listFavourites, removeFavourite } from '@/lib/api/generated';

import { expect, test } from '../support';

test('favourites are listed once each, newest first', async ({ server }) => {
  const { client } = await server.createUser();
  const olderVenue = await server.createVenue();
  const newerVenue = await server.createVenue();

  for (const venue of [olderVenue, newerVenue, olderVenue]) {
    await addFavourite({ client, path: { venueId: venue.id } });
  }

  const { data } = await listFavourites({ client });
  expect(data.items.map(({ venue }) => venue.name)).toEqual([newerVenue.name, olderVenue.name]);
});

test('removing a venue that is not a favourite succeeds', async ({ server }) => {
  const { client } = await server.createUser();

  const response = await removeFavourite({ client, path: { venueId: crypto.randomUUID() } });

  expect(response.status).toBe(204);
});

test('adding an unknown venue is refused with 404', async ({ server }) => {
  const { client } = await server.createUser();

  await expect(
    addFavourite({ client, path: { venueId: crypto.randomUUID() } }),
  ).rejects.toMatchObject({
    response: { status: 404, data: { code: 'venue_not_found' } },
  });
});

test('listing favourites while signed out is refused with 401', async ({ server }) => {
  await expect(listFavourites({ client: server.client })).rejects.toMatchObject({
    response: { status: 401, data: { code: 'unauthenticated' } },
  });
});

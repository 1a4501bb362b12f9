import { getSocialLinks, updateSocialLinks } from '@/lib/api/generated';

import { expect, test } from '../support';

test('a saved link is read back, and the other platforms stay empty', async ({ server }) => {
  const venue = await server.createVenue();
  const request = { client: venue.owner.client, path: { venueId: venue.id } };

  await updateSocialLinks({ ...request, body: { x: 'https://x.com/fern' } });

  expect((await getSocialLinks(request)).data).toEqual({
    urls: { meta: null, instagram: null, tiktok: null, x: 'https://x.com/fern', other: null },
    isMetaSyncAvailable: true,
    metaConnection: null,
  });
});

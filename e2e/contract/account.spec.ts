import { endCurrentSession, getProfile, updateProfile } from '@/lib/api/generated';

import { expect, test } from '../support';

test('a profile update keeps the fields that it omits', async ({ server }) => {
  const { client } = await server.createUser({ displayName: 'Sam' });

  await updateProfile({ client, body: { homePostcode: 'SW1A 1AA' } });

  const { data } = await getProfile({ client });
  expect(data).toMatchObject({
    displayName: 'Sam',
    homeLocation: { label: 'SW1A 1AA' },
    roles: ['diner'],
  });
});

test('a token is refused with 401 after sign-out', async ({ server }) => {
  const { client } = await server.createUser();

  await endCurrentSession({ client });

  await expect(getProfile({ client })).rejects.toMatchObject({
    response: { status: 401, data: { code: 'unauthenticated' } },
  });
});

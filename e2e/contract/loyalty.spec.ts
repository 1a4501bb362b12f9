import { redeemReward } from '@/lib/api/generated';

import { expect, test } from '../support';
import {
  collectStamps,
  createStampingVenue,
  HOUR_SECONDS,
  issueStampCode,
  sendStamp,
} from '../support/loyalty';

const buildRefusal = (code: string) => ({ response: { status: 409, data: { code } } });

test('a nonce is refused after 60 seconds', async ({ server }) => {
  const diner = await server.createUser();
  const { nonce, expiresInSeconds } = await issueStampCode(await createStampingVenue(server));

  await server.setClockOffset(60);

  expect(expiresInSeconds).toBe(60);
  await expect(sendStamp(diner, nonce)).rejects.toMatchObject(buildRefusal('stamp_code_expired'));
});

test('a second stamp is refused until 4 hours have passed', async ({ server }) => {
  const diner = await server.createUser();
  const venue = await createStampingVenue(server);
  const stampCard = async () => sendStamp(diner, (await issueStampCode(venue)).nonce);
  await stampCard();

  await server.setClockOffset(3.9 * HOUR_SECONDS);
  await expect(stampCard()).rejects.toMatchObject(buildRefusal('already_stamped'));

  await server.setClockOffset(4 * HOUR_SECONDS);
  expect(await stampCard()).toMatchObject({ stamps: 2 });
});

test('a repeated request ID returns the first success', async ({ server }) => {
  const diner = await server.createUser();
  const { nonce } = await issueStampCode(await createStampingVenue(server));
  const { id } = await sendStamp(diner, nonce, 'scan-1');

  expect(await sendStamp(diner, nonce, 'scan-1')).toMatchObject({ id, stamps: 1 });
});

test('a full card is redeemed once', async ({ server }) => {
  const venue = await createStampingVenue(server);
  const card = await collectStamps(server, await server.createUser(), venue, 5);
  const redeemCard = () =>
    redeemReward({
      client: venue.owner.client,
      path: { venueId: venue.id },
      body: { rewardCode: card.rewardCode!, requestId: crypto.randomUUID() },
    });

  expect((await redeemCard()).data).toMatchObject({ cardId: card.id, state: 'redeemed' });
  await expect(redeemCard()).rejects.toMatchObject(buildRefusal('already_redeemed'));
});

import { listMyVenues, listStampCards } from '@/lib/api/generated';

import { captureScreen, expect, scanQrCode, setOffline, test, type TestServer } from '../support';
import {
  collectStamps,
  createStampingVenue,
  issueStampCode,
  sendStamp,
  setTemplate,
} from '../support/loyalty';

const LONG_VENUE_NAME =
  'The Extraordinarily Long-Named Community Kitchen and Bakehouse of Llanfairpwll';
const LONG_REWARD =
  'Any large speciality coffee with a slice of our homemade seasonal cake, to share';

async function getDemoVenue(server: TestServer) {
  const owner = await server.createUser({ email: 'manager@example.org' });
  const { data } = await listMyVenues({ client: owner.client });
  const { id, name } = data.items.find((venue) => venue.name === 'The Green Table')!;
  return { id, name, owner };
}

test('stamp cards in every state', async ({ server, openApp }) => {
  const user = await server.createUser({ email: 'diner@example.org' });
  const page = await openApp('/stamp-cards', { user });
  await expect(page.getByText('Rewards waiting')).toBeVisible();
  await captureScreen(page, 'loyalty-cards');
  await captureScreen(page, 'loyalty-cards-full', { height: 2300 });

  const { items } = (await listStampCards({ client: user.client })).data;
  const cards = {
    collecting: items.find((card) => card.state === 'collecting' && card.isVenueStamping),
    reward: items.find((card) => card.isRedeemable),
    redeemed: items.find((card) => card.state === 'redeemed'),
    unavailable: items.find((card) => !card.venue.isAvailable),
  };
  for (const [name, card] of Object.entries(cards)) {
    await page.goto(`/stamp-cards/${card!.id}`);
    await expect(page.getByText('History')).toBeVisible();
    await captureScreen(page, `loyalty-card-${name}`);
  }

  await page.goto(`/venues/${cards.collecting!.venueId}`);
  await page.getByText(/more to go/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'loyalty-venue-summary');
});

test('stamp cards without content', async ({ server, openApp }) => {
  const signedOutPage = await openApp('/stamp-cards');
  await expect(signedOutPage.getByText('Turn visits into rewards')).toBeVisible();
  await captureScreen(signedOutPage, 'loyalty-cards-signed-out');

  const page = await openApp('/stamp-cards', { user: await server.createUser() });
  await expect(page.getByText('No stamp cards yet')).toBeVisible();
  await captureScreen(page, 'loyalty-cards-empty');
});

test('scanner', async ({ server, openApp }) => {
  const user = await server.createUser();
  const page = await openApp('/stamp', { user });
  await expect(page.getByTestId('camera')).toBeAttached();
  await captureScreen(page, 'loyalty-scanner');
  await page.getByRole('button', { name: 'Enter code' }).click();
  await page.getByLabel('Stamp code').fill('K7M');
  await page.getByRole('button', { name: 'Add stamp' }).click();
  await captureScreen(page, 'loyalty-scanner-code-entry');

  const deniedPage = await openApp('/stamp', { user, cameraPermission: 'blocked' });
  await expect(deniedPage.getByText('The camera is off')).toBeVisible();
  await captureScreen(deniedPage, 'loyalty-scanner-denied');
});

test('counter, settings and statistics', async ({ server, openApp }) => {
  const venue = await getDemoVenue(server);
  const page = await openApp(`/my-venues/${venue.id}/stamp-code`, { user: venue.owner });
  await sendStamp(await server.createUser(), (await issueStampCode(venue)).nonce);
  await expect(page.getByText('Stamp 1 of 8')).toBeVisible();
  await captureScreen(page, 'loyalty-counter');

  await page.goto(`/my-venues/${venue.id}/stamp-card`);
  await expect(page.getByText('Preview')).toBeVisible();
  await captureScreen(page, 'loyalty-settings', { height: 1000 });

  await page.goto(`/my-venues/${venue.id}`);
  await expect(page.getByText('Stamps per day')).toBeVisible();
  await captureScreen(page, 'loyalty-statistics', { height: 1400 });
});

test('counter with the stamp card off', async ({ server, openApp }) => {
  const venue = await createStampingVenue(server);
  await setTemplate(venue, { active: false });
  const page = await openApp(`/my-venues/${venue.id}/stamp-code`, { user: venue.owner });
  await expect(page.getByRole('button', { name: 'Stamp card settings' })).toBeVisible();
  await captureScreen(page, 'loyalty-counter-off');
});

test('longest text', async ({ server, openApp }) => {
  const venue = await server.createVenue({ name: LONG_VENUE_NAME });
  await setTemplate(venue, { stampsRequired: 12, rewardText: LONG_REWARD });
  const diner = await server.createUser({
    displayName: 'Alexandria Featherstonehaugh-Cholmondley',
  });
  const card = await collectStamps(server, diner, venue, 12);
  await sendStamp(diner, (await issueStampCode(venue)).nonce);

  const dinerPage = await openApp('/stamp-cards', { user: diner });
  await expect(dinerPage.getByText('Rewards waiting')).toBeVisible();
  await captureScreen(dinerPage, 'loyalty-long-cards', { height: 1200 });
  await setOffline(dinerPage, true);
  await dinerPage.getByRole('button', { name: /Reward ready/ }).click();
  await captureScreen(dinerPage, 'loyalty-long-reward-offline');

  const managerPage = await openApp(`/my-venues/${venue.id}/stamp-code`, { user: venue.owner });
  await expect(managerPage.getByText('Stamp 1 of 12')).toBeVisible();
  await captureScreen(managerPage, 'loyalty-long-counter');
  await managerPage.getByRole('button', { name: 'Scan reward' }).click();
  await scanQrCode(managerPage, `fernfork://reward?code=${card.rewardCode}`);
  await expect(managerPage.getByText('Hand over')).toBeVisible();
  await captureScreen(managerPage, 'loyalty-long-redemption');
});

import type { Page, Route } from '@playwright/test';

import { buildStampLink } from '@/lib/loyalty/codes';

import { expect, readQrCode, scanQrCode, setOffline, test } from '../support';
import {
  collectStamps,
  createStampingVenue,
  HOUR_SECONDS,
  issueStampCode,
  sendStamp,
} from '../support/loyalty';

async function decodeQrCode(page: Page, label: string): Promise<string> {
  await expect(page.getByRole('img', { name: label })).toBeVisible();
  await expect.poll(() => readQrCode(page)).not.toBeNull();
  return (await readQrCode(page))!;
}

test('acceptance check 5 and acceptance check 8: a diner completes a card and the manager redeems it once', async ({
  server,
  openApp,
}) => {
  const venue = await createStampingVenue(server);
  const diner = await server.createUser({ displayName: 'Priya Shah' });
  await collectStamps(server, diner, venue, 4);
  const managerPage = await openApp(`/my-venues/${venue.id}/stamp-code`, { user: venue.owner });
  const dinerPage = await openApp('/stamp-cards', { user: diner });
  await managerPage.emulateMedia({ colorScheme: 'dark' });
  await dinerPage.emulateMedia({ colorScheme: 'dark' });

  await dinerPage.getByRole('button', { name: /1 more to go/ }).click();
  await dinerPage.getByRole('button', { name: 'Scan to stamp' }).click();
  await scanQrCode(dinerPage, await decodeQrCode(managerPage, 'Stamp QR code'));

  await expect(dinerPage.getByText('Card complete')).toBeVisible();
  await expect(managerPage.getByText('Priya Shah')).toBeVisible();
  await expect(managerPage.getByText('Completed their card')).toBeVisible();

  const rewardLink = await decodeQrCode(dinerPage, 'Reward QR code');
  await managerPage.getByRole('button', { name: 'Scan reward' }).click();
  await scanQrCode(managerPage, rewardLink);

  await expect(managerPage.getByRole('heading', { name: 'Free coffee' })).toBeVisible();
  await expect(managerPage.getByText('For Priya Shah')).toBeVisible();
  await expect(dinerPage.getByText('Reward claimed')).toBeVisible();
  await expect(dinerPage.getByRole('img', { name: 'Reward QR code' })).toBeHidden();

  await managerPage.getByRole('button', { name: 'Scan next' }).click();
  await scanQrCode(managerPage, rewardLink);
  await expect(managerPage.getByText('Already redeemed')).toBeVisible();
});

test('acceptance check 6: a scan one hour after a stamp changes nothing', async ({
  server,
  openApp,
}) => {
  const venue = await createStampingVenue(server);
  const diner = await server.createUser();
  await sendStamp(diner, (await issueStampCode(venue)).nonce);
  await server.setClockOffset(HOUR_SECONDS);
  const page = await openApp('/stamp-cards', { user: diner });

  await page.getByRole('button', { name: 'Scan', exact: true }).click();
  await scanQrCode(page, buildStampLink(await issueStampCode(venue)));

  await expect(page.getByText('Already stamped — try later')).toBeVisible();
  await page.reload();
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('tab', { name: 'Stamp cards' }).click();
  await expect(page.getByText('1/5')).toBeVisible();
});

test('acceptance check 7: a code from two minutes ago is refused, and a typed new one stamps', async ({
  server,
  openApp,
}) => {
  const venue = await createStampingVenue(server);
  const expiredCode = await issueStampCode(venue);
  await server.setClockOffset(120);
  const page = await openApp('/stamp', { user: await server.createUser() });

  await scanQrCode(page, buildStampLink(expiredCode));
  await expect(page.getByText('That code has expired')).toBeVisible();

  await page.getByRole('button', { name: 'Enter code' }).click();
  await page.getByLabel('Stamp code').fill((await issueStampCode(venue)).nonce.toLowerCase());
  await page.getByRole('button', { name: 'Add stamp' }).click();
  await expect(page.getByRole('img', { name: '1 of 5 stamps' })).toBeVisible();
});

test('a stamp whose response is lost is retried, and counts once', async ({ server, openApp }) => {
  const venue = await createStampingVenue(server);
  const page = await openApp('/stamp', { user: await server.createUser() });
  const dropResponse = async (route: Route) => {
    await route.fetch();
    await route.abort();
  };
  await page.route('**/v1/stamps', dropResponse, { times: 1 });

  await scanQrCode(page, buildStampLink(await issueStampCode(venue)));

  await expect(page.getByText('Stamp added')).toBeVisible();
  await expect(page.getByRole('img', { name: '1 of 5 stamps' })).toBeVisible();
});

test('the counter rotates its code, and withdraws one that it cannot replace', async ({
  server,
  openApp,
}) => {
  const venue = await createStampingVenue(server);
  const page = await openApp('/stamp-cards', { user: venue.owner });
  // The socket's `ready` event would also replace the code.
  await page.routeWebSocket('**/v1/events', () => {});
  await page.clock.install();
  await page.goto(`/my-venues/${venue.id}/stamp-code`);
  const firstLink = await decodeQrCode(page, 'Stamp QR code');

  await page.clock.fastForward(46_000);
  await expect.poll(() => decodeQrCode(page, 'Stamp QR code')).not.toBe(firstLink);

  await setOffline(page, true);
  await page.clock.fastForward(60_000);
  await expect(page.getByRole('img', { name: 'Stamp QR code' })).toBeHidden();

  await setOffline(page, false);
  await expect(page.getByRole('img', { name: 'Stamp QR code' })).toBeVisible();
});

import type { Page } from '@playwright/test';

import { listVenues } from '@/lib/api/generated';
import { offsetNorth } from '@dev/fakeServer/handlers/discovery';

import { captureScreen, expect, setOffline, SW1A_1AA, test } from '../support';
import type { TestServer } from '../support/testServer';

const TRAFALGAR_SQUARE = { lat: 51.508, lng: -0.128 };

async function findDemoVenuePath({ client }: TestServer, name: string): Promise<string> {
  const { data } = await listVenues({ client, query: { ...SW1A_1AA, radiusKm: 25, query: name } });
  return `/venues/${data.items[0]?.id}?distanceKm=${data.items[0]?.distanceKm}`;
}

async function waitForVenueCards(page: Page): Promise<void> {
  await expect(page.getByText(/^\d+\.\d km$/).first()).toBeVisible();
}

test('Discover list, filters and map', async ({ openApp }) => {
  const page = await openApp('/discover', { position: TRAFALGAR_SQUARE });
  await page.getByRole('checkbox', { name: 'Verified only' }).click();
  await waitForVenueCards(page);
  await captureScreen(page, 'discover-list');

  await page.getByRole('button', { name: 'Type: Any type' }).click();
  await captureScreen(page, 'discover-filter');
  await page.getByRole('radio', { name: 'Restaurant' }).click();

  await page.getByRole('button', { name: 'Map' }).click();
  await page.getByRole('button', { name: /The Green Table/ }).click();
  await captureScreen(page, 'discover-map');
});

test('Discover area prompt and sheet', async ({ openApp }) => {
  const page = await openApp('/discover');
  await expect(page.getByLabel('Postcode or town')).toBeVisible();
  await captureScreen(page, 'discover-prompt');

  await page.getByRole('button', { name: /Search area/ }).click();
  await page.getByRole('dialog').getByLabel('Postcode or town').fill('Newport');
  await expect(page.getByText('Isle of Wight')).toBeVisible();
  await captureScreen(page, 'discover-area');
});

test('Discover empty', async ({ openApp }) => {
  const page = await openApp('/discover', { position: offsetNorth(SW1A_1AA, 80) });
  await expect(page.getByText('No venues within 10 km')).toBeVisible();
  await captureScreen(page, 'discover-empty');
});

test('Discover offline, loading and error', async ({ openApp }) => {
  const page = await openApp('/discover', { position: TRAFALGAR_SQUARE });
  await waitForVenueCards(page);
  await setOffline(page, true);
  await captureScreen(page, 'discover-offline');
  await setOffline(page, false);

  await page.route(/\/v1\/venues\?/, () => {});
  await page.getByRole('checkbox', { name: 'Open now' }).click();
  await captureScreen(page, 'discover-loading');

  await page.route(/\/v1\/venues\?/, (route) => route.abort());
  await page.getByRole('checkbox', { name: 'Verified only' }).click();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'discover-error');
});

test('venue detail', async ({ server, openApp }) => {
  const page = await openApp(await findDemoVenuePath(server, 'The Green Table'));
  await expect(page.getByRole('button', { name: 'Directions' })).toBeVisible();
  await captureScreen(page, 'venue-detail');
  await captureScreen(page, 'venue-detail-full', { height: 3700 });

  await page.getByRole('button', { name: /^Photo 1 of/ }).click();
  await captureScreen(page, 'venue-photos');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'How we rate' }).click();
  await captureScreen(page, 'venue-rating-guide');
});

test('venue detail, scrolled', async ({ server, openApp }) => {
  const page = await openApp(await findDemoVenuePath(server, 'Moss & Bean'));
  await page.getByText('Opening hours').scrollIntoViewIfNeeded();
  await captureScreen(page, 'venue-detail-scrolled');
});

test('venue with the longest name', async ({ server, openApp }) => {
  const venue = await server.createVenue({
    name: 'The Llanfairpwllgwyngyll Community Wholefood Kitchen, Bakery and Refill Shop',
    postcode: 'CF10 1EP',
  });
  const page = await openApp('/discover', { position: { lat: 51.4816, lng: -3.1791 } });
  await page.getByRole('searchbox').fill('Llanfair');
  await expect(page.getByText(/within 10 km/)).toBeVisible();
  await captureScreen(page, 'discover-long-name');

  await page.getByText(venue.name).first().click();
  await expect(page.getByText('Not verified yet')).toBeVisible();
  await captureScreen(page, 'venue-detail-long-name');
});

test('unavailable venue', async ({ openApp }) => {
  const page = await openApp(`/venues/${crypto.randomUUID()}`);
  await expect(page.getByText('Unavailable')).toBeVisible();
  await captureScreen(page, 'venue-unavailable');
});

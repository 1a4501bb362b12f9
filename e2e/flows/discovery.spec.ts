import { offsetNorth } from '@dev/fakeServer/handlers/discovery';

import { expect, setOffline, SW1A_1AA, test } from '../support';

test('acceptance check 1: a venue 2 km from the device shows "2.0 km"', async ({
  server,
  openApp,
}) => {
  const venue = await server.createVenue();

  const page = await openApp('/discover', { position: offsetNorth(SW1A_1AA, 2) });
  await page.getByRole('searchbox').fill(venue.name);

  await expect(page.getByRole('button').filter({ hasText: venue.name })).toContainText('2.0 km');
});

test('acceptance check 2: with location denied, "SW1A 1AA" loads the list around it', async ({
  openApp,
}) => {
  const page = await openApp('/discover');
  const venuesRequest = page.waitForRequest(/\/v1\/venues\?/);

  await page.getByLabel('Postcode or town').fill('SW1A 1AA');
  await page.getByLabel('Postcode or town').press('Enter');

  const { searchParams } = new URL((await venuesRequest).url());
  expect(Number(searchParams.get('lat'))).toBeCloseTo(SW1A_1AA.lat, 3);
  await expect(page.getByRole('button', { name: 'Search area: SW1A 1AA' })).toBeVisible();
  await expect(page.getByText(/^\d\.\d km$/).first()).toBeVisible();
});

test('Discover and the venue detail each paint from one request', async ({ openApp }) => {
  const page = await openApp('/discover', { position: SW1A_1AA });
  const requestPaths: string[] = [];
  await expect(page.getByText(/^\d\.\d km$/).first()).toBeVisible();
  page.on('request', (request) => {
    const { pathname } = new URL(request.url());
    if (request.method() === 'GET' && pathname.startsWith('/v1/')) requestPaths.push(pathname);
  });

  await page.reload();
  await page
    .getByText(/^\d\.\d km$/)
    .first()
    .click();

  await expect(page.getByRole('button', { name: 'Directions' })).toBeVisible();
  expect(requestPaths).toEqual(['/v1/venues', expect.stringMatching(/^\/v1\/venues\/[\w-]+$/)]);
});

test('a filter chosen in its sheet narrows the list to matching venues', async ({ openApp }) => {
  const page = await openApp('/discover', { position: SW1A_1AA });

  await page.getByRole('button', { name: 'Rating: Any rating' }).click();
  await page.getByRole('radio', { name: '4.5 and above' }).click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('The Green Table')).toBeVisible();
  await expect(page.getByText('Moss & Bean')).toBeHidden();
});

test('tapping outside a sheet closes it, and it can be opened again', async ({ openApp }) => {
  const page = await openApp('/discover', { position: SW1A_1AA });
  await page.getByRole('button', { name: 'Type: Any type' }).click();
  await page.getByRole('radio', { name: 'Other' }).click({ trial: true });

  await page.mouse.click(200, 20);
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('button', { name: 'Type: Any type' }).click();

  await expect(page.getByRole('dialog', { name: 'Type' })).toBeVisible();
});

test('offline, the last results stay with their area and age', async ({ openApp }) => {
  const page = await openApp('/discover', { position: SW1A_1AA });
  await expect(page.getByText(/^\d\.\d km$/).first()).toBeVisible();

  await setOffline(page, true);

  await expect(
    page.getByText(/You’re offline. Showing results near your last location/),
  ).toBeVisible();
  await expect(page.getByText(/^\d\.\d km$/).first()).toBeVisible();
});

import { addFavourite, hideVenue } from '@/lib/api/generated';

import { API_URL, captureScreen, setOffline, SW1A_1AA, test } from '../support';

const LONGEST_NAME =
  'The Extraordinarily Long-Named Neighbourhood Kitchen, Bakery and Refill Shop Ltd';

test('favourites', async ({ server, openApp }) => {
  const page = await openApp('/favourites', {
    user: await server.createUser({ email: 'diner@example.org' }),
  });
  await page.getByText('The Green Table').waitFor();
  await captureScreen(page, 'favourites-list');
});

test('favourites offline, with pending changes and an unavailable venue', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const hiddenVenue = await server.createVenue({ name: LONGEST_NAME });
  const removedVenue = await server.createVenue({ postcode: 'M1 1AE' });
  for (const venue of [hiddenVenue, removedVenue]) {
    await addFavourite({ client: user.client, path: { venueId: venue.id } });
  }
  await hideVenue({ client: hiddenVenue.owner.client, path: { venueId: hiddenVenue.id } });
  const page = await openApp('/favourites', { user, position: SW1A_1AA });
  await page.getByText('Unavailable').waitFor();
  await page.getByRole('tab', { name: 'Discover' }).click();
  const saveButton = page.getByRole('button', { name: /^Save .* to favourites$/ }).first();
  await saveButton.waitFor();
  await page.waitForLoadState('networkidle');

  await setOffline(page, true);
  await saveButton.click();
  await captureScreen(page, 'favourites-pending-heart');

  await page.getByRole('tab', { name: 'Favourites' }).click();
  await page.getByRole('button', { name: `Remove ${removedVenue.name} from favourites` }).click();
  await captureScreen(page, 'favourites-offline');
});

test('favourites empty, loading and failed', async ({ server, openApp }) => {
  const page = await openApp('/favourites', { user: await server.createUser() });
  await page.getByText('No favourites yet').waitFor();
  await captureScreen(page, 'favourites-empty');

  const uncachedPage = await openApp('/about', { user: await server.createUser() });
  await uncachedPage.addInitScript(() => localStorage.removeItem('fernfork.queryCache'));
  await uncachedPage.route(`${API_URL}/v1/me/favourites`, () => undefined);
  await uncachedPage.goto('/favourites');
  await uncachedPage.getByRole('progressbar').waitFor();
  await captureScreen(uncachedPage, 'favourites-loading');

  await uncachedPage.route(`${API_URL}/v1/me/favourites`, (route) => route.abort());
  await uncachedPage.reload();
  await uncachedPage.getByText('We can’t reach Fernfork').waitFor();
  await captureScreen(uncachedPage, 'favourites-error');
});

test('favourites signed out', async ({ openApp }) => {
  const page = await openApp('/favourites');
  await page.getByText('Keep the places you love').waitFor();
  await captureScreen(page, 'favourites-signed-out');
});

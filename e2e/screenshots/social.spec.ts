import { API_URL, captureScreen, expect, GRAPH_URL, setOffline, test } from '../support';
import { chooseFacebookPage, logInToFacebook, revokeFacebookAccess } from '../support/social';

const LONG_PAGE_NAME =
  'The Allotment Supper Club and Community Kitchen at Walthamstow Wetlands, E17';

test('Facebook connection', async ({ server, openApp }) => {
  const venue = await server.createVenue();
  const page = await openApp(`/my-venues/${venue.id}/social`, { user: venue.owner });
  await page.request.patch(`${GRAPH_URL}/control/pages/2002`, { data: { name: LONG_PAGE_NAME } });
  await expect(page.getByText('Your links')).toBeVisible();
  await captureScreen(page, 'social-not-connected');

  await logInToFacebook(page, 'Connect Facebook Page', ['The Allotment Kitchen', LONG_PAGE_NAME]);
  await expect(page.getByText('No Pages found')).toBeVisible();
  await captureScreen(page, 'social-no-pages');

  await logInToFacebook(page, 'Log in again');
  await page.getByRole('radio', { name: LONG_PAGE_NAME }).click();
  await captureScreen(page, 'social-choose-page');

  await chooseFacebookPage(page, LONG_PAGE_NAME);
  await expect(page.getByText('Phone skipped')).toBeVisible();
  await expect(page.getByText('Facebook Page connected')).toBeHidden();
  await captureScreen(page, 'social-synced');

  await revokeFacebookAccess(page);
  await page.getByRole('button', { name: 'Sync now' }).click();
  await expect(page.getByRole('button', { name: 'Reconnect' })).toBeVisible();
  await captureScreen(page, 'social-failed');

  await page.getByRole('button', { name: 'Disconnect' }).click();
  await captureScreen(page, 'social-disconnect');
});

test('link errors and offline', async ({ server, openApp }) => {
  const venue = await server.createVenue();
  const page = await openApp(`/my-venues/${venue.id}/social`, { user: venue.owner });
  await page.getByRole('textbox', { name: 'Instagram' }).fill('https://example.org/fern');
  await page.getByRole('textbox', { name: 'TikTok' }).fill('@fernkitchen');
  await page.getByRole('button', { name: 'Save links' }).click();
  await expect(page.getByText('Enter your Instagram username').first()).toBeVisible();
  await captureScreen(page, 'social-link-error', { height: 1200 });

  await setOffline(page, true);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'social-offline');
});

test('signed out', async ({ openApp }) => {
  const page = await openApp(`/my-venues/${crypto.randomUUID()}/social`);
  await expect(page.getByText('Sign in to manage your links')).toBeVisible();
  await captureScreen(page, 'social-signed-out');
});

test('public venue page', async ({ server, page }) => {
  const venue = await server.createVenue({
    description: 'Seasonal plates from farms within 50 miles.',
  });
  await page.goto(`${API_URL}/venues/${venue.id}`);
  await captureScreen(page, 'public-venue-page');
});

import { updateProfile } from '@/lib/api/generated';

import { API_URL, captureScreen, setOffline, test, uploadSamplePhoto } from '../support';

const LONGEST_NAME = 'Alexandria Featherstonehaugh-Cholmondley';

test('profile when signed out, and About', async ({ openApp }) => {
  const page = await openApp('/profile');
  await page.getByText('Make Fernfork yours').waitFor();
  await captureScreen(page, 'account-profile-signed-out');

  await page.getByRole('button', { name: 'About Fernfork' }).click();
  await captureScreen(page, 'account-about');
});

test('profile setup', async ({ server, openApp }) => {
  const page = await openApp('/', { user: await server.createUser({ displayName: null }) });
  await page.getByLabel('Display name').waitFor();
  await captureScreen(page, 'account-setup');

  await page.getByLabel('Home postcode (optional)').fill('SW1A 1');
  await page.getByRole('button', { name: 'SW1A 1AA' }).waitFor();
  await page.getByRole('button', { name: 'Continue' }).click();
  await captureScreen(page, 'account-setup-errors');
});

test('a diner’s profile and deletion', async ({ server, openApp }) => {
  const page = await openApp('/profile', {
    user: await server.createUser({ email: 'diner@example.org' }),
  });
  await page.getByText('Priya Shah').waitFor();
  await captureScreen(page, 'account-profile');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await captureScreen(page, 'account-delete');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await captureScreen(page, 'account-delete-dialog');
});

test('a reviewer’s profile', async ({ server, openApp }) => {
  const page = await openApp('/profile', {
    user: await server.createUser({ email: 'reviewer@example.org' }),
  });
  await page.getByText('Reviewer queue').waitFor();
  await captureScreen(page, 'account-profile-reviewer', { height: 1050 });
});

test('deletion blocked by venues', async ({ server, openApp }) => {
  const page = await openApp('/profile/delete', {
    user: await server.createUser({ email: 'manager@example.org' }),
  });
  await page.getByText('Transfer or delete your venues first').waitFor();
  await captureScreen(page, 'account-delete-blocked');
});

test('the longest name, with a photo, offline', async ({ server, openApp }) => {
  const user = await server.createUser({ displayName: LONGEST_NAME });
  const photo = await uploadSamplePhoto(user, 'profile');
  await updateProfile({ client: user.client, body: { photoId: photo.id, homePostcode: 'M1 1AE' } });
  const page = await openApp('/profile', { user });
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await captureScreen(page, 'account-edit');

  await page.getByRole('button', { name: 'Back' }).click();
  await setOffline(page, true);
  await captureScreen(page, 'account-profile-offline');
});

test('a profile that fails to load', async ({ server, openApp }) => {
  const page = await openApp('/about', { user: await server.createUser() });
  await page.route(`${API_URL}/v1/me`, (route) => route.abort());
  await page.addInitScript(() => localStorage.removeItem('fernfork.queryCache'));
  await page.goto('/profile');
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreen(page, 'account-profile-error');
});

import { getVenue } from '@/lib/api/generated';

import { expect, test } from '../support';
import { chooseFacebookPage, logInToFacebook, revokeFacebookAccess } from '../support/social';

test('acceptance check 12: a sync with revoked access fails and leaves the profile unchanged', async ({
  server,
  openApp,
}) => {
  const venue = await server.createVenue();
  const getProfile = async () =>
    (await getVenue({ client: server.client, path: { venueId: venue.id } })).data;
  const page = await openApp(`/my-venues/${venue.id}/social`, { user: venue.owner });
  await logInToFacebook(page, 'Connect Facebook Page');
  await chooseFacebookPage(page, 'The Allotment Kitchen');
  await expect(page.getByText('Updated from your Page')).toBeVisible();
  const { description, phone, website, hours } = await getProfile();
  expect(phone).toBe('020 7946 0321');

  await revokeFacebookAccess(page);
  await page.getByRole('button', { name: 'Sync now' }).click();

  await expect(page.getByText('Failed', { exact: true })).toBeVisible();
  await expect(page.getByText('The user has not authorized application 123.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Reconnect' })).toBeVisible();
  expect(await getProfile()).toMatchObject({ description, phone, website, hours });
});

test('a typed handle is saved as a link', async ({ server, openApp }) => {
  const venue = await server.createVenue();
  const page = await openApp(`/my-venues/${venue.id}/social`, { user: venue.owner });

  await page.getByRole('textbox', { name: 'Instagram' }).fill('@fern.kitchen');
  await page.getByRole('button', { name: 'Save links' }).click();

  await expect(page.getByRole('textbox', { name: 'Instagram' })).toHaveValue(
    'https://www.instagram.com/fern.kitchen',
  );
  await expect(page.getByRole('button', { name: 'Save links' })).toBeHidden();
});

test('a disconnected Page stays as a plain link', async ({ server, openApp }) => {
  const venue = await server.createVenue();
  const page = await openApp(`/my-venues/${venue.id}/social`, { user: venue.owner });
  await logInToFacebook(page, 'Connect Facebook Page');
  await chooseFacebookPage(page, 'The Allotment Kitchen');
  await expect(page.getByText('Synced', { exact: true })).toBeVisible();

  await page.getByRole('button', { name: 'Disconnect' }).click();
  await expect(page.getByText('Disconnect this Page?')).toBeVisible();
  await page.getByRole('button', { name: 'Disconnect' }).last().click();

  await expect(page.getByRole('textbox', { name: 'Facebook' })).toHaveValue(
    'https://www.facebook.com/theallotmentkitchen',
  );
});

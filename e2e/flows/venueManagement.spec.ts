import type { Page } from '@playwright/test';

import { addFavourite, getVenueTeam, listMyVenues } from '@/lib/api/generated';

import { expect, SAMPLE_PHOTO_PATH, test } from '../support';

// No other test or demo venue is at this postcode, so these venues are the first in Discover.
const POSTCODE = 'EH9 1AF';
const POSITION = { lat: 55.9346, lng: -3.1936 };

async function clickButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

test('acceptance check 4: a new owner publishes once there is a photo, and diners find the venue', async ({
  server,
  openApp,
}) => {
  const page = await openApp('/profile', { user: await server.createUser() });
  await clickButton(page, /Manage my venue/);
  await clickButton(page, 'Create venue');
  await page.getByLabel('Venue name').fill('Marchmont Larder');
  await page.getByLabel('Street address').fill('4 Warrender Park Road');
  await page.getByLabel('Postcode', { exact: true }).fill(POSTCODE.toLowerCase());
  await clickButton(page, new RegExp(`^${POSTCODE}`));

  await clickButton(page, 'Publish');
  await expect(
    page.getByText('A published venue needs at least one photo.').first(),
  ).toBeInViewport();

  await clickButton(page, 'Add photo');
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Choose from library');
  await (await fileChooser).setFiles(SAMPLE_PHOTO_PATH);
  await page.getByRole('button', { name: 'Remove photo 1' }).waitFor();
  await clickButton(page, 'Publish');
  await expect(page.getByRole('button', { name: 'Show stamp code', exact: true })).toBeVisible();

  const dinerPage = await openApp('/discover', { position: POSITION });
  await expect(dinerPage.getByText('Marchmont Larder')).toBeVisible();
});

test('a town completes the street address, and an unknown postcode is refused beside its field', async ({
  server,
  openApp,
}) => {
  const page = await openApp('/venue-editor', { user: await server.createUser() });
  const postcodeField = page.getByLabel('Postcode', { exact: true });
  await page.getByLabel('Venue name').fill('Harbour Canteen');
  await page.getByLabel('Street address').fill('2 Quay Street');

  await postcodeField.fill('bristol');
  await page
    .getByRole('button', { name: /^Bristol,/ })
    .first()
    .click();
  await postcodeField.fill('ZZ9 9ZZ');
  await clickButton(page, 'Save draft');

  await expect(
    page.getByRole('alert').filter({ hasText: 'Address not found' }).first(),
  ).toBeInViewport();
  await expect(page.getByLabel('Street address')).toHaveValue('2 Quay Street, Bristol');
});

test('hiding a venue removes it from Discover and marks its favourites Unavailable', async ({
  server,
  openApp,
}) => {
  const venue = await server.createVenue({ postcode: POSTCODE });
  const otherVenue = await server.createVenue({ postcode: POSTCODE });
  const diner = await server.createUser();
  await addFavourite({ client: diner.client, path: { venueId: venue.id } });
  const ownerPage = await openApp(`/my-venues/${venue.id}`, { user: venue.owner });

  await clickButton(ownerPage, /Hide venue/);
  await clickButton(ownerPage, 'Hide');
  await ownerPage.getByRole('button', { name: 'Restore' }).waitFor();

  const dinerPage = await openApp('/discover', { user: diner, position: POSITION });
  await expect(dinerPage.getByText(otherVenue.name)).toBeVisible();
  await expect(dinerPage.getByText(venue.name)).toBeHidden();
  await dinerPage.getByRole('tab', { name: 'Favourites' }).click();
  await expect(dinerPage.getByText('Unavailable')).toBeVisible();
});

test('an owner transfers a venue by inviting another owner and leaving', async ({
  server,
  openApp,
}) => {
  const venue = await server.createVenue({ postcode: 'CF10 1EP' });
  const ownerPage = await openApp(`/my-venues/${venue.id}/team`, { user: venue.owner });
  await clickButton(ownerPage, 'Invite someone');
  await ownerPage.getByRole('radio', { name: 'Owner' }).click();
  await clickButton(ownerPage, 'Create code');
  const code = await ownerPage.getByText(/^\w{5}-\w{5}$/).innerText();

  const newOwner = await server.createUser({ displayName: 'Priya' });
  const newOwnerPage = await openApp('/join-venue', { user: newOwner });
  await newOwnerPage.getByLabel('Invite code').fill(`Join us on Fernfork, and enter ${code}`);
  await clickButton(newOwnerPage, 'Join');
  await clickButton(ownerPage, 'Leave this team');
  await clickButton(ownerPage, 'Leave');

  await expect(ownerPage.getByText('You’ve left the team')).toBeVisible();
  const { data: team } = await getVenueTeam({
    client: newOwner.client,
    path: { venueId: venue.id },
  });
  expect(team.members).toMatchObject([{ displayName: 'Priya', role: 'owner' }]);
});

test('an owner deletes the venue that blocks the deletion of their account', async ({
  server,
  openApp,
}) => {
  const venue = await server.createVenue({ postcode: 'CF10 1EP' });
  const page = await openApp('/profile/delete', { user: venue.owner });

  await clickButton(page, `Delete ${venue.name}`);
  await page.getByText('No rewards are waiting to be redeemed.').waitFor();
  await clickButton(page, 'Delete for good');

  await expect(page.getByRole('button', { name: `Transfer ${venue.name}` })).toHaveCount(0);
  await expect(page.getByText('Venue deleted')).toBeVisible();
  expect((await listMyVenues({ client: venue.owner.client })).data.items).toEqual([]);
});

import {
  createVenue,
  createVenueInvite,
  editVenue,
  getManagedVenue,
  hideVenue,
  joinVenue,
  listMyVenues,
} from '@/lib/api/generated';

import { captureScreen, setOffline, test } from '../support';

const LONG_NAME =
  'The Extraordinarily Sustainable Neighbourhood Bakehouse, Canteen and Coffee Room';

test('venue list and dashboards of the demo manager', async ({ server, openApp }) => {
  const user = await server.createUser({ email: 'manager@example.org' });
  const page = await openApp('/my-venues', { user });
  await page.getByText('Moss & Bean').waitFor();
  await captureScreen(page, 'venues-list');

  const { items } = (await listMyVenues({ client: user.client })).data;
  const venueId = items.find(({ name }) => name === 'The Green Table')?.id;
  await page.goto(`/my-venues/${venueId}`);
  await page.getByRole('button', { name: 'Delete venue' }).waitFor();
  await captureScreen(page, 'venues-dashboard', { height: 2000 });

  await page.getByRole('button', { name: 'Delete venue' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).waitFor();
  await captureScreen(page, 'venues-delete');

  await page.goto(`/venue-editor?venueId=${venueId}`);
  await page.getByRole('button', { name: /^Friday, / }).click();
  await captureScreen(page, 'venues-editor', { height: 3450 });
});

test('signed-out, empty and offline lists', async ({ server, openApp }) => {
  const signedOutPage = await openApp('/my-venues');
  await signedOutPage.getByText('Sign in to manage a venue').waitFor();
  await captureScreen(signedOutPage, 'venues-signed-out');

  const page = await openApp('/my-venues', { user: await server.createUser() });
  await page.getByText('Put your venue on the map').waitFor();
  await captureScreen(page, 'venues-empty');

  await setOffline(page, true);
  await page.reload();
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreen(page, 'venues-offline');
});

test('new venue', async ({ server, openApp }) => {
  const page = await openApp('/venue-editor', { user: await server.createUser() });
  await page.getByLabel('Venue name').waitFor();
  await captureScreen(page, 'venues-create');

  await page.getByLabel('Venue name').fill(LONG_NAME);
  await page.getByRole('button', { name: 'Publish' }).click();
  await page.getByText('A published venue needs a full postcode.').waitFor();
  await captureScreen(page, 'venues-create-blocked', { height: 1200 });
});

test('draft and hidden dashboards', async ({ server, openApp }) => {
  const { id: venueId, owner } = await server.createVenue({ postcode: 'CF10 1EP' });
  const { data: draft } = await createVenue({ client: owner.client, body: { name: LONG_NAME } });
  const page = await openApp(`/my-venues/${draft.id}`, { user: owner });
  await page.getByText('Complete your profile').waitFor();
  await captureScreen(page, 'venues-dashboard-draft', { height: 1500 });

  await hideVenue({ client: owner.client, path: { venueId } });
  await page.goto(`/my-venues/${venueId}`);
  await page.getByRole('button', { name: 'Restore' }).waitFor();
  await captureScreen(page, 'venues-dashboard-hidden');
});

test('hours editor and conflict', async ({ server, openApp }) => {
  const hours = [
    { day: 0, open: '12:00', close: '15:00' },
    { day: 0, open: '18:00', close: '01:00' },
  ];
  const { id: venueId, owner } = await server.createVenue({ postcode: 'CF10 1EP', hours });
  const page = await openApp(`/venue-editor?venueId=${venueId}&section=hours`, { user: owner });
  await page.getByRole('button', { name: /^Monday, / }).click();
  await captureScreen(page, 'venues-hours');

  await page.getByRole('button', { name: 'Copy to other days' }).click();
  await captureScreen(page, 'venues-hours-copy');

  await page.getByRole('button', { name: 'Copy hours' }).click();
  const { data: venue } = await getManagedVenue({ client: owner.client, path: { venueId } });
  await editVenue({
    client: owner.client,
    path: { venueId },
    body: { version: venue.version, name: 'Renamed' },
  });
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByText('This venue has changed').waitFor();
  await captureScreen(page, 'venues-conflict');
});

test('team, joining and the staff dashboard', async ({ server, openApp }) => {
  const { id: venueId, owner } = await server.createVenue({
    postcode: 'CF10 1EP',
    name: LONG_NAME,
  });
  const inviteOptions = {
    client: owner.client,
    path: { venueId },
    body: { role: 'staff' as const },
  };
  const staffUser = await server.createUser({
    displayName: 'Alexandria Featherstonehaugh-Cholmondely',
  });
  const { data: invite } = await createVenueInvite(inviteOptions);
  await joinVenue({ client: staffUser.client, body: { code: invite.code } });
  await createVenueInvite(inviteOptions);

  const page = await openApp(`/my-venues/${venueId}/team`, { user: owner });
  await page.getByText('Staff invite').waitFor();
  await captureScreen(page, 'venues-team');
  await page.getByRole('button', { name: 'Invite someone' }).click();
  await captureScreen(page, 'venues-invite');

  const staffPage = await openApp(`/my-venues/${venueId}`, { user: staffUser });
  await staffPage.getByText('You’re on the staff here').waitFor();
  await captureScreen(staffPage, 'venues-dashboard-staff');

  await staffPage.goto('/join-venue');
  await staffPage.getByLabel('Invite code').fill('AAAAA-00000');
  await staffPage.getByRole('button', { name: 'Join' }).click();
  await staffPage.getByText('We don’t recognise that code').first().waitFor();
  await captureScreen(staffPage, 'venues-join');
});

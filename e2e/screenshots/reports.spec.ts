import { editVenue, getManagedVenue } from '@/lib/api/generated';

import { captureScreen, test } from '../support';
import { REVIEWER, reviewApplication, submitApplication } from '../support/verification';

test('reports: the form', async ({ server, openApp }) => {
  const venue = await server.createVenue();
  const page = await openApp(`/venues/${venue.id}`);
  await page.getByRole('button', { name: 'Report this venue' }).click();
  await page.getByRole('radio', { name: 'Misleading green claims' }).click();
  await captureScreen(page, 'report-form');
});

test('reports: the queue, a resolution and the hidden venues', async ({ server, openApp }) => {
  const venue = await server.createVenue();
  const reviewer = await server.createUser(REVIEWER);
  await reviewApplication(reviewer, await submitApplication(venue));
  const request = { client: venue.owner.client, path: { venueId: venue.id } };
  const { version } = (await getManagedVenue(request)).data;
  const name = 'The Extraordinarily Long-Named Burger Barn and Late-Night Grill of Llanfairpwll';
  await editVenue({ ...request, body: { version, name } });

  const page = await openApp('/reports', { user: reviewer });
  await page.getByRole('tab', { name: 'Hidden venues' }).click();
  await page.getByText('No hidden venues').waitFor();
  await captureScreen(page, 'hidden-venues-empty');
  await page.getByRole('tab', { name: 'Open' }).click();
  const venueCard = page.getByRole('button', { name }).locator('..');
  await venueCard.waitFor();
  await captureScreen(page, 'report-queue');

  await venueCard.getByRole('button', { name: 'Hide' }).click();
  await page
    .getByLabel('Reason')
    .fill('This is a different business from the one that we checked.');
  await captureScreen(page, 'report-resolution');
  await page.getByRole('button', { name: 'Hide venue' }).click();
  await page.getByRole('tab', { name: 'Hidden venues' }).click();
  await page.getByRole('button', { name: 'Restore' }).waitFor();
  await captureScreen(page, 'hidden-venues');
});

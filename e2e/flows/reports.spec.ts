import { getVenue } from '@/lib/api/generated';

import { expect, test } from '../support';
import { REVIEWER } from '../support/verification';

test('a visitor reports a venue, and a reviewer hides and restores it', async ({
  server,
  openApp,
}) => {
  const venue = await server.createVenue();
  const fetchVenue = () => getVenue({ client: server.client, path: { venueId: venue.id } });
  const visitorPage = await openApp(`/venues/${venue.id}`);
  await visitorPage.getByRole('button', { name: 'Report this venue' }).click();
  await visitorPage.getByRole('radio', { name: 'Closed for good' }).click();
  await visitorPage.getByRole('button', { name: 'Send report' }).click();
  await expect(visitorPage.getByText('A reviewer will check your report')).toBeVisible();

  const page = await openApp('/reports', { user: await server.createUser(REVIEWER) });
  const venueCard = page.getByRole('button', { name: venue.name }).locator('..');
  await venueCard.getByRole('button', { name: 'Hide' }).click();
  await page.getByLabel('Reason').fill('The shop is empty');
  await page.getByRole('button', { name: 'Hide venue' }).click();
  await expect(venueCard).toBeHidden();
  await expect(fetchVenue()).rejects.toMatchObject({ response: { status: 404 } });

  await page.getByRole('tab', { name: 'Hidden venues' }).click();
  await venueCard.getByRole('button', { name: 'Restore' }).click();
  await page.getByRole('button', { name: 'Restore venue' }).click();
  await expect(venueCard).toBeHidden();
  expect((await fetchVenue()).data.isAvailable).toBe(true);
});

import { listFavourites } from '@/lib/api/generated';

import { expect, setOffline, SW1A_1AA, test, type TestUser } from '../support';

async function listSavedNames({ client }: TestUser): Promise<string[]> {
  return (await listFavourites({ client })).data.items.map(({ venue }) => venue.name);
}

test('acceptance check 3: a saved venue appears in Favourites, and swiping it away empties the list', async ({
  server,
  openApp,
}) => {
  const venue = await server.createVenue();
  const user = await server.createUser();
  const page = await openApp('/discover', { user, position: SW1A_1AA });

  await page.getByRole('button', { name: `Save ${venue.name} to favourites` }).click();
  await page.getByRole('tab', { name: 'Favourites' }).click();
  await expect.poll(() => listSavedNames(user)).toEqual([venue.name]);

  const row = page.getByTestId('swipe-to-remove').filter({ hasText: venue.name });
  await row.dragTo(row, {
    sourcePosition: { x: 280, y: 20 },
    targetPosition: { x: 40, y: 20 },
    steps: 12,
  });

  await expect(page.getByText('Tap the heart on a venue to save it.')).toBeVisible();
  await expect.poll(() => listSavedNames(user)).toEqual([]);
});

test('acceptance check 11: an offline toggle stays pending across a restart and syncs on reconnection', async ({
  server,
  openApp,
}) => {
  const venue = await server.createVenue();
  const user = await server.createUser();
  const page = await openApp('/discover', { user, position: SW1A_1AA });
  const saveButton = page.getByRole('button', { name: `Save ${venue.name} to favourites` });
  await saveButton.waitFor();

  await setOffline(page, true);
  await saveButton.click();
  await expect(page.getByRole('img', { name: 'Waiting to sync' })).toBeVisible();
  await page.goto('/favourites');
  await expect(page.getByText('Waiting to sync')).toBeVisible();
  expect(await listSavedNames(user)).toEqual([]);

  await setOffline(page, false);
  await expect.poll(() => listSavedNames(user)).toEqual([venue.name]);
  await expect(page.getByText('Waiting to sync')).toBeHidden();
});

import { stat } from 'node:fs/promises';
import path from 'node:path';

import { expect, SAMPLE_PHOTO_PATH, setOffline, test } from '../support';
import { choosePhotos } from '../support/photos';

const OVERSIZED_PHOTO_PATH = path.join(path.dirname(SAMPLE_PHOTO_PATH), 'bg.jpg');

test('a photo over 2 MB fails offline, keeps the form and uploads on retry', async ({
  server,
  openApp,
}) => {
  expect((await stat(OVERSIZED_PHOTO_PATH)).size).toBeGreaterThan(2 * 1024 * 1024);
  const page = await openApp('/venue-editor', { user: await server.createUser() });
  const nameField = page.getByRole('textbox', { name: 'Venue name' });
  await nameField.fill('The Bean Counter');
  await setOffline(page, true);
  await choosePhotos(page, [OVERSIZED_PHOTO_PATH]);
  await expect(page.getByText('That photo didn’t upload')).toBeVisible();

  await setOffline(page, false);
  await page.getByRole('button', { name: 'Retry upload' }).click();

  await expect(page.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
  await expect(nameField).toHaveValue('The Bean Counter');
});

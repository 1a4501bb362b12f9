import path from 'node:path';

import type { Page, Route } from '@playwright/test';

import { captureScreen, expect, test } from '../support';
import { REPOSITORY_ROOT } from '../support/environment';
import { choosePhotos } from '../support/photos';

function getPicturePaths(...names: string[]): string[] {
  return names.map((name) =>
    path.join(REPOSITORY_ROOT, 'server/dev/demo/pictures', `${name}.webp`),
  );
}

/** Resolves with the next upload, which stays unanswered until the caller continues or aborts it. */
function interceptUpload(page: Page): Promise<Route> {
  return new Promise((resolve) => void page.route('**/v1/photos', resolve, { times: 1 }));
}

test('photo strip', async ({ server, openApp }) => {
  const page = await openApp('/venue-editor', { user: await server.createUser() });
  await choosePhotos(page, getPicturePaths('pizza', 'pasta'));
  await page.getByRole('button', { name: 'Remove photo 2' }).waitFor();

  await page.getByRole('button', { name: 'Photo 2', exact: true }).click();
  await captureScreen(page, 'photos-order-sheet');
  await page.getByRole('button', { name: 'Make cover' }).click();

  const upload = interceptUpload(page);
  await choosePhotos(page, getPicturePaths('tomato-salad'));
  await (await upload).abort();
  await expect(page.getByRole('button', { name: 'Retry upload' })).toBeVisible();
  await captureScreen(page, 'photos-upload-failed');

  void interceptUpload(page);
  await page.getByRole('button', { name: 'Retry upload' }).click();
  await captureScreen(page, 'photos-uploading');
});

test('avatar picker', async ({ server, openApp }) => {
  const page = await openApp('/profile/edit', { user: await server.createUser() });
  await page.getByRole('button', { name: 'Add photo' }).click();
  await captureScreen(page, 'photos-source-sheet');
  await page.getByRole('button', { name: 'Close' }).click();

  const upload = interceptUpload(page);
  await choosePhotos(page);
  await (await upload).abort();
  await expect(page.getByRole('button', { name: 'Retry upload' })).toBeVisible();
  await captureScreen(page, 'photos-avatar-failed');
});

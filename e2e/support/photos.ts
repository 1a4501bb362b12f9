import type { Page } from '@playwright/test';

import { SAMPLE_PHOTO_PATH } from './realTestServer';

/** Picks files through the first "Add photo" button on the page. It does not wait for the upload. */
export async function choosePhotos(page: Page, filePaths = [SAMPLE_PHOTO_PATH]): Promise<void> {
  await page.getByRole('button', { name: 'Add photo' }).first().click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (await fileChooser).setFiles(filePaths);
}

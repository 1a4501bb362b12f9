import { readFile } from 'node:fs/promises';

import { getProfile } from '@/lib/api/generated';

import { expect, SAMPLE_PHOTO_PATH, test } from '../support';

test('a diner adds a photo and finds it in their downloaded data', async ({ server, openApp }) => {
  const user = await server.createUser();
  const page = await openApp('/profile', { user });

  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByRole('button', { name: 'Add photo' }).click();
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Choose from library' }).click(),
  ]);
  await fileChooser.setFiles(SAMPLE_PHOTO_PATH);
  await page.getByRole('button', { name: 'Remove photo' }).waitFor();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Download my data' }).click(),
  ]);

  expect(JSON.parse(await readFile(await download.path(), 'utf8'))).toMatchObject({
    profile: { email: user.email, photo: { url: expect.any(String) } },
    photos: [{ purpose: 'profile' }],
  });
});

test('deleting an account signs the app out and revokes its token', async ({ server, openApp }) => {
  const user = await server.createUser();
  const page = await openApp('/profile', { user });

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete permanently' }).click();

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Make Fernfork yours' })).toBeVisible();
  await expect(getProfile({ client: user.client })).rejects.toMatchObject({
    response: { status: 401 },
  });
});

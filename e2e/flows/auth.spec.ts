import { listFavourites } from '@/lib/api/generated';

import { expect, test } from '../support';
import { waitForMail } from '../support/inbox';
import {
  createEmailAddress,
  extractCode,
  openSignInPage,
  requestCode,
  signInThroughPage,
  submitCode,
} from '../support/signIn';

test('a new diner signs in with an emailed code and sets up a profile', async ({ openApp }) => {
  const page = await openApp('/', { isFirstLaunch: true });

  await signInThroughPage(
    page,
    () => page.getByRole('button', { name: 'Sign in' }).click(),
    createEmailAddress(),
  );
  await page.getByLabel('Display name').fill('Nia Evans');
  await page.getByLabel('Home postcode (optional)').fill('m11ae');
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page).toHaveURL('/discover');
  await page.goto('/profile');

  await expect(page.getByRole('heading', { name: 'Nia Evans' })).toBeVisible();
  await expect(page.getByText('M1 1AE')).toBeVisible();
});

test('a heart tapped while signed out is saved after a resend and a wrong code', async ({
  server,
  openApp,
}) => {
  const { email, client } = await server.createUser();
  const venue = await server.createVenue();
  const page = await openApp(`/venues/${venue.id}`);
  const heart = page.getByRole('button', { name: `Save ${venue.name} to favourites` });

  const signInPage = await openSignInPage(page, () => heart.click());
  const replacedCode = extractCode(await requestCode(signInPage, email));
  const mail = await waitForMail(email, () =>
    signInPage.getByRole('button', { name: 'Send a new code' }).click(),
  );
  await signInPage.getByText('We’ve sent a new code.').waitFor();
  await submitCode(signInPage, replacedCode);
  await expect(signInPage.getByRole('alert')).toContainText('That code isn’t right.');
  await submitCode(signInPage, extractCode(mail));

  await expect(
    page.getByRole('button', { name: `Remove ${venue.name} from favourites` }),
  ).toBeVisible();
  await expect(page).toHaveURL(`/venues/${venue.id}`);
  await expect.poll(async () => (await listFavourites({ client })).data.items).toHaveLength(1);
});

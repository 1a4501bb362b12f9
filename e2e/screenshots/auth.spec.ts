import { endCurrentSession } from '@/lib/api/generated';

import { API_URL, captureScreen, test } from '../support';
import { createEmailAddress, openSignInPage, requestCode, submitCode } from '../support/signIn';

test('welcome, the hosted page and its mail', async ({ openApp }) => {
  const page = await openApp('/', { isFirstLaunch: true });
  const signInButton = page.getByRole('button', { name: 'Sign in' });
  await signInButton.waitFor();
  await captureScreen(page, 'auth-welcome');

  const signInPage = await openSignInPage(page, () => signInButton.click());
  await signInPage.getByLabel('Email address').waitFor();
  await captureScreen(signInPage, 'auth-page-email');

  const mail = await requestCode(signInPage, `a.rather.long.mailbox.name.${createEmailAddress()}`);
  await submitCode(signInPage, '00000000');
  await signInPage.getByRole('alert').waitFor();
  await captureScreen(signInPage, 'auth-page-wrong-code');

  const mailPage = await page.context().newPage();
  await mailPage.setContent(mail.html);
  await captureScreen(mailPage, 'auth-mail', { height: 568 });
});

test('an expired session', async ({ server, openApp }) => {
  const user = await server.createUser();
  await endCurrentSession({ client: user.client });
  const page = await openApp('/profile', { user });
  await page.getByText('You’ve been signed out.').waitFor();
  await captureScreen(page, 'auth-welcome-expired');
});

test('public pages', async ({ page }) => {
  const pathsByName = {
    'legal-privacy': '/privacy',
    'legal-terms': '/terms',
    'legal-delete-account': '/delete-account',
    'auth-page-invalid': '/oauth/authorize',
  };
  for (const [name, path] of Object.entries(pathsByName)) {
    await page.goto(API_URL + path);
    await captureScreen(page, name);
  }
});

import type { Page } from '@playwright/test';

import { type InboxMessage, waitForMail } from './inbox';

export function createEmailAddress(): string {
  return `${crypto.randomUUID().slice(0, 8)}@example.org`;
}

export async function openSignInPage(page: Page, action: () => Promise<unknown>): Promise<Page> {
  const [signInPage] = await Promise.all([page.waitForEvent('popup'), action()]);
  return signInPage;
}

export async function requestCode(signInPage: Page, email: string): Promise<InboxMessage> {
  await signInPage.getByLabel('Email address').fill(email);
  return waitForMail(email, () => signInPage.getByRole('button', { name: 'Send code' }).click());
}

export async function submitCode(signInPage: Page, code: string): Promise<void> {
  await signInPage.getByLabel('8-digit code').fill(code);
  await signInPage.getByRole('button', { name: 'Sign in' }).click();
}

export function extractCode({ text }: InboxMessage): string {
  const code = text.match(/^\d{8}$/m)?.[0];
  if (!code) throw new Error(`Expected an 8-digit code in the mail, got ${text}`);
  return code;
}

/** Signs in on the hosted page that `action` opens, with the code from the real mail. */
export async function signInThroughPage(
  page: Page,
  action: () => Promise<unknown>,
  email: string,
): Promise<void> {
  const signInPage = await openSignInPage(page, action);
  await submitCode(signInPage, extractCode(await requestCode(signInPage, email)));
}

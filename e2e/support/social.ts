import type { Page } from '@playwright/test';

import { GRAPH_URL } from './environment';

/** Presses `buttonName`, grants the fake Facebook's Pages except `withheldPageNames`, and returns to the app. */
export async function logInToFacebook(
  page: Page,
  buttonName: string,
  withheldPageNames: string[] = [],
) {
  const popupPromise = page.waitForEvent('popup');
  await page.getByRole('button', { name: buttonName }).click();
  const popup = await popupPromise;
  for (const name of withheldPageNames) await popup.getByRole('checkbox', { name }).uncheck();
  await popup.getByRole('button', { name: 'Continue' }).click();
  await popup.getByRole('link', { name: 'Return to the app' }).click();
}

export async function chooseFacebookPage(page: Page, name: string) {
  await page.getByRole('radio', { name }).click();
  await page.getByRole('button', { name: 'Connect this Page' }).click();
}

export async function revokeFacebookAccess(page: Page) {
  await page.request.post(`${GRAPH_URL}/control/revoke`);
}

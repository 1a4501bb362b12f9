import { expect } from '@playwright/test';

import { INBOX_URL } from './environment';

export interface InboxMessage {
  subject: string;
  text: string;
  html: string;
}

async function listMail(recipient: string): Promise<InboxMessage[]> {
  const response = await fetch(`${INBOX_URL}/messages?${new URLSearchParams({ recipient })}`);
  const { items }: { items: InboxMessage[] } = await response.json();
  return items;
}

/** Runs `action`, and returns the next mail that the worker sends to `recipient` over SMTP. */
export async function waitForMail(
  recipient: string,
  action: () => Promise<unknown>,
): Promise<InboxMessage> {
  const previousCount = (await listMail(recipient)).length;
  await action();
  await expect.poll(async () => (await listMail(recipient)).length).toBeGreaterThan(previousCount);
  const [newestMessage] = await listMail(recipient);
  if (!newestMessage) throw new Error(`The inbox has no mail for ${recipient}`);
  return newestMessage;
}

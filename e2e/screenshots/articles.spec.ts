import { createArticle, deleteArticle } from '@/lib/api/generated';

import { captureScreen, expect, setOffline, test } from '../support';

test('hub and reader', async ({ server, openApp }) => {
  const page = await openApp('/articles', {
    user: await server.createUser({ email: 'manager@example.org' }),
  });
  await expect(page.getByRole('heading', { name: 'Waste' })).toBeVisible();
  await captureScreen(page, 'articles-hub');

  await page.getByRole('checkbox', { name: 'Waste' }).click();
  await page.getByRole('searchbox').fill('unicycle');
  await expect(page.getByText('No articles match')).toBeVisible();
  await captureScreen(page, 'articles-no-matches');

  await page.getByRole('button', { name: 'Show all articles' }).click();
  await page.getByRole('button', { name: /Weigh your food waste/ }).click();
  await expect(page.getByRole('heading', { name: 'Sources' })).toBeVisible();
  await captureScreen(page, 'articles-reader', { height: 1600 });

  await page.getByRole('button', { name: 'Back' }).click();
  await setOffline(page, true);
  await page.getByRole('searchbox').fill('cups');
  await expect(page.getByRole('heading', { name: 'You’re offline' })).toBeVisible();
  await captureScreen(page, 'articles-offline');
});

test('hub without access', async ({ server, openApp }) => {
  const dinerPage = await openApp('/articles', { user: await server.createUser() });
  await expect(dinerPage.getByText('For venue owners')).toBeVisible();
  await captureScreen(dinerPage, 'articles-diner');

  const signedOutPage = await openApp('/articles');
  await expect(signedOutPage.getByText('Guidance for your venue')).toBeVisible();
  await captureScreen(signedOutPage, 'articles-signed-out');
});

test('drafts and editor with the longest text', async ({ server, openApp }) => {
  const reviewer = await server.createUser({ email: 'reviewer@example.org' });
  const { data: draft } = await createArticle({
    client: reviewer.client,
    body: {
      title: 'Refrigeration, ventilation and dishwashing '.repeat(3).slice(0, 120),
      summary: 'A checklist for the equipment that runs all day. '.repeat(5).slice(0, 200),
      topic: 'energy',
      body: '## Checks\n\n1. Clean the **condenser**.\n2. Test the *seals*.\n\n| Appliance | Check |\n|---|---|\n| Fridge | Weekly |\n\n<b>HTML</b> stays text.',
      status: 'draft',
    },
  });
  const page = await openApp('/articles', { user: reviewer });

  await page.getByText('Drafts').click();
  await expect(page.getByText(draft.title)).toBeVisible();
  await captureScreen(page, 'articles-drafts');

  await page.getByText(draft.title).click();
  await page.getByRole('button', { name: 'Edit article' }).click();
  await expect(page.getByLabel('Title')).toBeVisible();
  await captureScreen(page, 'articles-editor');

  await page.getByText('Preview').click();
  await captureScreen(page, 'articles-editor-preview', { height: 1100 });
  await deleteArticle({ client: reviewer.client, path: { articleId: draft.id } });
});

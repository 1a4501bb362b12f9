import { expect, test } from '../support';

test('a manager finds a bundled article by search and reads it', async ({ server, openApp }) => {
  const manager = await server.createUser({ email: 'manager@example.org' });
  const page = await openApp('/articles', { user: manager });
  await expect(page.getByRole('heading', { name: 'Waste' })).toBeVisible();

  await page.getByRole('searchbox').fill('fridg');
  await expect(page.getByRole('heading', { name: 'Waste' })).toBeHidden();
  await page.getByRole('button', { name: /Energy savings/ }).click();

  await expect(page.getByRole('heading', { name: 'Fridges' })).toBeVisible();
});

test('a reviewer saves a draft, publishes it and deletes it', async ({ server, openApp }) => {
  const title = `Oil recycling ${crypto.randomUUID().slice(0, 8)}`;
  const reviewer = await server.createUser({ email: 'reviewer@example.org' });
  const page = await openApp('/articles', { user: reviewer });
  const articleRow = page.getByRole('button', { name: title });

  await page.getByRole('button', { name: 'New article' }).click();
  await page.getByLabel('Title').fill(title);
  await page.getByRole('radio', { name: 'Waste' }).click();
  await page.getByLabel('Article', { exact: true }).fill('Ask a licensed collector.');
  await page.getByRole('button', { name: 'Save draft' }).click();
  await expect(page.getByText('This is a draft.')).toBeVisible();

  await page.getByRole('button', { name: 'Edit article' }).click();
  await page.getByRole('button', { name: 'Publish', exact: true }).click();
  await expect(page.getByText('Article published')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await articleRow.click();

  await page.getByRole('button', { name: 'Edit article' }).click();
  await page.getByRole('button', { name: 'Delete article' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Guidance hub' })).toBeVisible();
  await expect(articleRow).toBeHidden();
});

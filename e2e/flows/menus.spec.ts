import { createMenu, getVenue } from '@/lib/api/generated';

import { expect, test } from '../support';

test('an owner adds a menu with two dishes and moves it first, and diners get it', async ({
  server,
  openApp,
}) => {
  const venue = await server.createVenue({ postcode: 'CF10 1EP' });
  const path = { venueId: venue.id };
  await createMenu({ client: venue.owner.client, path, body: { name: 'Wine' } });
  const page = await openApp(`/my-venues/${venue.id}`, { user: venue.owner });

  await page.getByRole('button', { name: /Add a menu/ }).click();
  await page.getByRole('button', { name: 'Add a menu', exact: true }).click();
  await page.getByRole('radio', { name: 'Lunch' }).click();
  await page.getByRole('button', { name: 'Add menu' }).click();
  await page.getByRole('button', { name: 'Add dish to Lunch' }).click();
  await page.getByLabel('Dish name').fill('Leek soup');
  await page.getByLabel('Price').fill('4,35');
  await page.getByRole('switch', { name: 'Vegan' }).click();
  await page.getByRole('radio', { name: 'Contains…' }).click();
  await page.getByRole('checkbox', { name: 'Celery' }).click();
  await page.getByRole('button', { name: 'Save and add another' }).click();
  await expect(page.getByLabel('Dish name')).toHaveValue('');
  await expect(page.getByLabel('Dish name')).toBeInViewport();
  await page.getByLabel('Dish name').fill('Toast');
  await page.getByLabel('Price').fill('80p');
  await page.getByRole('button', { name: 'Save dish' }).click();
  await page.getByRole('button', { name: 'Options for Lunch' }).click();
  await page.getByRole('button', { name: 'Move up' }).click();
  await expect(page.getByRole('heading', { name: /^(Lunch|Wine)$/ })).toHaveText(['Lunch', 'Wine']);

  const { data: detail } = await getVenue({ client: server.client, path });
  expect(detail.menus[0]?.dishes).toMatchObject([
    { name: 'Leek soup', pricePence: 435, tags: ['vegan'], allergens: ['celery'] },
    { name: 'Toast', pricePence: 80, tags: [], allergens: null },
  ]);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('3 of 7 done')).toBeVisible();
});

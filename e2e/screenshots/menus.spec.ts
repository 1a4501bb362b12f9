import { createDish, createMenu } from '@/lib/api/generated';

import { captureScreen, test } from '../support';

test('menu editor', async ({ server, openApp }) => {
  const { id: venueId, owner } = await server.createVenue({ postcode: 'CF10 1EP' });
  const { client } = owner;
  const page = await openApp(`/my-venues/${venueId}/menus`, { user: owner });
  await page.getByText('Show diners what you serve').waitFor();
  await captureScreen(page, 'menus-empty');
  await page.getByRole('button', { name: 'Add a menu' }).click();
  await captureScreen(page, 'menus-name');

  const { data: menu } = await createMenu({ client, path: { venueId }, body: { name: 'Lunch' } });
  await createMenu({
    client,
    path: { venueId },
    body: {
      name: 'Midwinter tasting menu with matched English wines and alcohol-free alternatives',
      active: false,
    },
  });
  const path = { venueId, menuId: menu.id };
  await createDish({
    client,
    path,
    body: { name: 'Leek soup', pricePence: 650, tags: ['vegan'], allergens: [] },
  });
  await createDish({
    client,
    path,
    body: {
      name: 'Salt-baked celeriac with pickled walnuts, brown butter and yesterday’s sourdough',
      description: 'The whole root, skin and leaves included, from a farm twelve miles away.',
      pricePence: 1450,
      tags: ['vegetarian', 'local', 'seasonal', 'low-waste'],
      allergens: ['celery', 'gluten', 'milk', 'tree_nuts'],
    },
  });
  await page.reload();
  await page.getByText('Leek soup').waitFor();
  await captureScreen(page, 'menus-list');

  await page.getByRole('button', { name: 'Options for Lunch' }).click();
  await captureScreen(page, 'menus-options');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Add dish to Lunch' }).click();
  await captureScreen(page, 'menus-new-dish');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: /^Edit Salt-baked/ }).click();
  await page.getByRole('switch', { name: 'Vegan' }).click();
  await page.getByRole('button', { name: 'Save dish' }).click();
  await page.getByText('A vegan dish can’t contain milk.').first().waitFor();
  await captureScreen(page, 'menus-dish', { height: 1600 });
});

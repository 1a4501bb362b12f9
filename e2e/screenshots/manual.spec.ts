// The demo data's screens, from which the pictures in docs/images are made.
import { listMyVenues } from '@/lib/api/generated';

import { captureScreen, expect, SW1A_1AA, test } from '../support';

const SECONDS_PER_DAY = 24 * 3600;
const LUNCHTIME_SECONDS = 12.5 * 3600;

test.beforeEach(async ({ server }) => {
  const secondOfDay = Math.floor(Date.now() / 1000) % SECONDS_PER_DAY;
  await server.setClockOffset(
    (LUNCHTIME_SECONDS - secondOfDay + SECONDS_PER_DAY) % SECONDS_PER_DAY,
  );
});

test('the demo diner', async ({ server, openApp }) => {
  const user = await server.createUser({ email: 'diner@example.org' });
  const page = await openApp('/discover', { user, position: SW1A_1AA });
  await page.getByRole('checkbox', { name: 'Verified only' }).click();
  await expect(page.getByText('Root & Broth')).toBeVisible();
  await captureScreen(page, 'manual-discover');

  await page.getByText('The Green Table').click();
  await expect(page.getByRole('button', { name: 'Directions' })).toBeVisible();
  await captureScreen(page, 'manual-venue');

  await page.goto('/stamp-cards');
  await expect(page.getByText('Rewards waiting')).toBeVisible();
  await captureScreen(page, 'manual-stamp-cards');
});

test('the demo manager', async ({ server, openApp }) => {
  const user = await server.createUser({ email: 'manager@example.org' });
  const { data } = await listMyVenues({ client: user.client });
  const venueId = data.items.find(({ name }) => name === 'The Green Table')?.id;
  const paths = {
    dashboard: `/my-venues/${venueId}`,
    editor: `/venue-editor?venueId=${venueId}`,
    menus: `/my-venues/${venueId}/menus`,
    counter: `/my-venues/${venueId}/stamp-code`,
  };
  const page = await openApp('/my-venues', { user });
  for (const [name, path] of Object.entries(paths)) {
    await page.goto(path, { waitUntil: 'networkidle' });
    await captureScreen(page, `manual-${name}`);
  }
});

test('the demo reviewer', async ({ server, openApp }) => {
  const user = await server.createUser({ email: 'reviewer@example.org' });
  const page = await openApp('/applications', { user });
  await expect(page.getByText('Maíz Verde')).toBeVisible();
  await captureScreen(page, 'manual-queue');

  await page.getByText('Maíz Verde').click();
  await expect(page.getByRole('button', { name: 'Approve' })).toBeVisible();
  await captureScreen(page, 'manual-review');

  await page.goto('/articles', { waitUntil: 'networkidle' });
  await captureScreen(page, 'manual-guidance');
});

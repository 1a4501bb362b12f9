import { expect, test } from '../support';

test('a developer outside the UK reaches the demo venues in one tap', async ({ openApp }) => {
  const page = await openApp('/discover', { position: { lat: 37.77, lng: -122.42 } });

  await page.getByRole('button', { name: 'Show the demo venues in London' }).click();

  await expect(page.getByText(/^\d+\.\d km$/).first()).toBeVisible();
});

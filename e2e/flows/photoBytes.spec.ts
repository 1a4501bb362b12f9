import { expect, test } from '../support';

// Only demo venues are near it, so the photos do not depend on the flows that ran earlier.
const BOROUGH_MARKET = { lat: 51.5055, lng: -0.091 };

test('the first screenful of Discover downloads at most a quarter of its originals’ bytes', async ({
  openApp,
  request,
}) => {
  const page = await openApp('/discover', { position: BOROUGH_MARKET });
  await expect(page.getByText(/^\d\.\d km$/).first()).toBeVisible();
  await page.waitForLoadState('networkidle');

  const photoUrls = await page.evaluate(() =>
    performance
      .getEntriesByType('resource')
      .map(({ name }) => name)
      .filter((url) => url.includes('/media/')),
  );
  const countBytes = async (urls: string[]) => {
    const bodies = await Promise.all(urls.map(async (url) => (await request.get(url)).body()));
    return Buffer.concat(bodies).length;
  };
  const downloadedBytes = await countBytes(photoUrls);
  const originalBytes = await countBytes(photoUrls.map((url) => new URL('original.jpg', url).href));

  console.log(`${photoUrls.length} photos: ${downloadedBytes} bytes of ${originalBytes}`);
  expect(downloadedBytes / originalBytes).toBeLessThanOrEqual(0.25);
});

import { listMyVenues } from '@/lib/api/generated';

import { captureScreen, expect, setOffline, test, uploadSamplePhoto } from '../support';
import { chooseScores, REVIEWER, submitApplication } from '../support/verification';

const LONG_NAME = 'The Extraordinarily Long-Named Community Kitchen and Bakehouse of Llanfairpwll';
const LONG_NOTE = 'We buy from two growers in Kent and keep every delivery note. '.repeat(32);

for (const [name, venueName, height] of [
  ['form', 'Moss & Bean', 1500],
  ['verified', 'The Green Table', 1300],
  ['rejected', 'Little Lemon Bakery', 1700],
  ['unpublished', 'Canal Side Supper Club', undefined],
] as const) {
  test(`verification: ${name}`, async ({ server, openApp }) => {
    const user = await server.createUser({ email: 'manager@example.org' });
    const { data } = await listMyVenues({ client: user.client });
    const venueId = data.items.find((venue) => venue.name === venueName)?.id;
    const page = await openApp(`/my-venues/${venueId}/verification`, { user });
    await page.getByRole('heading', { name: 'Sourcing' }).waitFor();
    await captureScreen(page, `verification-${name}`, { height });
  });
}

test('verification: missing notes, with the rubric open', async ({ server, openApp }) => {
  const venue = await server.createVenue();
  const page = await openApp(`/my-venues/${venue.id}/verification`, { user: venue.owner });
  await page.getByRole('button', { name: 'How it’s scored' }).first().click();
  await page.getByRole('button', { name: 'Submit' }).click();
  await expect(page.getByLabel('Sourcing note')).toBeFocused();
  await captureScreen(page, 'verification-errors');
});

test('verification: the longest application', async ({ server, openApp }) => {
  const venue = await server.createVenue({ name: LONG_NAME });
  const photos = await Promise.all(
    Array.from({ length: 6 }, () => uploadSamplePhoto(venue.owner, 'evidence')),
  );
  await submitApplication(venue, { note: LONG_NOTE, photoIds: photos.map(({ id }) => id) });
  const ownerPage = await openApp(`/my-venues/${venue.id}/verification`, { user: venue.owner });
  await ownerPage.getByText('What you sent').waitFor();
  await captureScreen(ownerPage, 'verification-submitted');

  const page = await openApp('/applications', { user: await server.createUser(REVIEWER) });
  await page.getByText(LONG_NAME).waitFor();
  await captureScreen(page, 'reviewer-queue');
  await page.getByText(LONG_NAME).click();
  await page.getByRole('button', { name: 'Approve' }).click();
  await page.getByRole('button', { name: 'Sourcing photo 1 of 6' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'application-review-errors');
});

test('verification: a review', async ({ server, openApp }) => {
  const page = await openApp('/applications', { user: await server.createUser(REVIEWER) });
  await page.getByRole('tab', { name: 'In review' }).click();
  await page.getByText('Salt & Samphire').click();
  await chooseScores(page, [3, 2, 0, 2, 3]);
  await page.getByRole('heading', { name: 'Sourcing' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'application-review', { height: 1500 });

  await page.getByRole('button', { name: 'Approve' }).click();
  await captureScreen(page, 'application-review-low-rating');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Waste photo 1 of 1' }).click();
  await captureScreen(page, 'application-review-viewer');
});

test('verification: the queue signed out, refused and offline', async ({ server, openApp }) => {
  const signedOutPage = await openApp('/applications');
  await signedOutPage.getByText('Sign in to review').waitFor();
  await captureScreen(signedOutPage, 'reviewer-queue-signed-out');

  const page = await openApp('/applications', { user: await server.createUser() });
  await page.getByText('Only Fernfork reviewers can do this.').waitFor();
  await captureScreen(page, 'reviewer-queue-refused');
  await setOffline(page, true);
  await captureScreen(page, 'reviewer-queue-offline');
});

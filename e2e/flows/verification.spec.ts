import type { Page } from '@playwright/test';

import { expect, SAMPLE_PHOTO_PATH, test } from '../support';
import {
  CATEGORY_NAMES,
  chooseScores,
  REVIEWER,
  reviewApplication,
  submitApplication,
} from '../support/verification';

const BADGE_LABEL = 'Verified, rated 4.0 out of 5';
const SECONDS_PAST_EXPIRY = 368 * 24 * 60 * 60;

// Far from the demo venues, so that Discover lists the test's venue on its first page.
const CARDIFF = { postcode: 'CF10 5AN', position: { lat: 51.464, lng: -3.163 } };

const getVenueCard = (page: Page, name: string) => page.getByRole('button', { name });

test('acceptance check 9: an application, scored and approved, puts the badge in Discover', async ({
  server,
  openApp,
}) => {
  const venue = await server.createVenue({ postcode: CARDIFF.postcode });
  const ownerPage = await openApp(`/my-venues/${venue.id}/verification`, { user: venue.owner });
  for (const name of CATEGORY_NAMES) {
    await ownerPage.getByLabel(`${name} note`).fill(`Our ${name} records`);
  }
  await ownerPage.getByRole('button', { name: 'Add photo' }).first().click();
  const fileChooser = ownerPage.waitForEvent('filechooser');
  await ownerPage.getByRole('button', { name: 'Choose from library' }).click();
  await (await fileChooser).setFiles(SAMPLE_PHOTO_PATH);
  await ownerPage.getByRole('button', { name: 'Remove photo 1' }).waitFor();
  await ownerPage.getByRole('button', { name: 'Submit' }).click();
  await expect(ownerPage.getByRole('heading', { name: 'Submitted' })).toBeVisible();

  const reviewerPage = await openApp('/applications', { user: await server.createUser(REVIEWER) });
  const evidenceResponse = reviewerPage.waitForResponse(/evidence-photos/);
  await reviewerPage.getByText(venue.name).click();
  expect((await evidenceResponse).status()).toBe(200);
  await expect(ownerPage.getByRole('heading', { name: 'Under review' })).toBeVisible();
  await chooseScores(reviewerPage, [4, 4, 5, 3, 4]);
  await reviewerPage.getByRole('button', { name: 'Approve' }).click();

  await expect(ownerPage.getByLabel(BADGE_LABEL)).toBeVisible();
  const dinerPage = await openApp('/discover', { position: CARDIFF.position });
  await expect(getVenueCard(dinerPage, venue.name).getByLabel(BADGE_LABEL)).toBeVisible();
});

test('acceptance check 10: after verifiedUntil the badge is hidden and the state reads expired', async ({
  server,
  openApp,
}) => {
  const venue = await server.createVenue();
  await reviewApplication(await server.createUser(REVIEWER), await submitApplication(venue));
  const dinerPage = await openApp(`/venues/${venue.id}`);
  await expect(dinerPage.getByLabel(BADGE_LABEL)).toBeVisible();

  await server.setClockOffset(SECONDS_PAST_EXPIRY);

  await dinerPage.reload();
  await expect(dinerPage.getByRole('heading', { name: venue.name }).first()).toBeVisible();
  await expect(dinerPage.getByLabel(BADGE_LABEL)).toBeHidden();
  // The owner's earlier session has ended by now.
  const owner = await server.createUser({ email: venue.owner.email });
  const ownerPage = await openApp(`/my-venues/${venue.id}`, { user: owner });
  await expect(ownerPage.getByRole('heading', { name: 'Expired' })).toBeVisible();
});

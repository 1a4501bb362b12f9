import { getVenueVerification, openApplication } from '@/lib/api/generated';

import { expect, test } from '../support';
import { REVIEWER, reviewApplication, submitApplication } from '../support/verification';

test('an application goes from submitted through under_review to verified', async ({ server }) => {
  const venue = await server.createVenue();
  const reviewer = await server.createUser(REVIEWER);
  const getVerification = async () =>
    (await getVenueVerification({ client: venue.owner.client, path: { venueId: venue.id } })).data;

  const applicationId = await submitApplication(venue);
  expect(await getVerification()).toMatchObject({ state: 'submitted', rating: null });

  await openApplication({ client: reviewer.client, path: { applicationId } });
  expect(await getVerification()).toMatchObject({ state: 'under_review', rating: null });

  await reviewApplication(reviewer, applicationId);
  expect(await getVerification()).toMatchObject({ state: 'verified', rating: 4 });
});

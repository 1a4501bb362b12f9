import { emitLiveEvent, renderApp, startTestServer, createTestServices } from '@dev/testing';
import { pressButton } from '@dev/testing/pressButton';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

const DRAFT_PATH = '/v1/venues/{venueId}/verification/draft';

async function setUpVenue() {
  const server = await startTestServer();
  const user = server.state.createUser();
  const venue = server.state.createVenue({ ownerId: user.id });
  const openScreen = () => renderApp(server, { user, path: `/my-venues/${venue.id}/verification` });
  return {
    server,
    user,
    venue,
    openScreen,
    verification: server.verification.getVerification(venue.id),
  };
}

const typeWasteNote = async (note: string) =>
  fireEvent.changeText(await screen.findByLabelText('Waste note'), note);

test('a saved draft is in the form after a restart', async () => {
  const { venue, openScreen } = await setUpVenue();
  const app = await openScreen();
  await typeWasteNote('We weigh it nightly');
  await pressButton('Save draft');
  await screen.findByText('Draft saved');

  await app.restart(`/my-venues/${venue.id}/verification`);

  expect(await screen.findByDisplayValue('We weigh it nightly')).toBeOnTheScreen();
});

test('submitting offline says so and keeps the notes', async () => {
  const { openScreen } = await setUpVenue();
  const app = await openScreen();
  await typeWasteNote('We weigh it nightly');
  await app.setOnline(false);

  await pressButton('Submit');

  expect(await screen.findByText(/This needs a network connection/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('We weigh it nightly')).toBeOnTheScreen();
});

test('leaving with a failed evidence upload asks first', async () => {
  const { server, user, venue } = await setUpVenue();
  const services = createTestServices();
  services.photos.pickPhotos.mockResolvedValue(['file:///bins.jpg']);
  services.photos.compressPhoto.mockRejectedValue(new Error('Unreadable file'));
  await renderApp(server, { user, services, path: `/my-venues/${venue.id}/verification` });
  await userEvent.press((await screen.findAllByRole('button', { name: /^Add photo/ }))[0]!);
  await pressButton('Choose from library');
  await screen.findByRole('button', { name: /^Retry/ });

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('after a conflict, saving again replaces the newer draft', async () => {
  const { server, venue, verification, openScreen } = await setUpVenue();
  await openScreen();
  await typeWasteNote('My note');
  verification.draft = {
    version: 3,
    categories: [{ key: 'waste', note: 'Their note', photos: [], score: null }],
  };
  const stopRefusing = server.refuseRequests('PUT', DRAFT_PATH, 409, {
    code: 'draft_changed',
    message: 'Someone has saved this draft',
  });
  await pressButton('Save draft');
  await screen.findByText('Someone has saved this draft');
  stopRefusing();

  await pressButton('Save draft');

  await screen.findByText('Draft saved');
  const requests = server.getRequests('PUT', `/v1/venues/${venue.id}/verification/draft`);
  expect(requests.at(-1)?.body).toMatchObject({ draftVersion: 3 });
  expect(verification.draft.categories[1]?.note).toBe('My note');
});

test('a live event shows the decision without a refresh', async () => {
  const { server, venue, openScreen } = await setUpVenue();
  const application = server.verification.submitApplication(venue.id);
  await openScreen();
  await screen.findByText('Submitted');

  server.verification.decideApplication(application.id, {
    decision: 'rejected',
    comment: 'Send meter readings',
  });
  act(() => emitLiveEvent({ type: 'verification_changed', venueId: venue.id }));

  expect(await screen.findByText('Send meter readings')).toBeOnTheScreen();
});

test('before the reapplication date, the date replaces Submit', async () => {
  const { verification, openScreen } = await setUpVenue();
  verification.state = 'rejected';
  verification.submissionBlocker = 'reapplication_too_early';
  verification.submissionOpensOn = '2027-02-12';

  await openScreen();

  expect(await screen.findByText('Apply from 12 February 2027')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Submit' })).not.toBeOnTheScreen();
});

test('a response that has outlived verifiedUntil reads expired and has no badge', async () => {
  const { verification, openScreen } = await setUpVenue();
  Object.assign(verification, { state: 'verified', rating: 4, verifiedUntil: '2020-06-15' });

  await openScreen();

  expect(await screen.findByText('Your badge ended on 15 June 2020')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/rated 4.0/)).not.toBeOnTheScreen();
});

import { createTestServices, emitLiveEvent, renderApp, startTestServer } from '@dev/testing';
import { pressButton } from '@dev/testing/pressButton';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

async function createVenueOwner() {
  const server = await startTestServer();
  const user = server.state.createUser();
  const venueId = server.state.createVenue({ ownerId: user.id }).id;
  const services = createTestServices();
  return {
    server,
    venueId,
    services,
    returnUrl: `fernfork://meta-connect?venueId=${venueId}&connectCode=code`,
    openScreen: () => renderApp(server, { user, services, path: `/my-venues/${venueId}/social` }),
    emitConnectionChange: () =>
      act(() => emitLiveEvent({ type: 'meta_connection_changed', venueId })),
  };
}

test('acceptance check 12: a sync with revoked access shows Failed, the message and Reconnect', async () => {
  const { server, venueId, openScreen, emitConnectionChange } = await createVenueOwner();
  server.social.connectPage(venueId);
  server.social.finishSync(venueId);
  await openScreen();

  await pressButton('Sync now');
  await screen.findByText('Syncing');
  server.social.finishSync(venueId, {
    syncState: 'failed',
    failureMessage: 'Access was revoked.',
    needsReconnect: true,
  });
  emitConnectionChange();

  expect(await screen.findByText('Access was revoked.')).toBeOnTheScreen();
  expect(screen.getByText('Failed')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Reconnect' })).toBeOnTheScreen();
});

test('the only Page is selected when the browser returns', async () => {
  const { services, returnUrl, openScreen } = await createVenueOwner();
  services.authBrowser.openAuthSession.mockResolvedValue(returnUrl);
  await openScreen();

  await pressButton('Connect Facebook Page');

  expect(await screen.findByRole('radio', { name: 'The Fern on Facebook' })).toBeChecked();
});

test('the deep link completes a login whose browser session was dismissed', async () => {
  const { returnUrl, openScreen } = await createVenueOwner();
  const app = await openScreen();
  await pressButton('Connect Facebook Page');

  await app.openUrl(returnUrl);
  await pressButton('Connect this Page');

  expect(await screen.findByText('Syncing')).toBeOnTheScreen();
});

test('a login with no Pages offers to log in again', async () => {
  const { server, returnUrl, openScreen } = await createVenueOwner();
  server.social.pages.length = 0;
  const app = await openScreen();

  await app.openUrl(returnUrl);

  expect(await screen.findByText('No Pages found')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Log in again' })).toBeOnTheScreen();
});

test('without Meta credentials Facebook is a plain link', async () => {
  const { server, venueId, openScreen } = await createVenueOwner();
  server.social.getSettings(venueId).isMetaSyncAvailable = false;

  await openScreen();

  expect(await screen.findByLabelText('Facebook')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Connect Facebook Page' })).toBeNull();
});

test('a sync result keeps the link that is being typed', async () => {
  const { server, venueId, openScreen, emitConnectionChange } = await createVenueOwner();
  server.social.connectPage(venueId);
  await openScreen();
  await userEvent.type(await screen.findByLabelText('Instagram'), '@fern');

  server.social.getSettings(venueId).urls.meta = 'https://www.facebook.com/fern';
  server.social.finishSync(venueId);
  emitConnectionChange();

  await screen.findByText('Synced');
  expect(screen.getByLabelText('Instagram')).toHaveDisplayValue('@fern');
});

test('a failed disconnection closes its dialog, which would cover the toast', async () => {
  const { server, venueId, openScreen } = await createVenueOwner();
  server.social.connectPage(venueId);
  const app = await openScreen();
  await pressButton('Disconnect');
  await app.setOnline(false);

  await userEvent.press(screen.getAllByRole('button', { name: 'Disconnect' }).at(-1)!);

  expect(await screen.findByText(/needs a network connection/)).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull());
});

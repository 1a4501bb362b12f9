import { renderApp, startTestServer } from '@dev/testing';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

const SAVE_MOSS = { name: 'Save Moss to favourites' };
const REMOVE_MOSS = { name: 'Remove Moss from favourites' };
const EMPTY_MESSAGE = 'Tap the heart on a venue to save it.';
const PENDING_MARK = { name: 'Waiting to sync' };

async function createDinerAndVenue() {
  const server = await startTestServer();
  const user = server.state.createUser();
  const venue = server.state.createVenue({ name: 'Moss' });
  const listSavedNames = () =>
    server.favourites.listFavourites(user.id).map((favourite) => favourite.venue.name);
  return { server, user, venue, listSavedNames };
}

async function pressButton(options: { name: string }) {
  await userEvent.press(await screen.findByRole('button', options));
}

test('acceptance check 3: a saved venue appears in Favourites, and swiping it away empties the list', async () => {
  const { server, user, listSavedNames } = await createDinerAndVenue();
  await renderApp(server, { user });

  await pressButton(SAVE_MOSS);
  await userEvent.press(screen.getByRole('tab', { name: 'Favourites' }));
  await waitFor(() => expect(listSavedNames()).toEqual(['Moss']));
  fireEvent(await screen.findByText('Moss'), 'swipeableWillOpen');

  expect(await screen.findByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  await waitFor(() => expect(listSavedNames()).toEqual([]));
});

test('acceptance check 11: an offline toggle shows a pending mark and syncs on reconnection', async () => {
  const { server, user, listSavedNames } = await createDinerAndVenue();
  const app = await renderApp(server, { user });
  await screen.findByText('Moss');
  await app.setOnline(false);

  await pressButton(SAVE_MOSS);
  expect(screen.getByRole('img', PENDING_MARK)).toBeOnTheScreen();
  await app.setOnline(true);

  await waitFor(() => expect(listSavedNames()).toEqual(['Moss']));
  expect(screen.queryByRole('img', PENDING_MARK)).toBeNull();
  expect(screen.getByRole('button', REMOVE_MOSS)).toBeOnTheScreen();
});

test('toggling on, off and on while offline survives a restart and sends one PUT', async () => {
  const { server, user, listSavedNames } = await createDinerAndVenue();
  const app = await renderApp(server, { user });
  await screen.findByText('Moss');
  await app.setOnline(false);
  for (const button of [SAVE_MOSS, REMOVE_MOSS, SAVE_MOSS]) await pressButton(button);

  await app.restart('/favourites');
  expect(await screen.findByText('Waiting to sync')).toBeOnTheScreen();
  await app.setOnline(true);

  await waitFor(() => expect(listSavedNames()).toEqual(['Moss']));
  expect(screen.queryByText('Waiting to sync')).toBeNull();
  expect(server.getRequests('PUT', '/v1/me/favourites')).toHaveLength(1);
  expect(server.getRequests('DELETE', '/v1/me/favourites')).toHaveLength(0);
});

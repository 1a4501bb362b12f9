import type { FakeServer } from '@dev/fakeServer/FakeServer';
import type { FakeUser } from '@dev/fakeServer/state';
import { renderApp, startTestServer } from '@dev/testing';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { type ComponentType, Profiler } from 'react';

import type { VenueSummary } from '@/lib/api/generated';
import { usePendingFavouritesStore } from '@/stores/pendingFavourites';
import { useSessionStore } from '@/stores/session';

const renderedCardNames = new Set<string>();

function mockRecordRenders(Card: ComponentType<{ venue: VenueSummary }>) {
  return function ProfiledCard(props: { venue: VenueSummary }) {
    return (
      <Profiler id={props.venue.name} onRender={(name) => renderedCardNames.add(name)}>
        <Card {...props} />
      </Profiler>
    );
  };
}

jest.mock('@/components/discovery/VenueCard', () => ({
  VenueCard: mockRecordRenders(jest.requireActual('@/components/discovery/VenueCard').VenueCard),
}));

let server: FakeServer;
let user: FakeUser;

beforeEach(async () => {
  server = await startTestServer();
  user = server.state.createUser();
});

const listSavedNames = ({ id }: FakeUser) =>
  server.favourites.listFavourites(id).map(({ venue }) => venue.name);

async function saveVenue(name: string) {
  await userEvent.press(await screen.findByRole('button', { name: `Save ${name} to favourites` }));
}

async function waitForEmptyQueue() {
  await waitFor(() => expect(usePendingFavouritesStore.getState().changes).toEqual([]));
}

async function startSession({ id, accessToken }: FakeUser) {
  await act(async () => useSessionStore.getState().startSession({ userId: id, accessToken }));
}

test('toggling a heart re-renders only its own card', async () => {
  const savedVenue = server.state.createVenue({ name: 'Birch' });
  server.favourites.addFavourite(user.id, savedVenue.id);
  server.state.createVenue({ name: 'Moss' });
  server.state.createVenue({ name: 'Reed' });
  await renderApp(server, { user });
  await screen.findByRole('button', { name: 'Remove Birch from favourites' });
  renderedCardNames.clear();

  await saveVenue('Moss');
  await waitForEmptyQueue();

  expect([...renderedCardNames]).toEqual(['Moss']);
});

test('Undo restores a removed favourite', async () => {
  server.favourites.addFavourite(user.id, server.state.createVenue({ name: 'Moss' }).id);
  await renderApp(server, { user, path: '/favourites' });
  await userEvent.press(await screen.findByRole('button', { name: 'Remove Moss from favourites' }));

  await userEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(await screen.findByText('Moss')).toBeOnTheScreen();
  await waitForEmptyQueue();
  expect(listSavedNames(user)).toEqual(['Moss']);
});

test('a hidden venue stays in the list, marked Unavailable', async () => {
  server.favourites.addFavourite(user.id, server.state.createVenue({ isAvailable: false }).id);

  await renderApp(server, { user, path: '/favourites' });

  expect(await screen.findByText('Unavailable')).toBeOnTheScreen();
});

test('the list is readable offline after a restart', async () => {
  server.favourites.addFavourite(user.id, server.state.createVenue({ name: 'Moss' }).id);
  const app = await renderApp(server, { user, path: '/favourites' });
  await screen.findByText('Moss');

  await app.setOnline(false);
  await app.restart('/favourites');

  expect(await screen.findByText('Moss')).toBeOnTheScreen();
});

test('a failed first load shows the error and not the empty list', async () => {
  server.refuseRequests('GET', '/v1/me/favourites', 503, {
    code: 'service_unavailable',
    message: 'Try later.',
  });

  await renderApp(server, { user, path: '/favourites' });

  expect(await screen.findByText('Try later.')).toBeOnTheScreen();
  expect(screen.queryByText('No favourites yet')).toBeNull();
});

test('a queued favourite whose venue was deleted is dropped and the rest sync', async () => {
  const deletedVenue = server.state.createVenue({ name: 'Birch' });
  server.state.createVenue({ name: 'Moss' });
  const app = await renderApp(server, { user });
  await screen.findByText('Moss');
  await app.setOnline(false);
  await saveVenue('Birch');
  await saveVenue('Moss');

  server.state.venues.delete(deletedVenue.id);
  await app.setOnline(true);

  expect(await screen.findByText('Couldn’t save Birch')).toBeOnTheScreen();
  await waitForEmptyQueue();
  expect(listSavedNames(user)).toEqual(['Moss']);
});

test('a toggle that the server fails to store is marked and sent again', async () => {
  server.state.createVenue({ name: 'Moss' });
  const stopRefusing = server.refuseRequests('PUT', '/v1/me/favourites/{venueId}', 503, {
    code: 'service_unavailable',
    message: 'Try later.',
  });
  await renderApp(server, { user });

  await saveVenue('Moss');
  await screen.findByRole('img', { name: 'Waiting to sync' });
  stopRefusing();

  await waitFor(() => expect(listSavedNames(user)).toEqual(['Moss']));
});

describe('a favourite queued when the token expires', () => {
  beforeEach(async () => {
    server.state.createVenue({ name: 'Moss' });
    const app = await renderApp(server, { user });
    await screen.findByText('Moss');
    await app.setOnline(false);
    await saveVenue('Moss');
    server.auth.expireSession(user);
    await app.setOnline(true);
    await waitFor(() => expect(useSessionStore.getState().status).toBe('signedOut'));
  });

  test('syncs when the same user signs in again', async () => {
    await startSession(user);

    await waitFor(() => expect(listSavedNames(user)).toEqual(['Moss']));
  });

  test('is discarded when another user signs in', async () => {
    const otherUser = server.state.createUser();

    await startSession(otherUser);

    await waitForEmptyQueue();
    expect(listSavedNames(otherUser)).toEqual([]);
  });
});

import type { FakeUser } from '@dev/fakeServer/state';
import { createTestServices, renderApp, startTestServer } from '@dev/testing';
import { pressButton } from '@dev/testing/pressButton';
import { screen, userEvent, waitFor, within } from '@testing-library/react-native';

import { usePendingFavouritesStore } from '@/stores/pendingFavourites';

const SIGNED_OUT_TITLE = 'Make Fernfork yours';
const WELCOME_TITLE = 'Eat well, tread lightly';

async function createFixture(userValues: Partial<FakeUser> = {}) {
  const server = await startTestServer();
  const services = createTestServices();
  const user = server.state.createUser({ displayName: 'Nia', ...userValues });
  const { openAuthSession } = services.authBrowser;
  return {
    server,
    services,
    user,
    /** Makes the browser return the link that signs `account` in. */
    approveInBrowser: (account = user) =>
      openAuthSession.mockImplementation(async (url) => server.auth.approveSignIn(url, account)),
    /** Returns the link for the page that the app opened last. */
    createReturnLink: () =>
      server.auth.approveSignIn(openAuthSession.mock.lastCall?.[0] ?? '', user),
    countExchanges: () => server.getRequests('POST', '/oauth/token').length,
  };
}

async function waitUntilBrowserCloses(services: ReturnType<typeof createTestServices>) {
  await waitFor(() => expect(services.authBrowser.openAuthSession).toHaveBeenCalled());
  await waitFor(() => expect(screen.getByRole('button', { name: 'Sign in' })).toBeEnabled());
}

describe('Welcome', () => {
  test('is not shown again after browsing without signing in', async () => {
    const { server } = await createFixture();
    const app = await renderApp(server, { isFirstLaunch: true });

    await pressButton('Browse without signing in');
    await app.restart();

    expect(await screen.findByRole('tab', { name: 'Discover' })).toBeSelected();
    expect(screen.queryByText(WELCOME_TITLE)).toBeNull();
  });

  test('takes an existing account to Discover and stores its token', async () => {
    const { server, services, user, approveInBrowser } = await createFixture();
    approveInBrowser();
    await renderApp(server, { services, isFirstLaunch: true });

    await pressButton('Sign in');

    expect(await screen.findByRole('tab', { name: 'Discover' })).toBeSelected();
    expect(await services.tokenStore.getToken()).toBe(user.accessToken);
  });

  test('a token that survived a reinstall is cleared', async () => {
    const { server, services, user } = await createFixture();
    await services.tokenStore.setToken(user.accessToken);

    await renderApp(server, { services, isFirstLaunch: true });

    expect(await screen.findByText(WELCOME_TITLE)).toBeOnTheScreen();
    expect(await services.tokenStore.getToken()).toBeNull();
  });
});

describe('the return link', () => {
  test('signs in with one exchange when the browser reports a dismissal and the link also arrives', async () => {
    const { server, services, createReturnLink, countExchanges } = await createFixture();
    const app = await renderApp(server, { services, path: '/profile' });
    await pressButton('Sign in');
    await waitUntilBrowserCloses(services);

    const link = createReturnLink();
    await app.openUrl(link);
    await app.openUrl(link);

    expect(await screen.findByRole('heading', { name: 'Nia' })).toBeOnTheScreen();
    expect(countExchanges()).toBe(1);
  });

  test('signs in after the app was killed while the browser was open', async () => {
    const { server, services, user, createReturnLink } = await createFixture();
    const app = await renderApp(server, { services, isFirstLaunch: true });
    await pressButton('Sign in');
    await waitUntilBrowserCloses(services);

    await app.restart(createReturnLink().replace('fernfork:/', ''));

    expect(await screen.findByRole('tab', { name: 'Discover' })).toBeSelected();
    expect(await services.tokenStore.getToken()).toBe(user.accessToken);
  });

  test('is ignored when its state belongs to another request', async () => {
    const { server, services, countExchanges } = await createFixture();
    services.authBrowser.openAuthSession.mockResolvedValue(
      'fernfork://sign-in?code=abc&state=other',
    );
    await renderApp(server, { services, path: '/profile' });

    await pressButton('Sign in');
    await waitUntilBrowserCloses(services);

    expect(countExchanges()).toBe(0);
  });

  test('shows an error when the exchange is refused', async () => {
    const { server, services, approveInBrowser } = await createFixture();
    approveInBrowser();
    server.refuseRequests('POST', '/oauth/token', 400, { code: 'bad_request', message: 'Refused' });
    await renderApp(server, { services, path: '/profile' });

    await pressButton('Sign in');

    expect(await screen.findByText('We couldn’t finish signing you in')).toBeOnTheScreen();
  });
});

test('signing in offline says that it needs the network', async () => {
  const { server, services } = await createFixture();
  const app = await renderApp(server, { services, path: '/profile' });
  await app.setOnline(false);

  await pressButton('Sign in');

  expect(await screen.findByText(/Signing in needs a network connection/)).toBeOnTheScreen();
  expect(services.authBrowser.openAuthSession).not.toHaveBeenCalled();
});

describe('profile setup', () => {
  test('comes first for a new account, and then the tapped action completes', async () => {
    const { server, services, user, approveInBrowser } = await createFixture({ displayName: null });
    const venue = server.state.createVenue({ name: 'Moss' });
    approveInBrowser();
    await renderApp(server, { services, path: `/venues/${venue.id}` });

    await pressButton('Save Moss to favourites');
    await userEvent.paste(await screen.findByLabelText('Display name'), 'Nia');
    await pressButton('Continue');

    expect(
      await screen.findByRole('button', { name: 'Remove Moss from favourites' }),
    ).toBeOnTheScreen();
    await waitFor(() => expect(server.favourites.listFavourites(user.id)).toHaveLength(1));
  });

  test('resumes at launch, and going back offers to sign out', async () => {
    const { server, user } = await createFixture({ displayName: null });
    await renderApp(server, { user, path: '/profile' });

    await pressButton('Back');
    await pressButton('Sign out');

    expect(await screen.findByText(SIGNED_OUT_TITLE)).toBeOnTheScreen();
  });
});

describe('an expired session with a queued favourite', () => {
  async function expireSessionWhileOffline() {
    const fixture = await createFixture();
    const { server, services, user } = fixture;
    const venue = server.state.createVenue({ name: 'Moss' });
    const app = await renderApp(server, { services, user, path: `/venues/${venue.id}` });
    await screen.findByRole('button', { name: 'Save Moss to favourites' });
    await app.setOnline(false);
    await pressButton('Save Moss to favourites');
    server.auth.expireSession(user);
    await app.setOnline(true);
    await screen.findByText(/You’ve been signed out/);
    return fixture;
  }

  test('returns to sign-in, and syncs the favourite for the same user', async () => {
    const { server, user, approveInBrowser } = await expireSessionWhileOffline();
    approveInBrowser();

    await pressButton('Sign in');

    await waitFor(() => expect(server.favourites.listFavourites(user.id)).toHaveLength(1));
    expect(
      await screen.findByRole('button', { name: 'Remove Moss from favourites' }),
    ).toBeOnTheScreen();
  });

  test('discards the favourite and the open screens for another user', async () => {
    const { server, approveInBrowser } = await expireSessionWhileOffline();
    const otherUser = server.state.createUser();
    approveInBrowser(otherUser);

    await pressButton('Sign in');

    expect(await screen.findByRole('tab', { name: 'Discover' })).toBeSelected();
    expect(usePendingFavouritesStore.getState().changes).toEqual([]);
    expect(server.favourites.listFavourites(otherUser.id)).toEqual([]);
  });
});

test('an unsaved form is discarded when another user signs in after expiry', async () => {
  const { server, services, user, approveInBrowser } = await createFixture();
  await renderApp(server, { services, user, path: '/profile/edit' });
  await userEvent.paste(await screen.findByLabelText('Display name'), 'Nia Jones');
  server.auth.expireSession(user);
  await pressButton('Save');
  await screen.findByText(/You’ve been signed out/);
  approveInBrowser(server.state.createUser());

  await pressButton('Sign in');

  expect(await screen.findByRole('tab', { name: 'Discover' })).toBeSelected();
  expect(screen.queryByDisplayValue('Nia Jones', { includeHiddenElements: true })).toBeNull();
});

test('signing out clears the token and revokes it on the server', async () => {
  const { server, services, user } = await createFixture();
  const { accessToken } = user;
  await renderApp(server, { services, user, path: '/profile' });

  await pressButton(/^Sign out/);
  const dialog = within(screen.getByLabelText('Sign out?'));
  await userEvent.press(dialog.getByRole('button', { name: 'Sign out' }));

  expect(await screen.findByText(SIGNED_OUT_TITLE)).toBeOnTheScreen();
  expect(await services.tokenStore.getToken()).toBeNull();
  await waitFor(() => expect(user.accessToken).not.toBe(accessToken));
});

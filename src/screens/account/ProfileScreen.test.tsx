import type { FakeUser } from '@dev/fakeServer/state';
import { createTestServices, renderApp, startTestServer } from '@dev/testing';
import { pressButton } from '@dev/testing/pressButton';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

async function openProfile(userValues: Partial<FakeUser> = {}) {
  const server = await startTestServer();
  const services = createTestServices();
  const user = server.state.createUser({ displayName: 'Nia', ...userValues });
  const app = await renderApp(server, { user, services, path: '/profile' });
  await screen.findByRole('heading', { name: 'Nia' });
  return { server, services, user, app };
}

async function enterDisplayName(displayName: string) {
  await pressButton('Edit profile');
  await userEvent.paste(await screen.findByLabelText('Display name'), displayName);
}

test.each([
  { isReviewer: false, expectedTools: ['Manage my venue'] },
  { isReviewer: true, expectedTools: ['Manage my venue', 'Guidance hub', 'Reviewer queue'] },
])(
  'offers $expectedTools when isReviewer is $isReviewer',
  async ({ isReviewer, expectedTools }) => {
    await openProfile({ isReviewer });

    const tools = ['Manage my venue', 'Guidance hub', 'Reviewer queue'];
    expect(tools.filter((title) => screen.queryByText(title))).toEqual(expectedTools);
  },
);

test('offers the guidance hub on return, once the user owns a venue', async () => {
  const { server, user } = await openProfile();
  await pressButton('About Fernfork');
  server.state.createVenue({ ownerId: user.id });

  await pressButton('Back');

  expect(await screen.findByText('Guidance hub')).toBeOnTheScreen();
});

test('shows the profile after an offline restart', async () => {
  const { app } = await openProfile();

  await app.setOnline(false);
  await app.restart('/profile');

  expect(await screen.findByRole('heading', { name: 'Nia' })).toBeOnTheScreen();
});

describe('editing', () => {
  test('shows the saved name on return', async () => {
    await openProfile();
    await enterDisplayName('Nia Evans');

    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Nia Evans' })).toBeOnTheScreen();
  });

  test('refuses a one-letter name without a request', async () => {
    const { server } = await openProfile();
    await enterDisplayName(' N ');

    await pressButton('Save');

    expect(await screen.findByText('Use at least 2 characters.')).toBeOnTheScreen();
    expect(server.getRequests('PATCH', '/v1/me')).toEqual([]);
  });

  test('keeps the form when saving offline', async () => {
    const { app } = await openProfile();
    await enterDisplayName('Nia Evans');
    await app.setOnline(false);

    await pressButton('Save');

    expect(await screen.findByText(/This needs a network connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Nia Evans');
  });

  test('asks before discarding changes', async () => {
    await openProfile();
    await enterDisplayName('Nia Evans');

    await pressButton('Back');

    expect(await screen.findByRole('heading', { name: /Discard/ })).toBeOnTheScreen();
  });
});

test('hands the downloaded data to the share sheet', async () => {
  const { server, services } = await openProfile();
  server.router.addRoute('GET', '/v1/me/export', () => ({ favourites: [] }));

  await pressButton(/^Download my data/);

  await waitFor(() =>
    expect(services.sharing.shareJsonFile).toHaveBeenCalledWith('fernfork-data.json', {
      favourites: [],
    }),
  );
});

describe('deletion', () => {
  test('is disabled while the user is the only owner of a venue', async () => {
    const { server, user } = await openProfile();
    server.state.createVenue({ name: 'Moss', ownerId: user.id });

    await pressButton('Delete account');

    expect(await screen.findByText('Moss')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  test('keeps the user signed in when the server refuses', async () => {
    const { server, services, user } = await openProfile();
    server.refuseRequests('DELETE', '/v1/me', 409, {
      code: 'last_owner',
      message: 'Transfer first.',
    });

    await pressButton('Delete account');
    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Delete my account' })).toBeEnabled(),
    );
    await pressButton('Delete my account');
    await pressButton('Delete permanently');

    expect(await screen.findByText('Transfer first.')).toBeOnTheScreen();
    expect(await services.tokenStore.getToken()).toBe(user.accessToken);
  });
});

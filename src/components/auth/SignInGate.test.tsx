import { createTestServices, renderApp, startTestServer } from '@dev/testing';
import { pressButton } from '@dev/testing/pressButton';
import { fireEvent, screen, waitFor, act } from '@testing-library/react-native';

import { useSessionStore } from '@/stores/session';

interface FormCase {
  path: string;
  openButton?: string;
  field: string;
}

const APPLICATION_FORM = { path: 'verification', field: 'Waste note' };

/** Types into a form of a venue, then ends the session as a 401 response does. */
async function expireSessionInForm({ path, openButton, field }: FormCase) {
  const server = await startTestServer();
  const services = createTestServices();
  const owner = server.state.createUser();
  const venue = server.state.createVenue({ ownerId: owner.id });
  server.menus.createMenu(venue.id, 'Lunch');
  await renderApp(server, { user: owner, services, path: `/my-venues/${venue.id}/${path}` });
  if (openButton) await pressButton(openButton);
  fireEvent.changeText(await screen.findByLabelText(field), 'Unsaved');
  act(() => void useSessionStore.getState().expireSession());
  await screen.findByText(/You’ve been signed out/);

  async function signInAs(user: typeof owner) {
    services.authBrowser.openAuthSession.mockImplementation(async (url) =>
      server.auth.approveSignIn(url, user),
    );
    await pressButton('Sign in');
    await waitFor(() => expect(useSessionStore.getState().status).toBe('signedIn'));
  }

  return { server, owner, signInAs };
}

test.each<FormCase>([
  APPLICATION_FORM,
  { path: 'stamp-card', field: 'Reward' },
  { path: 'social', field: 'Instagram' },
  { path: 'menus', openButton: 'Add dish to Lunch', field: 'Dish name' },
])('the $path form keeps its input when the same user signs in again', async (formCase) => {
  const { owner, signInAs } = await expireSessionInForm(formCase);

  await signInAs(owner);

  expect(await screen.findByLabelText(formCase.field)).toHaveDisplayValue('Unsaved');
});

test('a form discards its input when another user signs in', async () => {
  const { server, signInAs } = await expireSessionInForm(APPLICATION_FORM);

  await signInAs(server.state.createUser());

  await waitFor(() =>
    expect(screen.queryByDisplayValue('Unsaved', { includeHiddenElements: true })).toBeNull(),
  );
});

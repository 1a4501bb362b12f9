import { screen, userEvent, within } from '@testing-library/react-native';

import { offsetNorth } from '@dev/fakeServer/handlers/discovery';
import { SW1A_1AA } from '@dev/fakeServer/state';
import { createTestServices, renderApp, startTestServer } from '@dev/testing';

test('acceptance check 1: on a fresh install, a venue 2 km away shows "2.0 km"', async () => {
  const server = await startTestServer();
  server.state.createVenue({ name: 'Moss', ...offsetNorth(SW1A_1AA, 2) });
  const services = createTestServices();
  services.location.getPermission.mockResolvedValueOnce('undetermined');
  await renderApp(server, { services, isFirstLaunch: true });

  await userEvent.press(await screen.findByRole('button', { name: 'Browse without signing in' }));

  const card = await screen.findByRole('button', { name: /^Moss/ });
  expect(within(card).getByText('2.0 km')).toBeOnTheScreen();
  expect(server.getRequests('GET', '/v1/venues')).toHaveLength(1);
});

test('acceptance check 2: with location denied, "SW1A 1AA" loads the list around it', async () => {
  const server = await startTestServer();
  server.state.createVenue({ name: 'Moss', ...offsetNorth(SW1A_1AA, 1) });
  const services = createTestServices();
  services.location.getPermission.mockResolvedValue('denied');
  await renderApp(server, { services });

  await userEvent.type(await screen.findByLabelText('Postcode or town'), 'SW1A 1AA', {
    submitEditing: true,
  });

  expect(await screen.findByText('1.0 km')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Search area: SW1A 1AA' })).toBeOnTheScreen();
});

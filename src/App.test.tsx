import { createTestServices, renderApp, startTestServer } from '@dev/testing';
import { screen, userEvent } from '@testing-library/react-native';

test('the app opens on the Discover tab', async () => {
  await renderApp(await startTestServer());

  expect(await screen.findByRole('tab', { name: 'Discover' })).toBeSelected();
});

test('a venue link opens that venue in the running app', async () => {
  const server = await startTestServer();
  const venue = server.state.createVenue({ name: 'Moss' });
  const app = await renderApp(server, { path: '/profile' });

  await app.openUrl(`fernfork://venues/${venue.id}`);

  expect(await screen.findByRole('button', { name: 'Directions' })).toBeOnTheScreen();
});

describe('after a render error', () => {
  const renderError = new Error('Map failed');
  const FailingMapView = () => {
    throw renderError;
  };
  let services: ReturnType<typeof createTestServices>;

  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const server = await startTestServer();
    services = createTestServices();
    const app = await renderApp(server, { services: { ...services, MapView: FailingMapView } });
    await app.openUrl(`fernfork://venues/${server.state.createVenue().id}`);
    await screen.findByText('Something went wrong');
  });

  afterEach(() => jest.mocked(console.error).mockRestore());

  test('the error is reported', () => {
    expect(services.crashReporter.recordError).toHaveBeenCalledWith(renderError);
  });

  test('Start again returns to Discover', async () => {
    await userEvent.press(screen.getByRole('button', { name: 'Start again' }));

    expect(await screen.findByRole('tab', { name: 'Discover' })).toBeSelected();
  });
});

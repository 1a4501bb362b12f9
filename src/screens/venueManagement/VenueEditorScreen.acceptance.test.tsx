import { createTestServices, renderApp, startTestServer } from '@dev/testing';
import { pressButton } from '@dev/testing/pressButton';
import { fireEvent, screen } from '@testing-library/react-native';

test('acceptance check 4: Publish is blocked without a photo and succeeds with one', async () => {
  const message = 'A published venue needs at least one photo.';
  const server = await startTestServer();
  const stopRefusing = server.refuseRequests('POST', '/v1/venues/{venueId}/publish', 409, {
    code: 'venue_incomplete',
    message,
    fieldErrors: { photoIds: message },
  });
  const services = createTestServices();
  services.photos.pickPhotos.mockResolvedValue(['file:///cover.jpg']);
  await renderApp(server, { user: server.state.createUser(), path: '/venue-editor', services });

  fireEvent.changeText(await screen.findByLabelText('Venue name'), 'Moss');
  await pressButton('Publish');
  expect(await screen.findAllByText(message)).not.toHaveLength(0);

  stopRefusing();
  await pressButton('Add photo');
  await pressButton('Choose from library');
  await screen.findByRole('button', { name: 'Remove photo 1' });
  await pressButton('Publish');

  expect(await screen.findByText('Published')).toBeOnTheScreen();
  expect(server.state.venues.size).toBe(1);
});

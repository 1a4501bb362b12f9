import { buildPhotoUrls } from '@dev/fakeServer/handlers/photos';
import { createTestServices, renderApp, startTestServer } from '@dev/testing';
import { pressButton } from '@dev/testing/pressButton';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';

async function openEditor(section: string, photoIds: string[] = []) {
  const server = await startTestServer();
  const user = server.state.createUser();
  const venueId = server.state.createVenue({ ownerId: user.id }).id;
  server.venueManagement.updateVenue(venueId, { photoIds });
  const app = await renderApp(server, {
    user,
    path: `/venue-editor?venueId=${venueId}&section=${section}`,
  });
  await screen.findByRole('button', { name: 'Save' });
  return { server, app, venueId, getVenue: () => server.venueManagement.getManagedVenue(venueId) };
}

test('a server error appears beside its field, and the input stays', async () => {
  const { server } = await openEditor('contact');
  server.refuseRequests('PATCH', '/v1/venues/{venueId}', 422, {
    code: 'invalid_input',
    message: 'Invalid',
    fieldErrors: { website: 'Enter a web address, like example.org.' },
  });

  fireEvent.changeText(screen.getByLabelText('Website'), 'my cafe');
  await pressButton('Save');

  expect(await screen.findByHintText('Enter a web address, like example.org.')).toHaveDisplayValue(
    'my cafe',
  );
});

test('input that failed to save offline is saved after reconnecting', async () => {
  const { app, getVenue } = await openEditor('basics');
  fireEvent.changeText(screen.getByLabelText('Description'), 'Soup');
  await app.setOnline(false);
  await pressButton('Save');
  await screen.findByText(/This needs a network connection/);

  await app.setOnline(true);
  await pressButton('Save');

  await screen.findByText('Changes saved');
  expect(getVenue().description).toBe('Soup');
});

test('a retry of a failed creation repeats its request ID', async () => {
  const server = await startTestServer();
  const stopRefusing = server.refuseRequests('POST', '/v1/venues', 503, {
    code: 'service_unavailable',
    message: 'Unavailable',
  });
  await renderApp(server, { user: server.state.createUser(), path: '/venue-editor' });
  fireEvent.changeText(await screen.findByLabelText('Venue name'), 'Moss');
  await pressButton('Save draft');
  await screen.findByText('Unavailable');

  stopRefusing();
  await pressButton('Save draft');

  await screen.findByText('Draft saved');
  const [firstRequest, secondRequest] = server.getRequests('POST', '/v1/venues');
  expect(firstRequest?.body).toHaveProperty('requestId', expect.any(String));
  expect(secondRequest?.body).toEqual(firstRequest?.body);
});

test('a failed upload blocks saving and keeps the other input', async () => {
  const server = await startTestServer();
  server.refuseRequests('POST', '/v1/photos', 503, {
    code: 'service_unavailable',
    message: 'Unavailable',
  });
  const services = createTestServices();
  services.photos.pickPhotos.mockResolvedValue(['file:///cover.jpg']);
  await renderApp(server, { user: server.state.createUser(), path: '/venue-editor', services });
  fireEvent.changeText(await screen.findByLabelText('Venue name'), 'Moss');
  await pressButton('Add photo');
  await pressButton('Choose from library');
  await screen.findByRole('button', { name: 'Retry upload' });

  await pressButton('Save draft');

  expect(
    await screen.findByText('Retry or remove the photo that didn’t upload.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Venue name')).toHaveDisplayValue('Moss');
});

test('resolving a conflict keeps the edits of both owners', async () => {
  const { server, venueId, getVenue } = await openEditor('basics');
  fireEvent.changeText(screen.getByLabelText('Description'), 'Soup');
  server.venueManagement.updateVenue(venueId, { name: 'Renamed elsewhere' });

  await pressButton('Save');
  await pressButton('Save my changes');

  await screen.findByText('Changes saved');
  expect(getVenue()).toMatchObject({ name: 'Renamed elsewhere', description: 'Soup' });
});

test('resolving a conflict applies the photo changes of both owners', async () => {
  const { server, venueId, getVenue } = await openEditor('photos', [
    'removed-here',
    'removed-there',
    'kept',
  ]);
  await pressButton('Remove photo 1');
  server.venueManagement.updateVenue(venueId, {
    photoIds: ['removed-here', 'kept', 'added-there'],
  });

  await pressButton('Save');
  await pressButton('Save my changes');

  await screen.findByText('Changes saved');
  expect(getVenue().photos).toEqual([buildPhotoUrls('kept'), buildPhotoUrls('added-there')]);
});

test('hours are copied to the chosen days only', async () => {
  const { getVenue } = await openEditor('hours');
  await pressButton('Add hours for Monday');
  fireEvent.changeText(screen.getByLabelText('Monday closing time 1'), '15:30');

  await pressButton('Copy to other days');
  await userEvent.press(await screen.findByRole('checkbox', { name: 'Sunday' }));
  await pressButton('Copy hours');
  await pressButton('Save');

  await screen.findByText('Changes saved');
  expect(getVenue().hours).toEqual(
    [0, 1, 2, 3, 4, 5].map((day) => ({ day, open: '09:00', close: '15:30' })),
  );
});

test('leaving a changed form asks first', async () => {
  await openEditor('basics');
  fireEvent.changeText(screen.getByLabelText('Description'), 'Soup');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Soup');
});

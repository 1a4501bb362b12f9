import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { useDiscoverStore } from '@/stores/discover';
import { offsetNorth } from '@dev/fakeServer/handlers/discovery';
import { SW1A_1AA } from '@dev/fakeServer/state';
import { createTestServices, renderApp, startTestServer } from '@dev/testing';
import { pressButton } from '@dev/testing/pressButton';

const LEEDS = { kind: 'named', label: 'Leeds', lat: 53.8, lng: -1.55 } as const;

function createServicesWithoutLocation() {
  const services = createTestServices();
  services.location.getPermission.mockResolvedValue('blocked');
  return services;
}

describe('search area', () => {
  test('the device position takes precedence over the home postcode', async () => {
    const server = await startTestServer();
    await renderApp(server, { user: server.state.createUser({ homePostcode: 'M1 1AE' }) });

    expect(await screen.findByRole('button', { name: 'Search area: Near you' })).toBeOnTheScreen();
  });

  test('the home postcode is used when location is denied', async () => {
    const server = await startTestServer();
    const user = server.state.createUser({ homePostcode: 'M1 1AE' });
    await renderApp(server, { user, services: createServicesWithoutLocation() });

    expect(await screen.findByRole('button', { name: 'Search area: M1 1AE' })).toBeOnTheScreen();
  });

  test('a chosen area takes precedence over the device position, also after a restart', async () => {
    const server = await startTestServer();
    const app = await renderApp(server);

    await pressButton('Search area: Near you');
    await userEvent.paste(screen.getByLabelText('Postcode or town'), 'm11ae');
    await pressButton('M1 1AE, Postcode');
    await app.restart();

    expect(await screen.findByRole('button', { name: 'Search area: M1 1AE' })).toBeOnTheScreen();
  });

  test('"Use my location" replaces a chosen area', async () => {
    const server = await startTestServer();
    useDiscoverStore.getState().chooseArea(LEEDS);
    await renderApp(server);

    await pressButton('Search area: Leeds');
    await pressButton('Use my location');

    expect(await screen.findByRole('button', { name: 'Search area: Near you' })).toBeOnTheScreen();
  });

  test('"Use my location" offers Settings when the permission is blocked', async () => {
    await renderApp(await startTestServer(), { services: createServicesWithoutLocation() });

    await pressButton('Use my location');

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });

  test('a late position does not replace an area that was typed meanwhile', async () => {
    const services = createTestServices();
    let resolvePosition = () => {};
    services.location.getLastKnownPosition.mockReturnValue(
      new Promise((resolve) => (resolvePosition = () => resolve(SW1A_1AA))),
    );
    useDiscoverStore.getState().chooseArea(LEEDS);
    await renderApp(await startTestServer(), { services });
    await pressButton('Search area: Leeds');
    await pressButton('Use my location');
    await userEvent.paste(screen.getByLabelText('Postcode or town'), 'm11ae');
    await pressButton('M1 1AE, Postcode');

    await act(async () => resolvePosition());

    expect(useDiscoverStore.getState().chosenArea).toMatchObject({ label: 'M1 1AE' });
  });

  test('a permission granted in Settings applies on return to the app', async () => {
    const services = createServicesWithoutLocation();
    useDiscoverStore.getState().chooseArea(LEEDS);
    await renderApp(await startTestServer(), { services });
    await pressButton('Search area: Leeds');
    await pressButton('Use my location');
    await screen.findByRole('button', { name: 'Open Settings' });

    focusManager.setFocused(false);
    services.location.getPermission.mockResolvedValue('granted');
    focusManager.setFocused(true);

    expect(await screen.findByRole('button', { name: 'Search area: Near you' })).toBeOnTheScreen();
  });

  test('the area sheet does not cover a screen that a link opens', async () => {
    const app = await renderApp(await startTestServer());
    await pressButton('Search area: Near you');

    await app.openUrl('fernfork://about');

    await screen.findByText('Version 1.0.0');
    expect(screen.queryByLabelText('Postcode or town', { includeHiddenElements: true })).toBeNull();
  });

  test('a name that several towns share is listed with counties and never chosen automatically', async () => {
    const server = await startTestServer();
    await renderApp(server, { services: createServicesWithoutLocation() });

    await userEvent.type(await screen.findByLabelText('Postcode or town'), 'Newport', {
      submitEditing: true,
    });

    expect(await screen.findByRole('button', { name: 'Newport, Isle of Wight' })).toBeOnTheScreen();
    expect(server.getRequests('GET', '/v1/venues')).toEqual([]);
  });

  test('an unknown postcode shows "Address not found"', async () => {
    await renderApp(await startTestServer(), { services: createServicesWithoutLocation() });

    await userEvent.paste(await screen.findByLabelText('Postcode or town'), 'ZZ9 9ZZ');

    expect(await screen.findByText('Address not found')).toBeOnTheScreen();
  });
});

describe('results', () => {
  test('an empty 10 km search can be widened to 25 km', async () => {
    const server = await startTestServer();
    server.state.createVenue(offsetNorth(SW1A_1AA, 18));
    await renderApp(server);

    expect(await screen.findByText('No venues within 10 km')).toBeOnTheScreen();
    await pressButton('Widen to 25 km');

    expect(await screen.findByText('18.0 km')).toBeOnTheScreen();
  });

  test('an empty 25 km search offers another area', async () => {
    await renderApp(await startTestServer());

    await pressButton('Widen to 25 km');
    await screen.findByText('No venues within 25 km');
    await pressButton('Choose another area');

    expect(screen.getByLabelText('Postcode or town')).toBeOnTheScreen();
  });

  test('filters that match nothing say so and can be cleared', async () => {
    const server = await startTestServer();
    server.state.createVenue({ name: 'Moss' });
    await renderApp(server);

    await userEvent.press(await screen.findByRole('checkbox', { name: 'Verified only' }));
    expect(await screen.findByText('No venues match your filters')).toBeOnTheScreen();
    await pressButton('Clear filters');

    expect(await screen.findByText('Moss')).toBeOnTheScreen();
  });

  test('every filter, the sort and the name are sent to the server', async () => {
    const server = await startTestServer();
    await renderApp(server);

    await userEvent.press(await screen.findByRole('checkbox', { name: 'Open now' }));
    for (const [chipName, optionName] of [
      [/^Type/, 'Bar'],
      [/^Rating/, '4.0 and above'],
      [/^Diet/, 'Vegan dishes'],
      [/^Sort/, 'Verified first'],
    ] as const) {
      await pressButton(chipName);
      await userEvent.press(screen.getByRole('radio', { name: optionName }));
    }
    await userEvent.paste(screen.getByLabelText('Search venues by name'), ' 100% ');

    await waitFor(() =>
      expect(
        Object.fromEntries(server.getRequests('GET', '/v1/venues').at(-1)?.query ?? []),
      ).toMatchObject({
        openNow: 'true',
        type: 'bar',
        minRating: '4',
        diet: 'vegan',
        sort: 'relevance',
        query: '100%',
      }),
    );
  });

  test('reaching the end of the list loads the next page', async () => {
    const server = await startTestServer();
    for (let index = 0; index < 25; index++) server.state.createVenue();
    await renderApp(server);

    fireEvent(await screen.findByTestId('venue-list'), 'endReached');

    expect(await screen.findByText('25 venues within 10 km')).toBeOnTheScreen();
  });

  test('the map adds the pins of the next page on request', async () => {
    const server = await startTestServer();
    for (let index = 0; index < 25; index++) server.state.createVenue({ name: `Venue ${index}` });
    useDiscoverStore.getState().setView('map');
    await renderApp(server);

    await pressButton('Show more venues');

    expect(await screen.findByText('Venue 24')).toBeOnTheScreen();
  });

  test('a pin opens a preview, which opens the venue', async () => {
    const server = await startTestServer();
    server.state.createVenue({ name: 'Moss' });
    await renderApp(server);

    await pressButton('Map');
    await pressButton(/^Moss/);
    await pressButton(/Cafe · 0.0 km/);

    expect(await screen.findByRole('button', { name: 'Directions' })).toBeOnTheScreen();
  });

  test('pull to refresh searches around the new position', async () => {
    const server = await startTestServer();
    server.state.createVenue();
    const services = createTestServices();
    await renderApp(server, { services });
    await screen.findByText('0.0 km');

    services.location.getCurrentPosition.mockResolvedValue(offsetNorth(SW1A_1AA, 3));
    await act(async () => screen.getByTestId('venue-list').props.refreshControl.props.onRefresh());

    expect(await screen.findByText('3.0 km')).toBeOnTheScreen();
  });
});

describe('without a connection', () => {
  test('after an offline restart elsewhere, the last results show with their area and age', async () => {
    const server = await startTestServer();
    server.state.createVenue({ name: 'Moss' });
    const services = createTestServices();
    const app = await renderApp(server, { services });
    await screen.findByText('Moss');

    await app.setOnline(false);
    services.location.getCurrentPosition.mockResolvedValue(offsetNorth(SW1A_1AA, 200));
    await app.restart();

    expect(await screen.findByText('Moss')).toBeOnTheScreen();
    expect(
      screen.getByText(/You’re offline. Showing results near your last location from .+ ago/),
    ).toBeOnTheScreen();
  });

  test('an unreachable server gives the cached list with a banner', async () => {
    const server = await startTestServer();
    server.state.createVenue({ name: 'Moss' });
    const app = await renderApp(server);
    await screen.findByText('Moss');

    server.isReachable = false;
    await app.restart();

    expect(await screen.findByText(/We couldn’t refresh/)).toBeOnTheScreen();
    expect(screen.getByText('Moss')).toBeOnTheScreen();
  });

  test('an unreachable server without a cache gives the error view, whose retry loads the list', async () => {
    const server = await startTestServer();
    server.state.createVenue({ name: 'Moss' });
    server.isReachable = false;
    await renderApp(server);
    await screen.findByText('We couldn’t load this');

    server.isReachable = true;
    await pressButton('Try again');

    expect(await screen.findByText('Moss')).toBeOnTheScreen();
  });

  test('the map offers the list while offline', async () => {
    const server = await startTestServer();
    server.state.createVenue();
    const app = await renderApp(server);
    await pressButton('Map');

    await app.setOnline(false);
    await pressButton('Show the list');

    expect(screen.getByTestId('venue-list')).toBeOnTheScreen();
  });
});

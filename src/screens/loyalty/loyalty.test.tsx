import { createTestServices, emitLiveEvent, renderApp } from '@dev/testing';
import { scanText, startLoyaltyServer } from '@dev/testing/loyalty';
import { pressButton } from '@dev/testing/pressButton';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import type { StampRequest } from '@/lib/api/generated';
import { buildRewardLink, buildStampLink, formatCode } from '@/lib/loyalty/codes';

describe('scanner', () => {
  test('30 scan callbacks make one request, one toast and one haptic', async () => {
    const { server, diner, issueStampLink } = await startLoyaltyServer();
    const services = createTestServices();
    await renderApp(server, { user: diner, path: '/stamp', services });
    const camera = await screen.findByTestId('camera');
    const link = issueStampLink();

    for (let index = 0; index < 30; index += 1) fireEvent(camera, 'scan', link);

    expect(await screen.findAllByText('Stamp added')).toHaveLength(1);
    expect(server.getRequests('POST', '/v1/stamps')).toHaveLength(1);
    expect(services.haptics.playHaptic.mock.calls).toEqual([['success']]);
  });

  test.each(['https://example.org/menu', buildRewardLink('K7M2QX19')])(
    '%s is refused without a request',
    async (text) => {
      const { server, diner } = await startLoyaltyServer();
      await renderApp(server, { user: diner, path: '/stamp' });

      await scanText(text);

      expect(await screen.findByText('That isn’t a stamp code')).toBeOnTheScreen();
      expect(server.getRequests('POST', '/v1/stamps')).toEqual([]);
    },
  );

  test('a scan while offline says that stamping needs the network', async () => {
    const { server, diner, issueStampLink } = await startLoyaltyServer();
    const app = await renderApp(server, { user: diner, path: '/stamp' });
    await screen.findByTestId('camera');
    await app.setOnline(false);

    await scanText(issueStampLink());

    expect(
      await screen.findByText('You’re offline. Stamping needs a network connection.'),
    ).toBeOnTheScreen();
  });

  test('a code that is sent again after an unknown outcome keeps its request ID', async () => {
    const { server, diner, venue } = await startLoyaltyServer();
    const services = createTestServices();
    services.camera.getPermission.mockResolvedValue('blocked');
    const stopRefusing = server.refuseRequests('POST', '/v1/stamps', 504, {
      code: 'service_unavailable',
      message: 'Gateway timeout',
    });
    await renderApp(server, { user: diner, path: '/stamp', services });
    await userEvent.paste(
      await screen.findByLabelText('Stamp code'),
      server.loyalty.issueCode(venue.id).nonce,
    );
    await pressButton('Add stamp');
    await screen.findByText('Gateway timeout');
    stopRefusing();

    await pressButton('Add stamp');

    await screen.findByText('Stamp added');
    const [first, second] = server
      .getRequests('POST', '/v1/stamps')
      .map(({ body }) => body as StampRequest);
    expect(second).toEqual(first);
  });

  test('typed entry replaces a camera that fails to start', async () => {
    const { server, diner } = await startLoyaltyServer();
    await renderApp(server, { user: diner, path: '/stamp' });

    fireEvent(await screen.findByTestId('camera'), 'error');

    expect(await screen.findByLabelText('Stamp code')).toBeOnTheScreen();
  });

  test('with the camera blocked, a typed code adds a stamp', async () => {
    const { server, diner, venue } = await startLoyaltyServer();
    const services = createTestServices();
    services.camera.getPermission.mockResolvedValue('blocked');
    await renderApp(server, { user: diner, path: '/stamp', services });

    fireEvent.changeText(
      await screen.findByLabelText('Stamp code'),
      server.loyalty.issueCode(venue.id).nonce,
    );
    await pressButton('Add stamp');

    expect(await screen.findByText('Stamp added')).toBeOnTheScreen();
  });

  test('opening a stamp link stamps the card', async () => {
    const { server, diner, issueStampLink } = await startLoyaltyServer();
    const app = await renderApp(server, { user: diner, path: '/stamp-cards' });
    await screen.findByText('No stamp cards yet');

    await app.openUrl(issueStampLink());

    expect(await screen.findByText('History')).toBeOnTheScreen();
    expect(server.getRequests('POST', '/v1/stamps')).toHaveLength(1);
  });

  test('a stamp link that has expired opens the scanner', async () => {
    const { server, diner, venue } = await startLoyaltyServer();
    const path = buildStampLink(server.loyalty.issueCode(venue.id)).replace('fernfork:/', '');
    server.state.clockOffsetSeconds = 120;

    await renderApp(server, { user: diner, path });

    expect(await screen.findByText('That code has expired.')).toBeOnTheScreen();
    expect(await screen.findByTestId('camera')).toBeOnTheScreen();
  });

  test('signed out, sign-in comes before the camera', async () => {
    const { server } = await startLoyaltyServer();
    const services = createTestServices();

    await renderApp(server, { path: '/stamp', services });

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(services.camera.getPermission).not.toHaveBeenCalled();
  });
});

describe('stamp cards', () => {
  test('the tab counts waiting rewards', async () => {
    const { server, diner, venue } = await startLoyaltyServer();
    server.loyalty.createCard(diner.id, venue.id, 5);
    server.loyalty.createCard(diner.id, venue.id, 2);

    await renderApp(server, { user: diner, path: '/stamp-cards' });

    expect(await screen.findByLabelText('Stamp cards, 1 reward waiting')).toBeOnTheScreen();
  });

  test('a reward can be shown after an offline restart', async () => {
    const { server, diner, venue } = await startLoyaltyServer();
    const card = server.loyalty.createCard(diner.id, venue.id, 5);
    const app = await renderApp(server, { user: diner, path: '/stamp-cards' });
    await screen.findByText('Reward ready');
    await app.setOnline(false);

    await app.restart(`/stamp-cards/${card.id}`);

    expect(await screen.findByText(formatCode(card.rewardCode))).toBeOnTheScreen();
  });

  test('a card of a hidden venue reads "Unavailable" and offers no scan', async () => {
    const { server, diner, venue } = await startLoyaltyServer();
    const card = server.loyalty.createCard(diner.id, venue.id, 2);
    venue.isAvailable = false;

    await renderApp(server, { user: diner, path: `/stamp-cards/${card.id}` });

    expect(await screen.findByText('Unavailable')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Scan to stamp' })).toBeNull();
  });

  test('a redemption missed while disconnected appears when the socket is ready again', async () => {
    const { server, diner, venue } = await startLoyaltyServer();
    const card = server.loyalty.createCard(diner.id, venue.id, 5);
    await renderApp(server, { user: diner, path: `/stamp-cards/${card.id}` });
    await screen.findByText('Reward ready');
    server.loyalty.redeemCard(venue.id, card.rewardCode);

    act(() => emitLiveEvent({ type: 'ready' }));

    expect(await screen.findByText('Redeemed')).toBeOnTheScreen();
  });
});

describe('counter', () => {
  test('a live event confirms the stamp by name', async () => {
    const { server, diner, owner, venue } = await startLoyaltyServer();
    await renderApp(server, { user: owner, path: `/my-venues/${venue.id}/stamp-code` });
    await waitFor(() =>
      expect(server.getRequests('GET', `/v1/venues/${venue.id}/recent-stamps`)).toHaveLength(1),
    );
    server.loyalty.addStamp(diner.id, {
      nonce: server.loyalty.issueCode(venue.id).nonce,
      requestId: 'scan-1',
    });

    act(() => emitLiveEvent({ type: 'stamp_added', venueId: venue.id }));

    expect(await screen.findByText('Priya')).toBeOnTheScreen();
  });

  test('the display is bright and awake until the screen closes', async () => {
    const { server, owner, venue } = await startLoyaltyServer();
    const services = createTestServices();
    await renderApp(server, { user: owner, path: `/my-venues/${venue.id}/stamp-code`, services });
    await screen.findByRole('img', { name: 'Stamp QR code' });

    await pressButton('Back');

    expect(services.display.setFullBrightness.mock.calls).toEqual([[true], [false]]);
    expect(services.display.setKeepAwake.mock.calls).toEqual([[true], [false]]);
  });

  test('an owner switches the card on from the counter, and the code appears', async () => {
    const { server, owner, venue } = await startLoyaltyServer();
    server.loyalty.setTemplate(venue.id, { active: false });
    await renderApp(server, { user: owner, path: `/my-venues/${venue.id}/stamp-code` });

    await pressButton('Stamp card settings');
    fireEvent(await screen.findByRole('switch', { name: 'Give stamps' }), 'valueChange', true);
    await pressButton('Save');

    expect(await screen.findByRole('img', { name: 'Stamp QR code' })).toBeOnTheScreen();
  });
});

describe('settings', () => {
  test('the preview follows the form', async () => {
    const { server, owner, venue } = await startLoyaltyServer();
    await renderApp(server, { user: owner, path: `/my-venues/${venue.id}/stamp-card` });

    await userEvent.paste(await screen.findByLabelText('Reward'), 'A slice of cake');
    await pressButton('Increase Stamps needed');

    expect(screen.getByText('A slice of cake')).toBeOnTheScreen();
    expect(screen.getByText('3/6')).toBeOnTheScreen();
  });

  test('a save while offline says so and keeps the form', async () => {
    const { server, owner, venue } = await startLoyaltyServer();
    const app = await renderApp(server, { user: owner, path: `/my-venues/${venue.id}/stamp-card` });
    await userEvent.paste(await screen.findByLabelText('Reward'), 'A slice of cake');
    await app.setOnline(false);

    await pressButton('Save');

    expect(
      await screen.findByText('You’re offline. This needs a network connection.'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Reward')).toHaveDisplayValue('A slice of cake');
  });
});

import { renderApp } from '@dev/testing';
import { scanText, startLoyaltyServer } from '@dev/testing/loyalty';
import { pressButton } from '@dev/testing/pressButton';
import { screen } from '@testing-library/react-native';

import { buildRewardLink } from '@/lib/loyalty/codes';

test('acceptance check 5: the fifth stamp of five shows the reward QR', async () => {
  const { server, diner, venue, issueStampLink } = await startLoyaltyServer();
  server.loyalty.createCard(diner.id, venue.id, 4);
  await renderApp(server, { user: diner, path: '/stamp' });

  await scanText(issueStampLink());

  expect(await screen.findByRole('img', { name: 'Reward QR code' })).toBeOnTheScreen();
  expect(screen.getByText('Card complete')).toBeOnTheScreen();
});

test('acceptance check 6: a scan one hour after a stamp says "Already stamped"', async () => {
  const { server, diner, venue, issueStampLink } = await startLoyaltyServer();
  const { nonce } = server.loyalty.issueCode(venue.id);
  const card = server.loyalty.addStamp(diner.id, { nonce, requestId: 'first' });
  server.state.clockOffsetSeconds = 3600;
  await renderApp(server, { user: diner, path: '/stamp' });

  await scanText(issueStampLink());

  expect(await screen.findByText('Already stamped — try later')).toBeOnTheScreen();
  expect(card.history).toHaveLength(1);
});

test('acceptance check 7: an expired code is refused, and the scanner takes the next one', async () => {
  const { server, diner, issueStampLink } = await startLoyaltyServer();
  const expiredLink = issueStampLink();
  server.state.clockOffsetSeconds = 120;
  await renderApp(server, { user: diner, path: '/stamp' });

  await scanText(expiredLink);
  await screen.findByText('That code has expired.');
  await scanText(issueStampLink());

  expect(await screen.findByText('Stamp added')).toBeOnTheScreen();
});

test('acceptance check 8: a reward is handed over once, then "Already redeemed"', async () => {
  const { server, diner, owner, venue } = await startLoyaltyServer();
  const rewardLink = buildRewardLink(server.loyalty.createCard(diner.id, venue.id, 5).rewardCode);
  await renderApp(server, { user: owner, path: `/my-venues/${venue.id}/rewards` });

  await scanText(rewardLink);
  expect(await screen.findByText('For Priya')).toBeOnTheScreen();
  expect(screen.getByText('Free coffee')).toBeOnTheScreen();

  await pressButton('Scan next');
  await scanText(rewardLink);
  expect(await screen.findByText('Already redeemed')).toBeOnTheScreen();
});

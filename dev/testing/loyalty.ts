import { fireEvent, screen } from '@testing-library/react-native';

import { buildStampLink } from '@/lib/loyalty/codes';

import { startTestServer } from './testServer';

/** Starts a server with a diner, and a venue whose stamp card is 5 stamps for "Free coffee". */
export async function startLoyaltyServer() {
  const server = await startTestServer();
  const diner = server.state.createUser({ displayName: 'Priya' });
  const owner = server.state.createUser();
  const venue = server.state.createVenue({ ownerId: owner.id });
  server.loyalty.setTemplate(venue.id);
  const issueStampLink = () => buildStampLink(server.loyalty.issueCode(venue.id));
  return { server, diner, owner, venue, issueStampLink };
}

export async function scanText(text: string): Promise<void> {
  fireEvent(await screen.findByTestId('camera'), 'scan', text);
}

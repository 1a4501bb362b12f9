import { screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { DishDetail, VenueDetail } from '@/lib/api/generated';
import { createTestServices, renderApp, startTestServer } from '@dev/testing';

const VERIFIED_DETAIL: Partial<VenueDetail> = {
  rating: 4,
  verifiedUntil: '2999-06-15',
  verificationState: 'verified',
  categoryScores: { sourcing: 4, waste: 4, energy: 5, packaging: 3, plant_based: 4 },
};

async function renderVenueDetail(detail: Partial<VenueDetail> = {}) {
  const server = await startTestServer();
  const venue = server.state.createVenue({ name: 'Moss' });
  server.discovery.setVenueDetail(venue.id, detail);
  const services = createTestServices();
  const path = `/venues/${venue.id}`;
  const app = await renderApp(server, { path, services });
  await screen.findByRole('button', { name: 'Directions' });
  return { app, server, venue, services, path };
}

function createMenu(name: string, dishValues: Partial<DishDetail>[]) {
  const dishes = dishValues.map((values, index) => ({
    id: `${name}-${index}`,
    name: `${name} dish ${index}`,
    description: null,
    pricePence: 450,
    tags: [],
    allergens: null,
    ...values,
  }));
  return { id: name, name, active: true, sortOrder: 0, dishes };
}

test('a verified venue shows its rating by category', async () => {
  await renderVenueDetail(VERIFIED_DETAIL);

  expect(screen.getByLabelText('Verified, rated 4.0 out of 5')).toBeOnTheScreen();
  expect(screen.getByLabelText('Energy: 5 out of 5')).toBeOnTheScreen();
  expect(screen.getByText('Verified until 15 June 2999')).toBeOnTheScreen();
});

test('a cached rating is dropped after verifiedUntil', async () => {
  await renderVenueDetail({ ...VERIFIED_DETAIL, verifiedUntil: '2020-06-15' });

  expect(screen.getByText('Verification expired')).toBeOnTheScreen();
  expect(screen.queryByText('4.0')).not.toBeOnTheScreen();
});

test('"How we rate" shows the rubric and says that it is not a site visit', async () => {
  await renderVenueDetail(VERIFIED_DETAIL);

  await userEvent.press(screen.getByRole('button', { name: 'How we rate' }));

  expect(screen.getByText('Routine, with evidence')).toBeOnTheScreen();
  expect(screen.getByText(/not a site visit/)).toBeOnTheScreen();
});

test('features are labelled as stated by the venue', async () => {
  await renderVenueDetail({ features: ['surplus_donated'] });

  expect(screen.getByText('Donates surplus food')).toBeOnTheScreen();
  expect(screen.getByText('Stated by the venue')).toBeOnTheScreen();
});

test('a dish shows its price, tags and allergens, and "not provided" differs from "none"', async () => {
  const dishes: Partial<DishDetail>[] = [
    { pricePence: 1999, tags: ['low-waste'], allergens: ['milk', 'tree_nuts'] },
    { allergens: [] },
    { allergens: null },
  ];
  await renderVenueDetail({ menus: [createMenu('Lunch', dishes)] });

  for (const text of [
    '£19.99',
    'Low-waste',
    'Contains: milk, tree nuts',
    'None of the 14 listed allergens',
    'Allergens not provided',
    /speak to staff/,
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('every dish of a second, long menu can be reached', async () => {
  await renderVenueDetail({
    menus: [createMenu('Lunch', [{}]), createMenu('Dinner', Array(9).fill({}))],
  });

  await userEvent.press(screen.getByRole('radio', { name: 'Dinner' }));
  await userEvent.press(screen.getByRole('button', { name: 'Show all 9 dishes' }));

  expect(screen.getByText('Dinner dish 8')).toBeOnTheScreen();
});

test('the hours list each interval of a day in order', async () => {
  await renderVenueDetail({
    hours: [
      { day: 4, open: '18:00', close: '02:00' },
      { day: 4, open: '12:00', close: '15:00' },
    ],
  });

  expect(screen.getByText('12:00–15:00 18:00–02:00')).toBeOnTheScreen();
  expect(screen.getAllByText('Closed')).toHaveLength(6);
});

test.each([
  ['button', 'Directions', 'https://maps.apple.com/?daddr=1%20The%20Mall%2C%20SW1A%201AA%2C%20UK'],
  ['link', /^Call/, 'tel:02079460000'],
  ['link', /^Website/, 'https://example.org/'],
  ['link', /^Instagram/, 'https://instagram.com/moss'],
] as const)('the %s %s opens %s', async (role, name, expectedUrl) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderVenueDetail({
    phone: '020 7946 0000',
    website: 'https://example.org/',
    socialLinks: [{ platform: 'instagram', url: 'https://instagram.com/moss' }],
  });

  await userEvent.press(screen.getByRole(role, { name }));

  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});

test('Share sends the link to the public page', async () => {
  const { services } = await renderVenueDetail({ shareUrl: 'https://example.org/venues/1' });

  await userEvent.press(screen.getByRole('button', { name: 'Share' }));

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    'Moss on Fernfork: https://example.org/venues/1',
  );
});

test('a venue that was opened before is readable after an offline restart', async () => {
  const { app, path } = await renderVenueDetail({ description: 'Soup and bread.' });

  await app.setOnline(false);
  await app.restart(path);

  expect(await screen.findByText('Soup and bread.')).toBeOnTheScreen();
});

test('a cached venue that has since been hidden shows "Unavailable"', async () => {
  const { app, venue, path } = await renderVenueDetail();

  venue.isAvailable = false;
  await app.restart(path);

  expect(await screen.findByText('Unavailable')).toBeOnTheScreen();
});

test('an owner previews a draft, which cannot be shared', async () => {
  const server = await startTestServer();
  const user = server.state.createUser();
  const venue = server.state.createVenue({ ownerId: user.id, isAvailable: false });

  await renderApp(server, { user, path: `/venues/${venue.id}` });

  expect(
    await screen.findByText('Diners can’t see this venue until it’s published.'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share' })).not.toBeOnTheScreen();
});

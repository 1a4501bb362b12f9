import {
  buildRewardLink,
  buildStampLink,
  hasCodeLength,
  parseRewardLink,
  parseStampLink,
} from './codes';

const VENUE_ID = '5b0c1a52-6d0e-4c53-9d55-0c4f6f1f2a10';

test('a stamp link holds the venue ID and the nonce', () => {
  const text = buildStampLink({ venueId: VENUE_ID, nonce: 'K7M2QX' });

  expect(text).toBe(`fernfork://stamp?venueId=${VENUE_ID}&nonce=K7M2QX`);
  expect(parseStampLink(text)).toEqual({ venueId: VENUE_ID, nonce: 'K7M2QX' });
});

test.each([
  'https://example.org/menu',
  `https://example.org/stamp?venueId=${VENUE_ID}&nonce=K7M2QX`,
  'fernfork://stamp?venueId=1&nonce=K7M2QX',
  `fernfork://stamp?venueId=${VENUE_ID}`,
  buildRewardLink('K7M2QX19'),
])('%s is not a stamp link', (text) => {
  expect(parseStampLink(text)).toBeNull();
});

test('a stamp link is not a reward link', () => {
  expect(parseRewardLink(buildStampLink({ venueId: VENUE_ID, nonce: 'K7M2QX' }))).toBeNull();
});

test.each([
  ['k7m-2qx', true],
  [' K7M 2QX\n', true],
  ['K7M 2Q', false],
])('the length of %j ignores separators', (typedCode, expected) => {
  expect(hasCodeLength(typedCode, 6)).toBe(expected);
});

import { getCurrentRating } from './currentRating';

test.each([
  ['2027-06-15T22:59:00Z', 4.2],
  ['2027-06-15T23:00:00Z', null],
])('verified until 2027-06-15 in London, the rating at %s is %s', (now, expectedRating) => {
  const venue = { rating: 4.2, verifiedUntil: '2027-06-15' };

  expect(getCurrentRating(venue, new Date(now))).toBe(expectedRating);
});

test('a rating of 0 is a rating', () => {
  expect(getCurrentRating({ rating: 0, verifiedUntil: '2999-01-01' })).toBe(0);
});

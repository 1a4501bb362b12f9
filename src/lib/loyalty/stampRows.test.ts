import { buildStampRows } from './stampRows';

test.each([
  [5, [5]],
  [6, [6]],
  [7, [4, 3]],
  [9, [5, 4]],
  [12, [6, 6]],
])('%i stamps make rows of %j', (stampCount, expectedLengths) => {
  expect(buildStampRows(stampCount).map((row) => row.length)).toEqual(expectedLengths);
});

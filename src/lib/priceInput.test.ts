import { parsePrice } from './priceInput';

test.each([
  ['19.99', 1999],
  ['4.35', 435],
  ['£4.5', 450],
  ['4,50', 450],
  [' £ 4 ', 400],
  ['.5', 50],
  ['80p', 80],
  ['0', 0],
  ['1,250.00', 125_000],
])('price %p is %i pence', (input, pence) => {
  expect(parsePrice(input)).toEqual({ pence });
});

test.each([
  ['4.555', 'tooManyDecimals'],
  ['4,555', 'tooManyDecimals'],
  ['£', 'empty'],
  ['.', 'notANumber'],
  ['-4', 'notANumber'],
  ['4 50', 'notANumber'],
  ['4.50/6.00', 'notANumber'],
  ['1e3', 'notANumber'],
  ['10000', 'tooHigh'],
])('price %p is refused as %s', (input, error) => {
  expect(parsePrice(input)).toEqual({ error });
});

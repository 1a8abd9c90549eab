import { deriveSingular, formatCredits, formatSignedNumber } from '../currency';

it.each([
  [0, '0 leaves'],
  [1, '1 leaf'],
  [12_000, '12,000 leaves'],
])('formats %d as "%s"', (amount, expected) => {
  expect(formatCredits(amount, { currencyName: 'leaves', currencySingular: 'leaf' })).toBe(expected);
});

it('derives the singular for a family that has none', () => {
  expect(formatCredits(1, { currencyName: 'stars', currencySingular: null })).toBe('1 star');
});

it.each([
  ['berries', 'berry'],
  ['cookies', 'cookie'],
  ['gold', 'gold'],
  ['kindness', 'kindness'],
])('derives the singular of "%s" as "%s"', (currencyName, expected) => {
  expect(deriveSingular(currencyName)).toBe(expected);
});

it.each([
  [5, '+5'],
  [-1500, '−1,500'],
  [0, '0'],
])('formats %d with its sign as "%s"', (value, expected) => {
  expect(formatSignedNumber(value)).toBe(expected);
});

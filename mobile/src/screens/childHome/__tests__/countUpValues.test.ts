import { listCountUpValues } from '../header/countUpValues';

it.each([
  { start: 37, end: 42, expected: [38, 39, 40, 41, 42] },
  { start: 3, end: 0, expected: [2, 1, 0] },
  { start: 0, end: 100, expected: [13, 25, 38, 50, 63, 75, 88, 100] },
  { start: 5, end: 5, expected: [] },
])('counts from $start to $end', ({ start, end, expected }) => {
  expect(listCountUpValues(start, end)).toEqual(expected);
});

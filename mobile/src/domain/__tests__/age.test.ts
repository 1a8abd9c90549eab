import { TODAY } from '../../testing/builders';
import { getDisplayMode } from '../age';

it.each([
  [5, 'preReader'],
  [6, 'standard'],
  [12, 'standard'],
  [13, 'teen'],
])('defaults the display of a child aged %d to %s', (age, expected) => {
  expect(getDisplayMode({ birthYear: 2027 - age, displayMode: null }, TODAY)).toBe(expected);
});

it('prefers the display that a parent chose', () => {
  expect(getDisplayMode({ birthYear: 2012, displayMode: 'preReader' }, TODAY)).toBe('preReader');
});

import { NOW, TODAY } from '../../testing/builders';
import { formatDay, formatElapsedTime, formatTime } from '../dateText';

it.each([
  ['2027-01-06', 'Today'],
  ['2027-01-05', 'Yesterday'],
  ['2027-01-07', 'Tomorrow'],
  ['2027-01-02', 'Saturday 2 January'],
  ['2026-12-31', '31 December 2026'],
])('formats the day %s as "%s"', (date, expected) => {
  expect(formatDay(date, TODAY)).toBe(expected);
});

it("formats a time in the family's time zone", () => {
  expect(formatTime('2027-01-06T23:30:00Z', 'America/New_York')).toBe('18:30');
});

it.each([
  ['2027-01-06T09:05:00Z', 'Just now'],
  ['2027-01-06T08:48:00Z', '12 min ago'],
  ['2027-01-06T05:30:00Z', '3 h ago'],
  ['2027-01-05T22:00:00Z', 'Yesterday'],
])('formats the time elapsed since %s as "%s"', (timestamp, expected) => {
  expect(formatElapsedTime(timestamp, Date.parse(NOW), 'UTC')).toBe(expected);
});

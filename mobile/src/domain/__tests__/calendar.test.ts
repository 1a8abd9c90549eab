import { addDays, getLocalDate, getRecentRange, getWeek, getWeekIndex, listDates } from '../calendar';

it.each([
  ['America/New_York', '2026-08-06'],
  ['Europe/London', '2026-08-07'],
])('dates 01:00 UTC on 7 August in %s as %s', (timeZone, expected) => {
  expect(getLocalDate(Date.parse('2026-08-07T01:00:00Z'), timeZone)).toBe(expected);
});

it.each(['2027-01-04', '2027-01-09', '2027-01-10'])('puts %s in the week from Monday to Sunday', (date) => {
  expect(getWeek(date)).toEqual({ startDate: '2027-01-04', endDate: '2027-01-10' });
});

it('increments the week index between Sunday and Monday', () => {
  expect(getWeekIndex('2027-01-04') - getWeekIndex('2027-01-03')).toBe(1);
});

it('adds days across a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

it('lists each date of a range that crosses a year once', () => {
  expect(listDates(getRecentRange('2027-01-01', 3))).toEqual(['2026-12-30', '2026-12-31', '2027-01-01']);
});

it("uses the device's time zone when it does not know the family's", () => {
  const deviceNoon = new Date(2027, 0, 6, 12).getTime();

  expect(getLocalDate(deviceNoon, 'Europe/Renamed_City')).toBe('2027-01-06');
});

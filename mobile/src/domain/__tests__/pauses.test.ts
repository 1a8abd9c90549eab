import { TODAY } from '../../testing/builders';
import { getRecentRange, listDates } from '../calendar';
import { addPause, endPauses, isPaused } from '../pauses';

const runningPause = { startDate: '2027-01-01', endDate: '2027-01-20' };

it('keeps the past days of a pause that ends early', () => {
  expect(endPauses([runningPause], TODAY)).toEqual([{ startDate: '2027-01-01', endDate: '2027-01-05' }]);
});

it('removes a pause that ends on the day it started', () => {
  expect(endPauses([{ startDate: TODAY, endDate: '2027-01-20' }], TODAY)).toEqual([]);
});

it.each([
  ['2027-01-01', true],
  ['2027-01-08', true],
  ['2027-01-09', false],
])('after a running pause is shortened to 8 January, reports %s as paused: %s', (date, expected) => {
  const pauses = addPause([runningPause], TODAY, '2027-01-08');

  expect(isPaused({ pauses }, date)).toBe(expected);
});

it('drops the oldest pause when a 501st is added', () => {
  const pauses = listDates(getRecentRange('2026-12-31', 500)).map((date) => ({
    startDate: date,
    endDate: date,
  }));

  const actual = addPause(pauses, TODAY, TODAY);

  expect(actual).toEqual([...pauses.slice(1), { startDate: TODAY, endDate: TODAY }]);
});

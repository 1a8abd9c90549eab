import { fillDays } from '../../../domain/analytics';
import { getRecentRange } from '../../../domain/calendar';
import { buildFamily, TODAY } from '../../../testing/builders';
import {
  describeCompletionRate,
  formatDateRange,
  formatPeriod,
  summarizeCompletions,
  summarizeCredits,
} from '../analyticsText';

function buildDays(dayCount: number, completionCount: number) {
  const totals = { completionCount, earned: 1, spent: 1200, deducted: 0 };
  return fillDays(getRecentRange(TODAY, dayCount), new Map([['2027-01-04', totals]]));
}

it.each([
  { startDate: '2027-01-03', expected: '3 to 9 January' },
  { startDate: '2026-12-11', expected: '11 Dec to 9 Jan' },
])('formats the range $expected', ({ startDate, expected }) => {
  expect(formatDateRange({ startDate, endDate: '2027-01-09' })).toBe(expected);
});

it.each([
  { startDate: '2027-01-03', expected: 'Sun 3 Jan' },
  { startDate: '2026-12-28', expected: '28 Dec to 3 Jan' },
])('formats the period $expected', ({ startDate, expected }) => {
  expect(formatPeriod({ startDate, endDate: '2027-01-03' })).toBe(expected);
});

it.each([
  { dayCount: 7, completionCount: 72, expected: 'about 10 a day' },
  { dayCount: 30, completionCount: 13, expected: 'about 3 a week' },
  { dayCount: 7, completionCount: 3, expected: undefined },
  { dayCount: 90, completionCount: 2, expected: undefined },
])(
  'describes $completionCount completions in $dayCount days as $expected',
  ({ dayCount, completionCount, expected }) => {
    expect(describeCompletionRate(buildDays(dayCount, completionCount))).toBe(expected);
  },
);

it('names the busiest day in the summary of completions', () => {
  expect(summarizeCompletions(buildDays(7, 4))).toBe(
    'Line chart: 4 tasks done in 7 days. The busiest day was Monday 4 January, with 4.',
  );
});

it('names no busiest day without completions', () => {
  expect(summarizeCompletions(buildDays(7, 0))).toBe('Line chart: 0 tasks done in 7 days.');
});

it("summarises credits in the family's currency", () => {
  expect(summarizeCredits(buildDays(30, 1), buildFamily())).toBe(
    'Bar chart: 1 star earned, 1,200 spent and 0 deducted in 30 days.',
  );
});

import fc from 'fast-check';
import { fillDays, groupByWeek, sumActivity } from '../analytics';
import { addDays, getRecentRange, listDates, type DateRange } from '../calendar';

const DAY_TOTALS = { completionCount: 1, earned: 5, spent: 3, deducted: 2 };

function buildDays(range: DateRange) {
  return fillDays(range, new Map(listDates(range).map((date) => [date, DAY_TOTALS])));
}

it('fills a day without transactions with zeros', () => {
  const days = fillDays(getRecentRange('2027-01-06', 3), new Map([['2027-01-05', DAY_TOTALS]]));

  expect(days.map(({ earned }) => earned)).toEqual([0, 5, 0]);
});

it('starts weeks on Monday and cuts the outer weeks at the range', () => {
  const actual = groupByWeek(buildDays({ startDate: '2026-12-26', endDate: '2027-01-06' }));

  expect(actual).toMatchObject([
    { startDate: '2026-12-26', endDate: '2026-12-27', completionCount: 2 },
    { startDate: '2026-12-28', endDate: '2027-01-03', completionCount: 7 },
    { startDate: '2027-01-04', endDate: '2027-01-06', completionCount: 3 },
  ]);
});

it('keeps the totals of any 90 days when grouping by week', () => {
  fc.assert(
    fc.property(fc.nat(1000), (dayOffset) => {
      const days = buildDays(getRecentRange(addDays('2027-01-06', dayOffset), 90));
      expect(sumActivity(groupByWeek(days))).toEqual(sumActivity(days));
    }),
  );
});

import fc from 'fast-check';
import { DateTime } from 'luxon';
import { buildChild, buildTask, TODAY } from '../../testing/builders';
import { addDays, getLocalDate, getRecentRange, listDates, toEpochDay, type LocalDate } from '../calendar';
import type { Pause, Task } from '../entities';
import { getStreak } from '../streak';

interface StreakOptions {
  task?: Partial<Task>;
  pauses?: Pause[];
  today?: LocalDate;
}

function computeStreak(
  completionDates: LocalDate[],
  { task, pauses = [], today = TODAY }: StreakOptions = {},
) {
  const child = buildChild({ pauses });
  const tasks = [buildTask({ childIds: [child.id], ...task })];
  return getStreak(completionDates.map(toEpochDay), tasks, { child, children: [child], date: today });
}

it('is 0 without completions', () => {
  expect(computeStreak([])).toEqual({ currentDayCount: 0, longestDayCount: 0 });
});

it('is not broken by today', () => {
  expect(computeStreak(['2027-01-04', '2027-01-05']).currentDayCount).toBe(2);
});

it('is 0 after a missed day', () => {
  expect(computeStreak(['2027-01-03', '2027-01-04']).currentDayCount).toBe(0);
});

it('keeps the longest streak after a new one starts', () => {
  const actual = computeStreak(['2027-01-01', '2027-01-02', '2027-01-03', TODAY]);

  expect(actual).toEqual({ currentDayCount: 1, longestDayCount: 3 });
});

it('skips a weekend with nothing scheduled', () => {
  const actual = computeStreak(['2027-01-01', '2027-01-04', '2027-01-05'], {
    task: { weekdays: [1, 2, 3, 4, 5] },
  });

  expect(actual.currentDayCount).toBe(3);
});

it.each<[string, Partial<Task>]>([
  ['was created later', { createdDate: TODAY }],
  ['a sibling could take first', { assignmentMode: 'exclusive' }],
  ['is weekly', { frequency: 'weekly' }],
])('is not broken by a task that %s', (_description, task) => {
  expect(computeStreak(['2027-01-02', TODAY], { task }).currentDayCount).toBe(2);
});

it('still counts the missed days of an archived child', () => {
  const child = buildChild({ archived: true });
  const tasks = [buildTask({ childIds: [child.id] })];

  const actual = getStreak(['2027-01-02', TODAY].map(toEpochDay), tasks, {
    child,
    children: [child],
    date: TODAY,
  });

  expect(actual.currentDayCount).toBe(1);
});

it('continues across any set of paused days', () => {
  const dates = listDates(getRecentRange(TODAY, 60));

  fc.assert(
    fc.property(fc.subarray(dates), (pausedDates) => {
      const pauses = pausedDates.map((date) => ({ startDate: date, endDate: date }));
      const completionDates = dates.filter((date) => !pausedDates.includes(date));

      expect(computeStreak(completionDates, { pauses }).currentDayCount).toBe(completionDates.length);
    }),
  );
});

it('restarts after any missed day', () => {
  const dates = listDates(getRecentRange(TODAY, 60));

  fc.assert(
    fc.property(fc.integer({ min: 1, max: 59 }), (daysSinceMiss) => {
      const completionDates = dates.filter((date) => date !== addDays(TODAY, -daysSinceMiss));

      expect(computeStreak(completionDates).currentDayCount).toBe(daysSinceMiss);
    }),
  );
});

it('counts one day per local day across clock changes', () => {
  const clockChangeArbitrary = fc.constantFrom(
    { zone: 'America/Los_Angeles', date: '2026-11-01' },
    { zone: 'America/Los_Angeles', date: '2026-03-08' },
    { zone: 'America/Santiago', date: '2026-09-06' },
    { zone: 'Australia/Lord_Howe', date: '2026-10-04' },
  );
  const hoursArbitrary = fc.array(fc.integer({ min: 0, max: 23 }), { minLength: 7, maxLength: 7 });

  fc.assert(
    fc.property(clockChangeArbitrary, hoursArbitrary, ({ zone, date }, hours) => {
      const times = hours.map((hour, index) =>
        DateTime.fromISO(addDays(date, index - 3), { zone }).set({ hour }),
      );
      const completionDates = times.map((time) => getLocalDate(time.toMillis(), zone));

      expect(computeStreak(completionDates, { today: addDays(date, 3) }).currentDayCount).toBe(7);
    }),
  );
});

import { getWeekIndex, listDates, type DateRange, type LocalDate } from './calendar';

/** Approved transactions only. A bonus counts as earned, but not as a completion. */
export interface ActivityTotals {
  completionCount: number;
  earned: number;
  spent: number;
  deducted: number;
}

/** The totals of one day or one week. */
export interface PeriodTotals extends DateRange, ActivityTotals {}

/** A task or reward, and how often it was completed or redeemed. */
export interface RankedItem {
  id: string;
  title: string;
  icon: string;
  useCount: number;
}

export interface Analytics {
  days: PeriodTotals[];
  topTasks: RankedItem[];
  topRewards: RankedItem[];
}

const NO_ACTIVITY: ActivityTotals = { completionCount: 0, earned: 0, spent: 0, deducted: 0 };

export function sumActivity(periods: ActivityTotals[]): ActivityTotals {
  return periods.reduce(
    (sum, period) => ({
      completionCount: sum.completionCount + period.completionCount,
      earned: sum.earned + period.earned,
      spent: sum.spent + period.spent,
      deducted: sum.deducted + period.deducted,
    }),
    NO_ACTIVITY,
  );
}

export function hasActivity(periods: ActivityTotals[]): boolean {
  return Object.values(sumActivity(periods)).some((total) => total > 0);
}

/** One entry for every day of `range`, with zeros for a day that `totalsByDate` lacks. */
export function fillDays(range: DateRange, totalsByDate: Map<LocalDate, ActivityTotals>): PeriodTotals[] {
  return listDates(range).map((date) => ({
    startDate: date,
    endDate: date,
    ...(totalsByDate.get(date) ?? NO_ACTIVITY),
  }));
}

/** Weeks start on Monday. The first and last cover only their part of `days`, which must be ascending. */
export function groupByWeek(days: PeriodTotals[]): PeriodTotals[] {
  const weeks = new Map<number, PeriodTotals>();
  for (const day of days) {
    const weekIndex = getWeekIndex(day.startDate);
    const week = weeks.get(weekIndex) ?? { ...day, ...NO_ACTIVITY };
    weeks.set(weekIndex, { startDate: week.startDate, endDate: day.endDate, ...sumActivity([week, day]) });
  }
  return [...weeks.values()];
}

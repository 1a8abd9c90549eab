import { sumActivity, type PeriodTotals } from '../../domain/analytics';
import { DAYS_PER_WEEK, type DateRange } from '../../domain/calendar';
import { formatCredits, formatNumber, type Currency } from '../../domain/currency';
import { formatDate } from '../../domain/dateText';
import { formatCount } from '../../domain/text';

/** "3 to 9 January" or "28 Dec to 3 Jan". */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  return isSameMonth
    ? `${formatDate(startDate, 'd')} to ${formatDate(endDate, 'd LLLL')}`
    : `${formatDate(startDate, 'd LLL')} to ${formatDate(endDate, 'd LLL')}`;
}

/** "Wed 6 Jan" or "28 Dec to 3 Jan". */
export function formatPeriod(period: DateRange): string {
  const isOneDay = period.startDate === period.endDate;
  return isOneDay ? formatDate(period.startDate, 'ccc d LLL') : formatDateRange(period);
}

/** "Wed" in a chart of one week, otherwise "6 Jan". */
export function formatColumnLabel({ startDate }: DateRange, columnCount: number): string {
  return formatDate(startDate, columnCount === DAYS_PER_WEEK ? 'ccc' : 'd LLL');
}

export function formatCompletionCount(completionCount: number): string {
  return `${formatCount(completionCount, 'task')} done`;
}

/** "about 10 a day", "about 3 a week", or undefined where an average would say nothing new. */
export function describeCompletionRate(days: PeriodTotals[]): string | undefined {
  const dailyRate = sumActivity(days).completionCount / days.length;
  if (dailyRate >= 1) return `about ${formatNumber(Math.round(dailyRate))} a day`;

  const weeklyRate = dailyRate * DAYS_PER_WEEK;
  return days.length > DAYS_PER_WEEK && weeklyRate >= 1
    ? `about ${Math.round(weeklyRate)} a week`
    : undefined;
}

export function summarizeCompletions(days: PeriodTotals[]): string {
  const { completionCount } = sumActivity(days);
  const summary = `Line chart: ${formatCompletionCount(completionCount)} in ${days.length} days.`;
  if (completionCount === 0) return summary;

  const peakDay = days.reduce((peak, day) => (day.completionCount >= peak.completionCount ? day : peak));
  const peakDate = formatDate(peakDay.startDate, 'cccc d LLLL');
  return `${summary} The busiest day was ${peakDate}, with ${formatNumber(peakDay.completionCount)}.`;
}

export function summarizeCredits(days: PeriodTotals[], currency: Currency): string {
  const { earned, spent, deducted } = sumActivity(days);
  const outflow = `${formatNumber(spent)} spent and ${formatNumber(deducted)} deducted`;
  return `Bar chart: ${formatCredits(earned, currency)} earned, ${outflow} in ${days.length} days.`;
}

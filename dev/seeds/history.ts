import { getRecentRange, getWeek, listDates, type LocalDate } from '@tallyberry/mobile/src/domain/calendar';
import type { Transaction } from '@tallyberry/mobile/src/domain/entities';
import { isPaused } from '@tallyberry/mobile/src/domain/pauses';
import { DateTime } from 'luxon';
import { appendDailyActivity, padLedger } from './childActivity';
import type { FamilySeed } from './familySeed';
import { createRandom } from './random';
import { SeedLedger } from './SeedLedger';

const MISSED_DAY_PROBABILITY = 0.05;
/** No child misses one of the last days, so that each has a current streak. */
const MIN_STREAK_DAY_COUNT = 4;

interface HistoryOptions {
  endDate: LocalDate;
  dayCount: number;
  /** The exact number of transactions. Omitted, it follows from the tasks. Padding needs an unlimited task. */
  transactionCount?: number;
  randomSeed: number;
}

/** Generates approved transactions that obey every limit, counting those that `seed` already has. */
export function generateHistory(seed: FamilySeed, options: HistoryOptions): Transaction[] {
  const { endDate, dayCount, transactionCount, randomSeed } = options;
  const random = createRandom(randomSeed);
  const ledger = new SeedLedger([...seed.transactions]);
  const childCount = seed.children.length;

  listDates(getRecentRange(endDate, dayCount)).forEach((date, dayIndex) => {
    const midnight = DateTime.fromISO(date, { zone: seed.family.timeZone }).toMillis();
    const canMissDay = dayIndex < dayCount - MIN_STREAK_DAY_COUNT;
    ledger.dropUsagesBefore(getWeek(date).startDate);

    seed.children.forEach((child, childIndex) => {
      if (isPaused(child, date) || (canMissDay && random.drawBoolean(MISSED_DAY_PROBABILITY))) return;
      const day = { seed, ledger, random, child, date, midnight };
      const progress = (dayIndex + (childIndex + 1) / childCount) / dayCount;
      appendDailyActivity(day);
      if (transactionCount !== undefined) padLedger(day, transactionCount * progress);
    });
  });
  return ledger.transactions.slice(0, transactionCount);
}

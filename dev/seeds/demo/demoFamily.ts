import { addDays, formatTimestamp, getLocalDate } from '@tallyberry/mobile/src/domain/calendar';
import { buildFamily, NOW } from '@tallyberry/mobile/src/testing/builders';
import { DateTime } from 'luxon';
import { markAsCelebrated } from '../celebrations';
import type { FamilySeed } from '../familySeed';
import { generateHistory } from '../history';
import { buildDemoRecords } from './demoRecords';
import { buildLatestTransactions } from './latestTransactions';

interface DemoOptions {
  /** Epoch milliseconds. The default is the time at which tests start. */
  now?: number;
  timeZone?: string;
  /** Includes today. */
  dayCount?: number;
  /** Omitted, the family has about 18 transactions a day. */
  transactionCount?: number;
  randomSeed?: number;
}

function buildSeedWithoutHistory(now: number, timeZone: string): FamilySeed {
  const localNow = DateTime.fromMillis(now, { zone: timeZone });
  const records = buildDemoRecords(getLocalDate(now, timeZone));
  const { maya, leo, sam } = records.children;
  const midnight = formatTimestamp(localNow.startOf('day').toMillis());

  return {
    family: buildFamily({ timeZone }),
    members: [records.owner, records.coparent],
    // Sam has not seen today's bonus, so his screen opens with it.
    children: [maya, leo, { ...sam, lastCelebratedAt: midnight }],
    tasks: Object.values(records.tasks),
    rewards: Object.values(records.rewards),
    houseRules: records.houseRules,
    transactions: buildLatestTransactions(records, localNow),
  };
}

/** Two parents, children of 4, 9 and 15, every routine feature, and a history that ends at `now`. */
export function buildDemoFamily(options: DemoOptions = {}): Promise<FamilySeed> {
  const {
    now = Date.parse(NOW),
    timeZone = 'UTC',
    dayCount = 90,
    transactionCount,
    randomSeed = 1,
  } = options;
  const seed = buildSeedWithoutHistory(now, timeZone);
  const history = generateHistory(seed, {
    endDate: addDays(getLocalDate(now, timeZone), -1),
    dayCount: dayCount - 1,
    transactionCount: transactionCount && transactionCount - seed.transactions.length,
    randomSeed,
  });
  return markAsCelebrated({ ...seed, transactions: [...history, ...seed.transactions] }, now);
}

import { formatTimestamp, getLocalDate } from '@tallyberry/mobile/src/domain/calendar';
import type { Transaction } from '@tallyberry/mobile/src/domain/entities';
import { buildCompletion, buildRedemption, buildTransaction } from '@tallyberry/mobile/src/testing/builders';
import { type DateTime } from 'luxon';
import type { DemoRecords } from './demoRecords';

const FIRST_ACTIVE_HOUR = 7;
const LAST_ACTIVE_HOUR = 19;

/** The times of an event at `fraction`, from 0 to 1, of the part of today's active hours that has passed. */
function getEventTimes(now: DateTime, fraction: number): Pick<Transaction, 'localDate' | 'createdAt'> {
  const midnight = now.startOf('day');
  const start = midnight.set({ hour: now.hour > FIRST_ACTIVE_HOUR ? FIRST_ACTIVE_HOUR : 0 }).toMillis();
  const end = Math.min(now.toMillis(), midnight.set({ hour: LAST_ACTIVE_HOUR }).toMillis());
  return {
    localDate: getLocalDate(start, now.zone.name),
    createdAt: formatTimestamp(start + (end - start) * fraction),
  };
}

/** The latest transactions, which are fixed so that every state shows on any day of the week. */
export function buildLatestTransactions(
  { coparent, children, tasks, rewards }: DemoRecords,
  now: DateTime,
): Transaction[] {
  const { leo, maya, sam } = children;
  const getTimes = (fraction: number) => getEventTimes(now, fraction);
  const yesterday = now.minus({ days: 1 });

  return [
    buildCompletion(maya, tasks.bedroom, {
      localDate: getLocalDate(yesterday.toMillis(), now.zone.name),
      createdAt: formatTimestamp(yesterday.set({ hour: 17 }).toMillis()),
      decidedAt: formatTimestamp(yesterday.set({ hour: 18 }).toMillis()),
      status: 'rejected',
      rejectionNote: 'Nearly there! The clothes on the floor still need putting away.',
    }),
    buildCompletion(leo, tasks.getDressed, getTimes(0.02)),
    buildCompletion(maya, tasks.makeBed, getTimes(0.04)),
    buildCompletion(maya, tasks.feedPet, getTimes(0.07)),
    buildCompletion(sam, tasks.makeBed, getTimes(0.1)),
    buildCompletion(leo, tasks.reading, getTimes(0.35)),
    buildCompletion(maya, tasks.reading, getTimes(0.45)),
    buildCompletion(sam, tasks.walkDog, getTimes(0.55)),
    buildRedemption(leo, rewards.iceCream, getTimes(0.6)),
    buildTransaction(sam, { ...getTimes(0.7), title: 'Helped Leo build a den', parentUid: coparent.uid }),
    buildCompletion(maya, tasks.piano, { ...getTimes(0.8), status: 'pending' }),
    buildCompletion(sam, tasks.kindness, { ...getTimes(0.88), status: 'pending' }),
    buildRedemption(maya, rewards.stayUpLate, { ...getTimes(0.95), status: 'pending' }),
  ];
}

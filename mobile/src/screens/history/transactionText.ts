import { getLocalDate } from '../../domain/calendar';
import { formatCredits, type Currency } from '../../domain/currency';
import { formatTime } from '../../domain/dateText';
import type { Member, Transaction } from '../../domain/entities';

export type Audience = 'parent' | 'child';

export interface Viewpoint {
  audience: Audience;
  childName: string;
  /** The parent who is signed in on this device. */
  ownUid: string | undefined;
  members: Member[];
  timeZone: string;
}

function getActorName({ actor, parentUid }: Transaction, viewpoint: Viewpoint): string {
  const { audience, childName, ownUid, members } = viewpoint;
  if (actor === 'child') return audience === 'child' ? 'you' : childName;
  if (audience === 'parent' && parentUid === ownUid) return 'you';
  const member = members.find(({ uid }) => uid === parentUid);
  if (member?.displayName) return member.displayName;
  return member && audience === 'parent' ? member.email : 'a parent';
}

function getActorPrefix({ kind, refId }: Transaction): string {
  if (kind === 'deduct') return 'deducted by';
  if (kind === 'adjust') return 'corrected by';
  return kind === 'earn' && refId === null ? 'bonus from' : 'by';
}

/** "7:40 · by Maya", "15:20 · bonus from you" or, for an earlier day, "Added later · by Jo". */
export function describeOrigin(transaction: Transaction, viewpoint: Viewpoint): string {
  const { actor, createdAt, localDate, fulfilledAt } = transaction;
  const isBackdated =
    actor === 'parent' && localDate < getLocalDate(Date.parse(createdAt), viewpoint.timeZone);
  const time = isBackdated ? 'Added later' : formatTime(createdAt, viewpoint.timeZone);
  const origin = `${time} · ${getActorPrefix(transaction)} ${getActorName(transaction, viewpoint)}`;
  return fulfilledAt === null ? origin : `${origin} · given`;
}

/** The rejection note, or what a conflict did to the transaction. Null where its status label says it all. */
export function explainStatus(
  { statusReason, rejectionNote, amount }: Transaction,
  currency: Currency,
): string | null {
  switch (statusReason) {
    case 'duplicate':
      return "This was already done on another device, so it didn't count again.";
    case 'out_of_stock':
      return "This week's last one was taken on another device first.";
    case 'insufficient_balance':
      return `The ${currency.currencyName} for this were used on another device first.`;
    case 'capped':
      return amount === 0
        ? `There were no ${currency.currencyName} left to take.`
        : `Stopped at ${formatCredits(-amount, currency)}, as that was all there was.`;
    case 'undone':
    case 'withdrawn':
    case null:
      return rejectionNote ? `“${rejectionNote}”` : null;
  }
}

function describeDeduction(
  { amount, statusReason }: Transaction,
  childName: string,
  currency: Currency,
): string {
  if (amount === 0) return `${childName} has no ${currency.currencyName}, so nothing was deducted`;
  const deduction = `${formatCredits(-amount, currency)} ${amount === -1 ? 'was' : 'were'} deducted`;
  return statusReason === 'capped'
    ? `Only ${deduction}, as that's all ${childName} had`
    : `${deduction} from ${childName}`;
}

/** What an approved transaction did to the balance, for the notice that follows it. */
export function describeOutcome(transaction: Transaction, childName: string, currency: Currency): string {
  const { kind, amount, refId, title } = transaction;
  const credits = formatCredits(Math.abs(amount), currency);
  switch (kind) {
    case 'earn':
      return refId === null ? `${childName} got a bonus of ${credits}` : `${childName} earned ${credits}`;
    case 'redeem':
      return `${childName} spent ${credits} on ${title}`;
    case 'deduct':
      return describeDeduction(transaction, childName, currency);
    case 'adjust':
      return `${childName}'s balance went ${amount > 0 ? 'up' : 'down'} by ${credits}`;
  }
}

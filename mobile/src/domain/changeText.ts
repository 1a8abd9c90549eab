import { formatCredits, type Currency } from './currency';
import type { Change, Child, DecisionAction, ErrorCode, Transaction } from './entities';

export interface ChangeDetails {
  change: Change;
  /** The transaction that `change` names, if the device has it. */
  transaction: Transaction | undefined;
}

interface FamilyNames {
  children: Pick<Child, 'id' | 'name'>[];
  currency: Currency;
}

type ListRecordChange = Extract<Change, { record: { deleted: boolean } }>;
type DecisionChange = Extract<Change, { type: 'decideTransaction' }>;

const DECISION_VERBS: Record<DecisionAction, string> = {
  approve: 'Approve',
  reject: 'Reject',
  undo: 'Undo',
  fulfill: 'Give',
};

function getChildName(childId: string, { children }: FamilyNames): string {
  return children.find(({ id }) => id === childId)?.name ?? 'a child';
}

function getSaveVerb({ record, changedFields }: ListRecordChange): string {
  if (changedFields === undefined) return 'Add';
  if (record.deleted) return 'Delete';
  return changedFields.every((field) => field === 'sortIndex') ? 'Move' : 'Edit';
}

function describeNewTransaction({ childId, kind, refId, title, amount }: Transaction, names: FamilyNames) {
  const childName = getChildName(childId, names);
  const credits = formatCredits(Math.abs(amount), names.currency);
  switch (kind) {
    case 'earn':
      return refId === null
        ? `Give ${childName} a bonus of ${credits}`
        : `Complete “${title}” for ${childName}`;
    case 'redeem':
      return `Redeem “${title}” for ${childName}`;
    case 'deduct':
      return `Deduct ${credits} from ${childName}`;
    case 'adjust':
      return `Correct ${childName}'s balance`;
  }
}

function describeDecision(
  { action, actor }: DecisionChange,
  transaction: Transaction | undefined,
  names: FamilyNames,
): string {
  const verb = actor === 'child' && action === 'reject' ? 'Withdraw' : DECISION_VERBS[action];
  if (!transaction) return `${verb} a task or reward`;
  const preposition = action === 'fulfill' ? 'to' : 'for';
  return `${verb} “${transaction.title}” ${preposition} ${getChildName(transaction.childId, names)}`;
}

/** What a change does, such as "Approve “Homework” for Sam". */
export function describeChange({ change, transaction }: ChangeDetails, names: FamilyNames): string {
  switch (change.type) {
    case 'saveFamily':
      return 'Change family settings';
    case 'saveChild':
      return `${getSaveVerb(change)} ${change.record.name}'s profile`;
    case 'saveTask':
      return `${getSaveVerb(change)} task “${change.record.title}”`;
    case 'saveReward':
      return `${getSaveVerb(change)} reward “${change.record.title}”`;
    case 'saveHouseRule':
      return `${getSaveVerb(change)} house rule “${change.record.title}”`;
    case 'createTransaction':
      return describeNewTransaction(change.record, names);
    case 'decideTransaction':
      return describeDecision(change, transaction, names);
  }
}

/** Decisions only move forward, so one that conflicts with a stored decision can never succeed. */
export function canRetryFailure(code: ErrorCode): boolean {
  return code !== 'already_decided' && code !== 'invalid_transition';
}

/** Why the server refused a change with `code`. */
export function describeFailure(code: ErrorCode, { currencyName }: Currency): string {
  switch (code) {
    case 'already_decided':
    case 'invalid_transition':
      return 'Someone dealt with this on another device first, and their choice stands.';
    case 'insufficient_balance':
      return `There weren't enough ${currencyName} left, because some were used on another device.`;
    case 'limit_exceeded':
      return 'Your family has too many of these. Remove one, then retry.';
    case 'not_found':
      return "It needs an earlier change that didn't sync. Retry that one first.";
    default:
      return "The server couldn't accept it. Update the app, then retry.";
  }
}

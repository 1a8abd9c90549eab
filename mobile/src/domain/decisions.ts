import type { Actor, DecisionAction, Transaction } from './entities';

const CHILD_UNDO_WINDOW_MS = 60_000;

export interface Decision {
  action: DecisionAction;
  actor: Actor;
  decidedAt: string;
  rejectionNote: string | null;
}

type TransactionState = Pick<Transaction, 'kind' | 'status' | 'fulfilledAt'>;

export function isTransitionAllowed(
  { kind, status, fulfilledAt }: TransactionState,
  action: DecisionAction,
): boolean {
  switch (action) {
    case 'approve':
    case 'reject':
      return status === 'pending';
    case 'undo':
      return status !== 'rejected';
    case 'fulfill':
      return kind === 'redeem' && status !== 'rejected' && fulfilledAt === null;
  }
}

/** What an allowed `action` adds to the child's balance. */
export function getBalanceDelta({ amount, status }: Transaction, action: DecisionAction): number {
  if (action === 'approve') return amount;
  return action === 'undo' && status === 'approved' ? -amount : 0;
}

export function applyDecision(transaction: Transaction, decision: Decision): Transaction {
  const { decidedAt, rejectionNote } = decision;
  switch (decision.action) {
    case 'approve':
      return { ...transaction, status: 'approved', statusReason: null, decidedAt };
    case 'reject': {
      const statusReason = decision.actor === 'child' ? 'withdrawn' : null;
      return { ...transaction, status: 'rejected', statusReason, decidedAt, rejectionNote };
    }
    case 'undo':
      return { ...transaction, status: 'rejected', statusReason: 'undone', decidedAt };
    case 'fulfill':
      return { ...transaction, fulfilledAt: decidedAt };
  }
}

/** A child can withdraw their own pending request until it is given, and undo their own completion for a minute. */
export function canChildUndo(
  {
    actor,
    kind,
    status,
    createdAt,
    fulfilledAt,
  }: TransactionState & Pick<Transaction, 'actor' | 'createdAt'>,
  now: number,
): boolean {
  if (actor !== 'child' || status === 'rejected' || fulfilledAt !== null) return false;
  return status === 'pending' || (kind === 'earn' && now - Date.parse(createdAt) <= CHILD_UNDO_WINDOW_MS);
}

import { enqueueChanges } from '../database/changeQueue';
import { readBalance } from '../database/childState';
import { listUnfulfilledRedemptions, transactionRepository } from '../database/transactions';
import { formatTimestamp } from '../domain/calendar';
import {
  applyDecision,
  canChildUndo,
  getBalanceDelta,
  isTransitionAllowed,
  type Decision,
} from '../domain/decisions';
import type { Actor, Change, Transaction } from '../domain/entities';
import { RuleError } from '../domain/RuleError';
import { endSavingsGoals } from './children';
import { createChangeHeader, defineCommand, type WriteScope } from './context';

type DecisionInput = Pick<Decision, 'action'> & Partial<Pick<Decision, 'actor' | 'rejectionNote'>>;

async function getTransaction(scope: WriteScope, id: string): Promise<Transaction> {
  const [transaction] = await transactionRepository.listByIds(scope.executor, [id]);
  if (!transaction) throw new RuleError('not_found', "This isn't in the history any more.");
  return transaction;
}

async function saveDecisions(
  scope: WriteScope,
  transactions: Transaction[],
  input: DecisionInput,
): Promise<void> {
  const decision: Decision = {
    actor: 'parent',
    rejectionNote: null,
    decidedAt: formatTimestamp(scope.now),
    ...input,
  };
  const decidedTransactions = transactions.map((transaction) => applyDecision(transaction, decision));
  const changes = transactions.map(({ id }): Change => ({
    ...createChangeHeader(scope),
    type: 'decideTransaction',
    transactionId: id,
    ...decision,
  }));
  await transactionRepository.store(scope.executor, decidedTransactions, { synced: false });
  await enqueueChanges(scope.executor, changes);
  if (decision.action === 'approve') await endSavingsGoals(scope, decidedTransactions);
}

async function decideTransaction(
  scope: WriteScope,
  transaction: Transaction,
  input: DecisionInput,
): Promise<void> {
  if (!isTransitionAllowed(transaction, input.action)) {
    throw new RuleError('already_decided', 'This has already been dealt with.');
  }

  const balance = await readBalance(scope.executor, transaction.childId);
  if (balance.current + getBalanceDelta(transaction, input.action) < 0) {
    const { currencyName } = scope.family;
    throw input.action === 'undo'
      ? new RuleError('already_spent', `Those ${currencyName} are already spent, so this can't be undone.`)
      : new RuleError('insufficient_balance', `There aren't enough ${currencyName} for this any more.`);
  }
  await saveDecisions(scope, [transaction], input);
}

export const approveTransaction = defineCommand(async (scope, id: string) =>
  decideTransaction(scope, await getTransaction(scope, id), { action: 'approve' }),
);

/** An empty `note` is stored as none. */
export const rejectTransaction = defineCommand(async (scope, { id, note }: { id: string; note: string }) =>
  decideTransaction(scope, await getTransaction(scope, id), {
    action: 'reject',
    rejectionNote: note || null,
  }),
);

export const fulfillRedemption = defineCommand(async (scope, id: string) =>
  decideTransaction(scope, await getTransaction(scope, id), { action: 'fulfill' }),
);

export const fulfillAllRedemptions = defineCommand(async (scope) => {
  const redemptions = await listUnfulfilledRedemptions(scope.executor, Number.MAX_SAFE_INTEGER);
  await saveDecisions(scope, redemptions, { action: 'fulfill' });
});

/** A child's pending request is withdrawn with `reject`, which cannot reverse an approval made elsewhere. */
export const undoTransaction = defineCommand(async (scope, { id, actor }: { id: string; actor: Actor }) => {
  const transaction = await getTransaction(scope, id);
  if (actor === 'child' && !canChildUndo(transaction, scope.now)) {
    throw new RuleError('undo_expired', 'Ask a parent to undo this one.');
  }
  const action = actor === 'child' && transaction.status === 'pending' ? 'reject' : 'undo';
  await decideTransaction(scope, transaction, { action, actor });
});

/** Completions come first, as their credits may pay for the redemptions, which follow oldest first. */
function compareApprovalOrder(left: Transaction, right: Transaction): number {
  return (
    Math.sign(right.amount) - Math.sign(left.amount) ||
    Date.parse(left.createdAt) - Date.parse(right.createdAt)
  );
}

/** Approves the pending transactions among `ids`. A redemption that the child cannot pay for stays pending. */
export const approveTransactions = defineCommand(async (scope, ids: string[]) => {
  const transactions = await transactionRepository.listByIds(scope.executor, ids);
  const pendingTransactions = transactions
    .filter(({ status }) => status === 'pending')
    .sort(compareApprovalOrder);
  const balanceByChildId = new Map<string, number>();
  const affordableTransactions: Transaction[] = [];

  for (const transaction of pendingTransactions) {
    const { childId, amount } = transaction;
    const balance = balanceByChildId.get(childId) ?? (await readBalance(scope.executor, childId)).current;
    if (balance + amount < 0) continue;
    balanceByChildId.set(childId, balance + amount);
    affordableTransactions.push(transaction);
  }

  await saveDecisions(scope, affordableTransactions, { action: 'approve' });
  const approvedCount = affordableTransactions.length;
  return { approvedCount, unaffordableCount: pendingTransactions.length - approvedCount };
});

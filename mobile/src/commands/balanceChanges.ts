import { readBalance } from '../database/childState';
import { formatCredits } from '../domain/currency';
import { MAX_ADJUSTMENT } from '../domain/limits';
import { RuleError } from '../domain/RuleError';
import { appendTransaction } from './appendTransaction';
import { defineCommand } from './context';

interface BalanceChange {
  childId: string;
  /** Positive, also for a deduction. */
  amount: number;
  reason: string;
}

export const giveBonus = defineCommand((scope, { childId, amount, reason }: BalanceChange) =>
  appendTransaction(scope, { childId, actor: 'parent', kind: 'earn', title: reason, amount }),
);

/** Caps `amount` at the balance, in which case the transaction's `statusReason` is `capped`. */
export const deductCredits = defineCommand(async (scope, input: BalanceChange & { houseRuleId?: string }) => {
  const balance = await readBalance(scope.executor, input.childId);
  const newBalance = Math.max(0, balance.current - input.amount);

  return appendTransaction(scope, {
    childId: input.childId,
    actor: 'parent',
    kind: 'deduct',
    refId: input.houseRuleId ?? null,
    title: input.reason,
    amount: newBalance - balance.current,
    statusReason: input.amount > balance.current ? 'capped' : null,
  });
});

interface BalanceCorrection {
  childId: string;
  newBalance: number;
  reason: string;
}

/** Appends the signed difference to `newBalance`. Returns null when there is none. */
export const correctBalance = defineCommand(
  async (scope, { childId, newBalance, reason }: BalanceCorrection) => {
    const balance = await readBalance(scope.executor, childId);
    const amount = newBalance - balance.current;
    if (amount === 0) return null;
    if (Math.abs(amount) > MAX_ADJUSTMENT) {
      const maxCredits = formatCredits(MAX_ADJUSTMENT, scope.family);
      throw new RuleError(
        'amount_out_of_range',
        `You can change a balance by up to ${maxCredits} at a time.`,
      );
    }
    return appendTransaction(scope, { childId, actor: 'parent', kind: 'adjust', title: reason, amount });
  },
);

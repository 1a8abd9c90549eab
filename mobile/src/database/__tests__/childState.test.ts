import fc from 'fast-check';
import type { Transaction } from '../../domain/entities';
import { buildChild, buildCompletion, buildTask, buildTransaction, TODAY } from '../../testing/builders';
import { createCommandContext } from '../../testing/commandContext';
import { readAchievements, readBalance } from '../childState';
import { resetDatabase } from '../syncState';
import { transactionRepository } from '../transactions';

const child = buildChild();

async function computeBalance(transactions: Transaction[]) {
  const { database } = await createCommandContext({ children: [child], transactions });
  return database.read((executor) => readBalance(executor, child.id));
}

it('counts only approved earnings as earned in all', async () => {
  const actual = await computeBalance([
    buildTransaction(child, { amount: 10 }),
    buildTransaction(child, { amount: 20, status: 'pending' }),
    buildTransaction(child, { amount: 40, kind: 'adjust' }),
    buildTransaction(child, { amount: -3, kind: 'deduct' }),
  ]);

  expect(actual.lifetimeEarned).toBe(10);
});

it('shows 0 while the sum of the ledger is negative', async () => {
  const actual = await computeBalance([buildTransaction(child, { kind: 'redeem', amount: -5 })]);

  expect(actual).toMatchObject({ current: 0, spendable: 0 });
});

it('equals the sum of the approved transactions after any sequence of stores and removals', async () => {
  const { database } = await createCommandContext();
  const transactions = ['2027-01-05', '2027-01-05', TODAY].map((localDate) =>
    buildTransaction(child, { localDate }),
  );
  const writeArbitrary = fc.record({
    transaction: fc.constantFrom(...transactions),
    amount: fc.integer({ min: 1, max: 1000 }),
    status: fc.constantFrom('pending', 'approved', 'rejected', 'removed'),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(writeArbitrary), async (writes) => {
      const actual = await database.write(async (executor) => {
        await resetDatabase(executor, null);
        for (const { transaction, amount, status } of writes) {
          if (status === 'removed') await transactionRepository.remove(executor, [transaction.id]);
          else
            await transactionRepository.store(executor, [{ ...transaction, amount, status }], {
              synced: true,
            });
        }
        return readBalance(executor, child.id);
      });

      const lastWrites = [...new Map(writes.map((write) => [write.transaction.id, write])).values()];
      const expected = lastWrites.reduce(
        (sum, { amount, status }) => sum + (status === 'approved' ? amount : 0),
        0,
      );
      expect(actual.current).toBe(expected);
    }),
  );
});

describe('readAchievements', () => {
  const task = buildTask({ childIds: [child.id] });

  async function computeAchievements(transactions: Transaction[]) {
    const { database } = await createCommandContext({ children: [child], tasks: [task], transactions });
    return database.read((executor) => readAchievements(executor, child.id, TODAY));
  }

  it.each([
    ['an approved completion', buildCompletion(child, task), 1],
    ['a pending completion', buildCompletion(child, task, { status: 'pending' }), 1],
    ['a rejected completion', buildCompletion(child, task, { status: 'rejected' }), 0],
    ['a bonus', buildTransaction(child), 0],
  ])('derives the streak from %s', async (_description, transaction, expected) => {
    expect((await computeAchievements([transaction])).streakDayCount).toBe(expected);
  });

  it('earns badges from the ledger', async () => {
    const dates = ['2026-12-01', '2026-12-02', '2026-12-03'];

    const { badges } = await computeAchievements(
      dates.map((localDate) => buildCompletion(child, task, { localDate })),
    );

    expect(badges.filter(({ isEarned }) => isEarned).map(({ id }) => id)).toEqual(['first-task', 'streak-3']);
  });
});

import { buildChild, buildOpeningBalance } from '../../testing/builders';
import { createCommandContext } from '../../testing/commandContext';
import { correctBalance, deductCredits, giveBonus } from '../balanceChanges';

const child = buildChild();
const input = { childId: child.id, reason: 'A reason' };

function setUpBalance(balance: number) {
  return createCommandContext({ children: [child], transactions: [buildOpeningBalance(child, balance)] });
}

it.each([
  [30, { amount: -10, statusReason: null }],
  [10, { amount: -10, statusReason: null }],
  [3, { amount: -3, statusReason: 'capped' }],
  [0, { amount: 0, statusReason: 'capped' }],
])('deducts 10 from a balance of %d as %j', async (balance, expected) => {
  expect(await deductCredits(await setUpBalance(balance), { ...input, amount: 10 })).toMatchObject(expected);
});

it('stores a bonus as an earning without a task', async () => {
  const actual = await giveBonus(await setUpBalance(0), { ...input, amount: 10 });

  expect(actual).toMatchObject({ kind: 'earn', refId: null, amount: 10, status: 'approved' });
});

it.each([
  [50, 30],
  [5, -15],
])('corrects a balance of 20 to %d with an adjustment of %d', async (newBalance, amount) => {
  expect(await correctBalance(await setUpBalance(20), { ...input, newBalance })).toMatchObject({
    kind: 'adjust',
    amount,
  });
});

it('stores no adjustment when the balance is already correct', async () => {
  expect(await correctBalance(await setUpBalance(20), { ...input, newBalance: 20 })).toBeNull();
});

it('refuses an adjustment of more than 100,000', async () => {
  const correction = correctBalance(await setUpBalance(100_001), { ...input, newBalance: 0 });

  await expect(correction).rejects.toMatchObject({ code: 'amount_out_of_range' });
});

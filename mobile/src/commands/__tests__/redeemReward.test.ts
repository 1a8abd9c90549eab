import { listPendingTransactions } from '../../database/transactions';
import type { Reward } from '../../domain/entities';
import { buildChild, buildOpeningBalance, buildReward } from '../../testing/builders';
import { createCommandContext } from '../../testing/commandContext';
import { redeemReward } from '../redeemReward';
import { getStoredBalance } from './storedState';

const child = buildChild();
const sibling = buildChild({ name: 'Leo' });

async function setUpReward(fields: Partial<Reward>) {
  const reward = buildReward(fields);
  const context = await createCommandContext({
    now: '2027-01-09T10:00:00Z',
    children: [child, sibling],
    rewards: [reward],
    transactions: [buildOpeningBalance(child, 300), buildOpeningBalance(sibling, 300)],
  });
  return { context, input: { childId: child.id, rewardId: reward.id, actor: 'child' } as const };
}

it('spends the whole balance on a reward of exactly that cost', async () => {
  const { context, input } = await setUpReward({ cost: 300 });

  await redeemReward(context, input);

  expect(await getStoredBalance(context, child.id)).toMatchObject({ current: 0 });
});

it('refuses a reward that costs more than the balance', async () => {
  const { context, input } = await setUpReward({ cost: 301 });

  await expect(redeemReward(context, input)).rejects.toMatchObject({ code: 'insufficient_balance' });
});

it('reserves the cost of a pending redemption', async () => {
  const { context, input } = await setUpReward({ cost: 100, needsApproval: true });

  await redeemReward(context, input);

  expect(await getStoredBalance(context, child.id)).toMatchObject({ current: 300, spendable: 200 });
});

it('accepts three of five simultaneous requests that each cost a third of the balance', async () => {
  const { context, input } = await setUpReward({ cost: 100, needsApproval: true });

  await Promise.allSettled(Array.from({ length: 5 }, () => redeemReward(context, input)));

  expect(await context.database.read(listPendingTransactions)).toHaveLength(3);
});

describe('a reward with a weekly stock of 1, redeemed on Saturday', () => {
  async function setUpRedeemedReward(fields: Partial<Reward> = {}) {
    const { context, input } = await setUpReward({ weeklyStock: 1, ...fields });
    await redeemReward(context, input);
    return { context, input };
  }

  it('is out of stock on Sunday at 23:59', async () => {
    const { context, input } = await setUpRedeemedReward();
    context.clock.setTime('2027-01-10T23:59:00Z');

    await expect(redeemReward(context, input)).rejects.toMatchObject({ code: 'out_of_stock' });
  });

  it('is available on Monday at 00:00', async () => {
    const { context, input } = await setUpRedeemedReward();
    context.clock.setTime('2027-01-11T00:00:00Z');

    expect(await redeemReward(context, input)).toMatchObject({ status: 'approved' });
  });

  it('is out of stock for a sibling', async () => {
    const { context, input } = await setUpRedeemedReward();

    await expect(redeemReward(context, { ...input, childId: sibling.id })).rejects.toMatchObject({
      code: 'out_of_stock',
    });
  });

  it('is available to a sibling when each child has their own stock', async () => {
    const { context, input } = await setUpRedeemedReward({ stockPerChild: true });

    expect(await redeemReward(context, { ...input, childId: sibling.id })).toMatchObject({
      status: 'approved',
    });
  });
});

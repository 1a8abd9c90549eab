import { deductCredits } from '@tallyberry/mobile/src/commands/balanceChanges';
import { completeTask } from '@tallyberry/mobile/src/commands/completeTask';
import { redeemReward } from '@tallyberry/mobile/src/commands/redeemReward';
import {
  buildChild,
  buildOpeningBalance,
  buildReward,
  buildTask,
} from '@tallyberry/mobile/src/testing/builders';
import { setUpGoServer } from '../devices/fixtures';
import { PUSH_ROUTE } from '../faults/messages';

const { openFamily } = setUpGoServer();

it('stores one transaction when the response to a push is lost and the push is sent again', async () => {
  const maya = buildChild();
  const { proxy, phone, tablet, syncPhoneThenTablet } = await openFamily({ children: [maya] });
  const bonus = await phone.giveBonus(maya.id);
  proxy.injectFault({ type: 'dropResponse' }, { route: PUSH_ROUTE, requestCount: 1 });
  await phone.syncOnce();

  await syncPhoneThenTablet();

  expect(proxy.listRequests(PUSH_ROUTE)).toHaveLength(2);
  expect((await tablet.readSnapshot()).transactions).toEqual([bonus]);
});

it('credits a daily task once when two offline devices complete it', async () => {
  const maya = buildChild();
  const task = buildTask({ childIds: [maya.id], value: 5 });
  const { phone, tablet, syncPhoneThenTablet, readBalances } = await openFamily({
    children: [maya],
    tasks: [task],
  });
  await phone.runCommand(completeTask, { childId: maya.id, taskId: task.id, actor: 'parent' });
  const { id } = await tablet.runCommand(completeTask, { childId: maya.id, taskId: task.id, actor: 'child' });

  await syncPhoneThenTablet();

  expect(await readBalances(maya.id)).toEqual({ phone: 5, tablet: 5 });
  expect(await tablet.findTransaction(id)).toMatchObject({ status: 'rejected', statusReason: 'duplicate' });
});

it('credits a first-come task to the child whose completion arrives first', async () => {
  const [maya, leo] = [buildChild(), buildChild({ name: 'Leo' })];
  const task = buildTask({ childIds: [maya.id, leo.id], value: 5, assignmentMode: 'exclusive' });
  const { phone, tablet, syncPhoneThenTablet, readBalances } = await openFamily({
    children: [maya, leo],
    tasks: [task],
  });
  await phone.runCommand(completeTask, { childId: maya.id, taskId: task.id, actor: 'child' });
  const { id } = await tablet.runCommand(completeTask, { childId: leo.id, taskId: task.id, actor: 'child' });

  await syncPhoneThenTablet();

  expect(await readBalances(maya.id)).toEqual({ phone: 5, tablet: 5 });
  expect(await readBalances(leo.id)).toEqual({ phone: 0, tablet: 0 });
  expect(await tablet.findTransaction(id)).toMatchObject({ statusReason: 'duplicate' });
});

it('holds a redemption for a parent when another device has spent the credits', async () => {
  const maya = buildChild();
  const reward = buildReward({ cost: 20 });
  const seed = { children: [maya], rewards: [reward], transactions: [buildOpeningBalance(maya, 30)] };
  const { phone, tablet, syncPhoneThenTablet, readBalances } = await openFamily(seed);
  const redemption = { childId: maya.id, rewardId: reward.id, actor: 'child' } as const;
  await phone.runCommand(redeemReward, redemption);
  const { id } = await tablet.runCommand(redeemReward, redemption);

  await syncPhoneThenTablet();

  expect(await readBalances(maya.id)).toEqual({ phone: 10, tablet: 10 });
  expect(await tablet.findTransaction(id)).toMatchObject({
    status: 'pending',
    statusReason: 'insufficient_balance',
  });
});

it("holds a redemption for a parent when another device has used the week's stock", async () => {
  const maya = buildChild();
  const reward = buildReward({ cost: 5, weeklyStock: 1 });
  const seed = { children: [maya], rewards: [reward], transactions: [buildOpeningBalance(maya, 30)] };
  const { phone, tablet, syncPhoneThenTablet, readBalances } = await openFamily(seed);
  const redemption = { childId: maya.id, rewardId: reward.id, actor: 'child' } as const;
  await phone.runCommand(redeemReward, redemption);
  const { id } = await tablet.runCommand(redeemReward, redemption);

  await syncPhoneThenTablet();

  expect(await readBalances(maya.id)).toEqual({ phone: 25, tablet: 25 });
  expect(await tablet.findTransaction(id)).toMatchObject({ status: 'pending', statusReason: 'out_of_stock' });
});

it.each([
  { balance: 10, expectedAmount: -3 },
  { balance: 7, expectedAmount: 0 },
])(
  'caps the second of two deductions of 7 from $balance at $expectedAmount',
  async ({ balance, expectedAmount }) => {
    const maya = buildChild();
    const seed = { children: [maya], transactions: [buildOpeningBalance(maya, balance)] };
    const { phone, tablet, syncPhoneThenTablet, readBalances } = await openFamily(seed);
    const deduction = { childId: maya.id, amount: 7, reason: 'Shouting' };
    await phone.runCommand(deductCredits, deduction);
    const { id } = await tablet.runCommand(deductCredits, deduction);

    await syncPhoneThenTablet();

    expect(await readBalances(maya.id)).toEqual({ phone: 0, tablet: 0 });
    expect(await tablet.findTransaction(id)).toMatchObject({
      amount: expectedAmount,
      statusReason: 'capped',
    });
  },
);

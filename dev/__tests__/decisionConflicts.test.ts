import { deductCredits } from '@tallyberry/mobile/src/commands/balanceChanges';
import {
  approveTransaction,
  rejectTransaction,
  undoTransaction,
} from '@tallyberry/mobile/src/commands/decisions';
import {
  buildChild,
  buildCompletion,
  buildRedemption,
  buildReward,
  buildTask,
  buildTransaction,
} from '@tallyberry/mobile/src/testing/builders';
import { setUpGoServer } from '../devices/fixtures';

const { openFamily } = setUpGoServer();

/** Maya has a bonus of 10. A completion worth 5 and a redemption that costs 8 are pending. */
async function openFamilyWithRequests() {
  const maya = buildChild();
  const task = buildTask({ childIds: [maya.id], value: 5 });
  const reward = buildReward({ cost: 8 });
  const bonus = buildTransaction(maya, { amount: 10 });
  const completion = buildCompletion(maya, task, { status: 'pending' });
  const redemption = buildRedemption(maya, reward, { status: 'pending' });
  const transactions = [bonus, completion, redemption];
  const family = await openFamily({ children: [maya], tasks: [task], rewards: [reward], transactions });
  return { ...family, maya, bonus, completion, redemption };
}

it('credits a completion once, with no failure, when both parents approve it', async () => {
  const { phone, tablet, syncPhoneThenTablet, readBalances, maya, completion } =
    await openFamilyWithRequests();
  await phone.runCommand(approveTransaction, completion.id);
  await tablet.runCommand(approveTransaction, completion.id);

  await syncPhoneThenTablet();

  expect(await readBalances(maya.id)).toEqual({ phone: 15, tablet: 15 });
  expect(await tablet.listFailedChanges()).toEqual([]);
});

it('fails an approval that arrives after a rejection', async () => {
  const { phone, tablet, syncPhoneThenTablet, completion } = await openFamilyWithRequests();
  await phone.runCommand(rejectTransaction, { id: completion.id, note: 'Not yet' });
  await tablet.runCommand(approveTransaction, completion.id);

  await syncPhoneThenTablet();

  expect(await tablet.findTransaction(completion.id)).toMatchObject({
    status: 'rejected',
    rejectionNote: 'Not yet',
  });
  expect(await tablet.listFailedChanges()).toMatchObject([{ code: 'already_decided' }]);
});

it("fails a child's withdrawal that arrives after an approval", async () => {
  const { phone, tablet, syncPhoneThenTablet, redemption } = await openFamilyWithRequests();
  await phone.runCommand(approveTransaction, redemption.id);
  await tablet.runCommand(undoTransaction, { id: redemption.id, actor: 'child' });

  await syncPhoneThenTablet();

  expect(await tablet.findTransaction(redemption.id)).toMatchObject({ status: 'approved' });
  expect(await tablet.listFailedChanges()).toMatchObject([{ code: 'already_decided' }]);
});

it('leaves a redemption pending when its approval arrives after the credits were deducted', async () => {
  const { phone, tablet, syncPhoneThenTablet, maya, redemption } = await openFamilyWithRequests();
  await phone.runCommand(deductCredits, { childId: maya.id, amount: 6, reason: 'Shouting' });
  await tablet.runCommand(approveTransaction, redemption.id);

  await syncPhoneThenTablet();

  expect(await tablet.findTransaction(redemption.id)).toMatchObject({ status: 'pending' });
  expect(await tablet.listFailedChanges()).toMatchObject([{ code: 'insufficient_balance' }]);
});

it('fails the undo of credits that another device has used', async () => {
  const { phone, tablet, syncPhoneThenTablet, bonus, redemption } = await openFamilyWithRequests();
  await phone.runCommand(approveTransaction, redemption.id);
  await tablet.runCommand(undoTransaction, { id: bonus.id, actor: 'parent' });

  await syncPhoneThenTablet();

  expect(await tablet.findTransaction(bonus.id)).toMatchObject({ status: 'approved' });
  expect(await tablet.listFailedChanges()).toMatchObject([{ code: 'insufficient_balance' }]);
});

import { readTaskItems } from '../../database/childState';
import { listPendingTransactions, listUnfulfilledRedemptions } from '../../database/transactions';
import type { Transaction } from '../../domain/entities';
import { buildChild, buildCompletion, buildRedemption, buildReward, buildTask } from '../../testing/builders';
import { createCommandContext } from '../../testing/commandContext';
import {
  approveTransaction,
  approveTransactions,
  fulfillRedemption,
  rejectTransaction,
  undoTransaction,
} from '../decisions';
import { updateTask } from '../tasks';
import { findStoredTransaction, getStoredBalance, listQueue } from './storedState';

const THURSDAY = '2027-01-07';
const FRIDAY = '2027-01-08';
const FRIDAY_MORNING = `${FRIDAY}T09:00:00.000Z`;

const child = buildChild();
const task = buildTask({ childIds: [child.id], value: 15 });
const reward = buildReward({ cost: 10 });
const pendingCompletion = buildCompletion(child, task, { status: 'pending', localDate: THURSDAY });
const recentCompletion = buildCompletion(child, task, { localDate: FRIDAY, createdAt: FRIDAY_MORNING });
const pendingRedemption = buildRedemption(child, reward, { status: 'pending' });
const approvedRedemption = buildRedemption(child, reward);

function setUpLedger(...transactions: Transaction[]) {
  return createCommandContext({ now: FRIDAY_MORNING, children: [child], tasks: [task], transactions });
}

describe('a completion submitted on Thursday', () => {
  it('is still listed on Friday', async () => {
    const { database } = await setUpLedger(pendingCompletion);

    expect(await database.read(listPendingTransactions)).toEqual([pendingCompletion]);
  });

  it("leaves Friday's task available when it is approved on Friday", async () => {
    const context = await setUpLedger(pendingCompletion);

    await approveTransaction(context, pendingCompletion.id);

    const actual = await context.database.read((executor) => readTaskItems(executor, child.id, FRIDAY));
    expect(actual).toMatchObject([{ status: 'available' }]);
  });

  it('pays its submitted value after the task is edited', async () => {
    const context = await setUpLedger(pendingCompletion);
    await updateTask(context, { id: task.id, fields: { value: 1 } });

    await approveTransaction(context, pendingCompletion.id);

    expect(await getStoredBalance(context, child.id)).toMatchObject({ current: 15 });
  });

  it('stores the note of its rejection', async () => {
    const context = await setUpLedger(pendingCompletion);

    await rejectTransaction(context, { id: pendingCompletion.id, note: 'One more page' });

    const actual = await findStoredTransaction(context, pendingCompletion.id);
    expect(actual).toMatchObject({
      status: 'rejected',
      rejectionNote: 'One more page',
      decidedAt: FRIDAY_MORNING,
    });
  });

  it('cannot be rejected after its approval', async () => {
    const context = await setUpLedger(pendingCompletion);
    await approveTransaction(context, pendingCompletion.id);

    const rejection = rejectTransaction(context, { id: pendingCompletion.id, note: '' });

    await expect(rejection).rejects.toMatchObject({ code: 'already_decided' });
  });
});

it('refuses to approve a redemption that the balance does not cover', async () => {
  const context = await setUpLedger(pendingRedemption);

  await expect(approveTransaction(context, pendingRedemption.id)).rejects.toMatchObject({
    code: 'insufficient_balance',
  });
});

it('stops listing a redemption once it is marked given', async () => {
  const context = await setUpLedger(recentCompletion, approvedRedemption);

  await fulfillRedemption(context, approvedRedemption.id);

  expect(await context.database.read((executor) => listUnfulfilledRedemptions(executor, 10))).toEqual([]);
});

describe('approveTransactions', () => {
  it('pays for an earlier redemption with a later completion', async () => {
    const context = await setUpLedger(pendingRedemption, pendingCompletion);

    await approveTransactions(context, [pendingRedemption.id, pendingCompletion.id]);

    const expected = [{ transactionId: pendingCompletion.id }, { transactionId: pendingRedemption.id }];
    expect(await listQueue(context)).toMatchObject(expected);
  });

  it('reports a redemption that the child cannot pay for', async () => {
    const context = await setUpLedger(pendingRedemption);

    const actual = await approveTransactions(context, [pendingRedemption.id]);

    expect(actual).toEqual({ approvedCount: 0, unaffordableCount: 1 });
  });
});

describe('undoTransaction', () => {
  it('lets a child undo their completion after 60 seconds', async () => {
    const context = await setUpLedger(recentCompletion);
    context.clock.advanceTime(60_000);

    await undoTransaction(context, { id: recentCompletion.id, actor: 'child' });

    expect(await findStoredTransaction(context, recentCompletion.id)).toMatchObject({
      statusReason: 'undone',
    });
  });

  it("refuses a child's undo after 61 seconds", async () => {
    const context = await setUpLedger(recentCompletion);
    context.clock.advanceTime(61_000);

    const undo = undoTransaction(context, { id: recentCompletion.id, actor: 'child' });

    await expect(undo).rejects.toMatchObject({ code: 'undo_expired' });
  });

  it("sends a child's withdrawal as a rejection", async () => {
    const context = await setUpLedger(pendingRedemption);

    await undoTransaction(context, { id: pendingRedemption.id, actor: 'child' });

    expect(await listQueue(context)).toMatchObject([{ action: 'reject', actor: 'child' }]);
  });

  it("refuses a child's withdrawal of a reward that was already given", async () => {
    const context = await setUpLedger({ ...pendingRedemption, fulfilledAt: FRIDAY_MORNING });

    const withdrawal = undoTransaction(context, { id: pendingRedemption.id, actor: 'child' });

    await expect(withdrawal).rejects.toMatchObject({ code: 'undo_expired' });
  });

  it('refuses to undo credits that are already spent', async () => {
    const context = await setUpLedger(recentCompletion, approvedRedemption);

    const undo = undoTransaction(context, { id: recentCompletion.id, actor: 'parent' });

    await expect(undo).rejects.toMatchObject({ code: 'already_spent' });
  });

  it('refunds a redemption', async () => {
    const context = await setUpLedger(recentCompletion, approvedRedemption);

    await undoTransaction(context, { id: approvedRedemption.id, actor: 'parent' });

    expect(await getStoredBalance(context, child.id)).toMatchObject({ current: 15 });
  });
});

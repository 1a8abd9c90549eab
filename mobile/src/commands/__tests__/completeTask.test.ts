import { transactions } from '../../database/schema';
import type { Task } from '../../domain/entities';
import { buildChild, buildTask } from '../../testing/builders';
import { createCommandContext } from '../../testing/commandContext';
import { completeTask } from '../completeTask';
import { rejectTransaction } from '../decisions';
import { getStoredBalance, listQueue } from './storedState';

const LIMIT_REACHED = { code: 'limit_reached' };
const child = buildChild();

async function setUpTask(fields: Partial<Task> = {}, timeZone = 'UTC') {
  const task = buildTask({ childIds: [child.id], value: 5, ...fields });
  const context = await createCommandContext({ family: { timeZone }, children: [child], tasks: [task] });
  const input = { childId: child.id, taskId: task.id, actor: 'child' } as const;

  function completeAt(timestamp: string) {
    context.clock.setTime(timestamp);
    return completeTask(context, input);
  }

  return { context, input, completeAt };
}

it("adds the task's value to the balance", async () => {
  const { context, input } = await setUpTask();

  await completeTask(context, input);

  expect(await getStoredBalance(context, child.id)).toEqual({ current: 5, spendable: 5, lifetimeEarned: 5 });
});

it('stores the transaction as unsynced', async () => {
  const { context, input } = await setUpTask();

  await completeTask(context, input);

  const actual = await context.database.read((executor) => executor.select().from(transactions));
  expect(actual).toMatchObject([{ synced: false }]);
});

it('queues the transaction for the server', async () => {
  const { context, input } = await setUpTask();

  const record = await completeTask(context, input);

  expect(await listQueue(context)).toMatchObject([
    { type: 'createTransaction', deviceId: context.deviceId, record },
  ]);
});

it.each([
  ['child', 'pending'],
  ['parent', 'approved'],
] as const)("stores a %s's completion of a task that needs approval as %s", async (actor, status) => {
  const { context, input } = await setUpTask({ needsApproval: true });

  expect(await completeTask(context, { ...input, actor })).toMatchObject({ status });
});

it('refuses a task that the child cannot see', async () => {
  const { context, input } = await setUpTask({ minAge: 10 });

  await expect(completeTask(context, input)).rejects.toMatchObject({ code: 'task_unavailable' });
});

it('counts a double tap once and a tap on another task too, before the first write ends', async () => {
  const taskA = buildTask({ childIds: [child.id], value: 5 });
  const taskB = buildTask({ childIds: [child.id], value: 3 });
  const context = await createCommandContext({ children: [child], tasks: [taskA, taskB] });

  await Promise.allSettled(
    [taskA, taskA, taskB].map(({ id }) =>
      completeTask(context, { childId: child.id, taskId: id, actor: 'child' }),
    ),
  );

  expect(await getStoredBalance(context, child.id)).toMatchObject({ current: 8 });
});

describe('limits', () => {
  it('counts a pending completion', async () => {
    const { context, input } = await setUpTask({ needsApproval: true });
    await completeTask(context, input);

    await expect(completeTask(context, input)).rejects.toMatchObject(LIMIT_REACHED);
  });

  it('does not count a rejected completion', async () => {
    const { context, input } = await setUpTask({ needsApproval: true });
    const { id } = await completeTask(context, input);
    await rejectTransaction(context, { id, note: '' });

    expect(await completeTask(context, input)).toMatchObject({ status: 'pending' });
  });

  it('allows an unlimited task again on the same day', async () => {
    const { context, input } = await setUpTask({ frequency: 'unlimited' });
    await completeTask(context, input);

    expect(await completeTask(context, input)).toMatchObject({ status: 'approved', limitKey: null });
  });

  it('refuses a one-time task months after its completion', async () => {
    const { completeAt } = await setUpTask({ isOneTime: true });
    await completeAt('2027-01-06T09:00:00Z');

    await expect(completeAt('2027-06-01T09:00:00Z')).rejects.toMatchObject({ code: 'task_unavailable' });
  });
});

describe.each([
  {
    name: 'a daily task done in the evening in New York',
    frequency: 'daily',
    timeZone: 'America/New_York',
    completedAt: '2026-08-06T21:00:00-04:00',
    blockedAt: '2026-08-06T23:56:00-04:00',
    availableAt: '2026-08-07T00:01:00-04:00',
  },
  {
    name: 'a daily task done at the start of a 25-hour day',
    frequency: 'daily',
    timeZone: 'America/Los_Angeles',
    completedAt: '2026-11-01T00:10:00-07:00',
    blockedAt: '2026-11-01T23:30:00-08:00',
    availableAt: '2026-11-02T00:00:00-08:00',
  },
  {
    name: 'a weekly task done on Saturday in the United States',
    frequency: 'weekly',
    timeZone: 'America/New_York',
    completedAt: '2027-01-09T10:00:00-05:00',
    blockedAt: '2027-01-10T23:59:00-05:00',
    availableAt: '2027-01-11T00:00:00-05:00',
  },
] as const)('$name', ({ frequency, timeZone, completedAt, blockedAt, availableAt }) => {
  it("counts for the family's day", async () => {
    const { completeAt } = await setUpTask({ frequency }, timeZone);

    expect(await completeAt(completedAt)).toMatchObject({ localDate: completedAt.slice(0, 10) });
  });

  it(`is blocked at ${blockedAt}`, async () => {
    const { completeAt } = await setUpTask({ frequency }, timeZone);
    await completeAt(completedAt);

    await expect(completeAt(blockedAt)).rejects.toMatchObject(LIMIT_REACHED);
  });

  it(`is available at ${availableAt}`, async () => {
    const { completeAt } = await setUpTask({ frequency }, timeZone);
    await completeAt(completedAt);

    expect(await completeAt(availableAt)).toMatchObject({ status: 'approved' });
  });
});

describe('earlier days', () => {
  it('lets a parent complete a task for 7 days ago', async () => {
    const { context, input } = await setUpTask();

    const actual = await completeTask(context, { ...input, actor: 'parent', date: '2026-12-30' });

    expect(actual).toMatchObject({ localDate: '2026-12-30', parentUid: context.parentUid });
  });

  it.each([
    ['parent', '2026-12-29'],
    ['parent', '2027-01-07'],
    ['child', '2027-01-05'],
  ] as const)("refuses a %s's completion for %s", async (actor, date) => {
    const { context, input } = await setUpTask();

    await expect(completeTask(context, { ...input, actor, date })).rejects.toMatchObject({
      code: 'date_out_of_range',
    });
  });
});

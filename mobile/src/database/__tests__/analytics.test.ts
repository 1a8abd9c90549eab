import { completeTask } from '../../commands/completeTask';
import { sumActivity } from '../../domain/analytics';
import { addDays, getRecentRange } from '../../domain/calendar';
import type { Transaction } from '../../domain/entities';
import {
  buildChild,
  buildCompletion,
  buildRedemption,
  buildReward,
  buildTask,
  buildTransaction,
  NOW,
  TODAY,
} from '../../testing/builders';
import { createCommandContext } from '../../testing/commandContext';
import { openSqlJsConnection } from '../../testing/sqlJsConnection';
import { readAnalytics } from '../analytics';
import { openDatabase } from '../openDatabase';

const maya = buildChild();
const leo = buildChild({ name: 'Leo', archived: true });
const reading = buildTask({ childIds: [maya.id] });
const dishes = buildTask({ title: 'Dishes', childIds: [maya.id] });
const movie = buildReward();
const range = getRecentRange(TODAY, 7);

async function readWeek(
  transactions: Transaction[],
  { childId = null as string | null, tasks = [reading, dishes] } = {},
) {
  const { database } = await createCommandContext({
    children: [maya, leo],
    tasks,
    rewards: [movie],
    transactions,
  });
  return database.read((executor) => readAnalytics(executor, { childId, range }));
}

it.each(['rejected', 'pending'] as const)('ignores %s completions', async (status) => {
  const { days, topTasks } = await readWeek([
    ...[0, -1, -2].map((offset) =>
      buildCompletion(maya, reading, { status, localDate: addDays(TODAY, offset) }),
    ),
    buildCompletion(maya, dishes),
  ]);

  expect(topTasks).toMatchObject([{ title: 'Dishes', useCount: 1 }]);
  expect(sumActivity(days).completionCount).toBe(1);
});

it('counts a completion on its own day, not on the day of approval', async () => {
  const { days } = await readWeek([
    buildCompletion(maya, reading, { localDate: addDays(TODAY, -1), decidedAt: NOW }),
  ]);

  expect(days.map(({ completionCount }) => completionCount)).toEqual([0, 0, 0, 0, 0, 1, 0]);
});

it('includes both ends of the range and nothing outside it', async () => {
  const { topTasks } = await readWeek(
    [-7, -6, 0, 1].map((offset) => buildCompletion(maya, reading, { localDate: addDays(TODAY, offset) })),
  );

  expect(topTasks).toMatchObject([{ useCount: 2 }]);
});

it('counts a bonus as earned but not as a completion', async () => {
  const { days } = await readWeek([buildTransaction(maya, { amount: 10 })]);

  expect(sumActivity(days)).toMatchObject({ completionCount: 0, earned: 10 });
});

it('separates earned, spent and deducted credits, and omits corrections', async () => {
  const { days } = await readWeek([
    buildTransaction(maya, { kind: 'adjust', amount: 100 }),
    buildCompletion(maya, reading),
    buildRedemption(maya, movie),
    buildTransaction(maya, { kind: 'deduct', amount: -3 }),
  ]);

  expect(sumActivity(days)).toEqual({ completionCount: 1, earned: 5, spent: 20, deducted: 3 });
});

it('lists a renamed task once, under its current title', async () => {
  const { topTasks } = await readWeek([
    buildCompletion(maya, reading, { title: 'Books', localDate: addDays(TODAY, -1) }),
    buildCompletion(maya, reading),
  ]);

  expect(topTasks).toMatchObject([{ title: 'Reading time', useCount: 2 }]);
});

it('lists the five most completed tasks, in descending order', async () => {
  const tasks = [1, 2, 3, 4, 5, 6].map((value) => buildTask({ value, frequency: 'unlimited' }));
  const transactions = tasks.flatMap((task) =>
    Array.from({ length: task.value }, () => buildCompletion(maya, task)),
  );

  const { topTasks } = await readWeek(transactions, { tasks });

  expect(topTasks.map(({ useCount }) => useCount)).toEqual([6, 5, 4, 3, 2]);
});

it('ranks rewards apart from tasks', async () => {
  const { topRewards } = await readWeek([buildCompletion(maya, reading), buildRedemption(maya, movie)]);

  expect(topRewards).toEqual([{ id: movie.id, title: 'Movie pick', icon: movie.icon, useCount: 1 }]);
});

it.each([
  { subject: 'one child', childId: maya.id, expected: 1 },
  { subject: 'everyone, archived children included', childId: null, expected: 2 },
])('counts the completions of $subject', async ({ childId, expected }) => {
  const { days } = await readWeek([buildCompletion(maya, reading), buildCompletion(leo, reading)], {
    childId,
  });

  expect(sumActivity(days).completionCount).toBe(expected);
});

it.each([
  {
    moment: '21:00 in New York',
    timeZone: 'America/New_York',
    now: '2026-08-07T01:00:00Z',
    date: '2026-08-06',
  },
  {
    moment: '00:10 on a 25-hour day',
    timeZone: 'America/Los_Angeles',
    now: '2026-11-01T07:10:00Z',
    date: '2026-11-01',
  },
])('charts a task done at $moment on $date, among seven days', async ({ timeZone, now, date }) => {
  const context = await createCommandContext({
    family: { timeZone },
    now,
    children: [maya],
    tasks: [reading],
  });
  await completeTask(context, { childId: maya.id, taskId: reading.id, actor: 'child' });
  const filter = { childId: null, range: getRecentRange(addDays(date, 1), 7) };

  const { days } = await context.database.read((executor) => readAnalytics(executor, filter));

  expect(days.map(({ completionCount }) => completionCount)).toEqual([0, 0, 0, 0, 0, 1, 0]);
});

it.each([
  { subject: 'one child', childId: maya.id },
  { subject: 'everyone', childId: null },
])('reads the ledger of $subject only through index ranges of days', async ({ childId }) => {
  const connection = await openSqlJsConnection();
  const execute = jest.fn(connection.execute);
  const database = await openDatabase({ execute });
  execute.mockClear();
  await database.read((executor) => readAnalytics(executor, { childId, range }));

  const plans = await Promise.all(
    execute.mock.calls.map(([statement, parameters]) =>
      connection.execute(`explain query plan ${statement}`, parameters),
    ),
  );

  const ledgerSteps = plans
    .flat(2)
    .map(String)
    .filter((step) => /transactions|daily_totals/.test(step));
  const expected: unknown = expect.stringMatching(
    /^SEARCH .*\(child_id=\? AND local_date>\? AND local_date<\?\)$/,
  );
  expect(ledgerSteps).toEqual([expected, expected, expected]);
});

import { buildChild, buildCompletion, buildTask, buildTransaction, NOW } from '../../testing/builders';
import { createCommandContext } from '../../testing/commandContext';
import { listHistory, listUncelebratedEarnings, type HistoryCursor } from '../transactions';

const child = buildChild();
const task = buildTask({ childIds: [child.id] });

describe('listHistory', () => {
  it('lists a completion for an earlier day under that day', async () => {
    const todayTransaction = buildTransaction(child);
    const backdatedTransaction = buildTransaction(child, { localDate: '2027-01-05', createdAt: NOW });
    const { database } = await createCommandContext({
      transactions: [backdatedTransaction, todayTransaction],
    });

    const actual = await database.read((executor) =>
      listHistory(executor, { childId: child.id, cursor: null, limit: 9 }),
    );

    expect(actual).toEqual([todayTransaction, backdatedTransaction]);
  });

  it('pages through transactions with the same timestamp without skipping one', async () => {
    const transactions = Array.from({ length: 5 }, () => buildTransaction(child));
    const { database } = await createCommandContext({ transactions });
    const readPage = (cursor: HistoryCursor | null) =>
      database.read((executor) => listHistory(executor, { childId: child.id, cursor, limit: 3 }));

    const firstPage = await readPage(null);
    const secondPage = await readPage(firstPage.at(-1) ?? null);

    expect(new Set([...firstPage, ...secondPage])).toEqual(new Set(transactions));
  });
});

describe('listUncelebratedEarnings', () => {
  it.each([
    ['a bonus', buildTransaction(child), 1],
    ['a completion that a parent approved', buildCompletion(child, task, { decidedAt: NOW }), 1],
    ['a completion that needed no approval', buildCompletion(child, task), 0],
    ['a bonus from before the last celebration', buildTransaction(child, { localDate: '2027-01-05' }), 0],
  ])('decides whether to list %s', async (_description, transaction, expectedCount) => {
    const { database } = await createCommandContext({ transactions: [transaction] });
    const visitingChild = { ...child, lastCelebratedAt: '2027-01-05T08:00:00.000Z' };

    const actual = await database.read((executor) =>
      listUncelebratedEarnings(executor, visitingChild, '2027-01-01'),
    );

    expect(actual).toHaveLength(expectedCount);
  });
});

import { buildChild, buildTask } from '../../testing/builders';
import { openSqlJsConnection } from '../../testing/sqlJsConnection';
import { openDatabase, type Executor } from '../openDatabase';
import { childRepository, taskRepository } from '../records';

const openEmptyDatabase = async () => openDatabase(await openSqlJsConnection());
const storeChild = (executor: Executor) => childRepository.store(executor, [buildChild()], { synced: false });

async function storeChildAndFail(executor: Executor): Promise<void> {
  await storeChild(executor);
  throw new Error('failure after the first statement');
}

it('hides the rows of a failing write from an overlapping read', async () => {
  const database = await openEmptyDatabase();

  const [, actual] = await Promise.allSettled([
    database.write(storeChildAndFail),
    database.read(childRepository.list),
  ]);

  expect(actual).toEqual({ status: 'fulfilled', value: [] });
});

it('commits a write that overlaps a failing one', async () => {
  const database = await openEmptyDatabase();

  await Promise.allSettled([database.write(storeChildAndFail), database.write(storeChild)]);

  expect(await database.read(childRepository.list)).toHaveLength(1);
});

it('notifies subscribers of the tables that a write changed', async () => {
  const database = await openEmptyDatabase();
  const listener = jest.fn();
  database.subscribe(listener);

  await database.write(storeChild);

  expect(listener.mock.calls).toEqual([[new Set(['children'])]]);
});

it.each([
  { fields: {}, expected: [] },
  { fields: { goalRewardId: 'reward-id' }, expected: ['children'] },
])('reports the tables $expected when a stored row is written with $fields', async ({ fields, expected }) => {
  const database = await openEmptyDatabase();
  const child = buildChild();
  await database.write((executor) => childRepository.store(executor, [child], { synced: true }));
  const listener = jest.fn();
  database.subscribe(listener);

  await database.write((executor) =>
    childRepository.store(executor, [{ ...child, ...fields }], { synced: true }),
  );

  expect(listener.mock.calls).toEqual([[new Set(expected)]]);
});

it.each([`Zoë's "room" 🍓'); drop table tasks; --`, '007', '[1]', 'null'])(
  'reads back a record with the title %j unchanged',
  async (title) => {
    const database = await openEmptyDatabase();
    const expected = [buildTask({ title, childIds: [buildChild().id], needsApproval: true })];

    await database.write((executor) => taskRepository.store(executor, expected, { synced: true }));

    expect(await database.read(taskRepository.list)).toEqual(expected);
  },
);

it('stores timestamps in UTC with milliseconds', async () => {
  const database = await openEmptyDatabase();
  const task = buildTask({ updatedAt: '2027-01-06T10:00:00+01:00' });

  await database.write((executor) => taskRepository.store(executor, [task], { synced: true }));

  expect(await database.read(taskRepository.list)).toMatchObject([{ updatedAt: '2027-01-06T09:00:00.000Z' }]);
});

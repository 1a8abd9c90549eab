import { taskRepository } from '../../database/records';
import { pickChangedFields, TASK_DEFAULTS } from '../../domain/drafts';
import { buildChild, buildCompletion, buildRedemption, buildReward, buildTask } from '../../testing/builders';
import { createCommandContext } from '../../testing/commandContext';
import { removeChild, restoreChild } from '../children';
import { updateFamily } from '../family';
import { removeReward } from '../rewards';
import { createTask, removeTask, reorderTasks, updateTask } from '../tasks';
import { listQueue } from './storedState';

const child = buildChild();
const task = buildTask();
const reward = buildReward();
const taskDraft = { ...TASK_DEFAULTS, title: 'Homework', icon: 'pencil', childIds: [] };

describe('edits', () => {
  it('lists only the fields whose values changed', async () => {
    const context = await createCommandContext({ family: { theme: 'berry', name: 'The Parkers' } });

    await updateFamily(context, { theme: 'ocean', name: 'The Parkers' });

    expect(await listQueue(context)).toMatchObject([{ type: 'saveFamily', changedFields: ['theme'] }]);
  });

  it('lists both ends of the age range when one changed', async () => {
    const context = await createCommandContext({ tasks: [task] });

    await updateTask(context, { id: task.id, fields: { minAge: 6 } });

    expect(await listQueue(context)).toMatchObject([{ changedFields: ['minAge', 'maxAge'] }]);
  });

  it('keeps the age range valid when a co-parent edits its other end while the editor is open', async () => {
    const context = await createCommandContext({ tasks: [{ ...task, minAge: 4, maxAge: 8 }] });
    const fields = pickChangedFields({ minAge: 4, maxAge: 16 }, { minAge: 10, maxAge: 16 });

    const actual = await updateTask(context, { id: task.id, fields });

    expect(actual).toMatchObject({ minAge: 10, maxAge: 16 });
  });

  it('queues nothing when no value changed', async () => {
    const context = await createCommandContext({ tasks: [task] });

    await updateTask(context, { id: task.id, fields: { weekdays: [...task.weekdays] } });

    expect(await listQueue(context)).toEqual([]);
  });

  it('sets updatedAt after that of a record from a device whose clock is ahead', async () => {
    const futureTask = buildTask({ updatedAt: '2030-01-01T00:00:00.000Z' });
    const context = await createCommandContext({ tasks: [futureTask] });

    const actual = await updateTask(context, { id: futureTask.id, fields: { value: 9 } });

    expect(actual.updatedAt).toBe('2030-01-01T00:00:00.001Z');
  });

  it('refuses a record that another device deleted', async () => {
    const context = await createCommandContext({ tasks: [{ ...task, deleted: true }] });

    await expect(updateTask(context, { id: task.id, fields: { value: 9 } })).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});

describe.each([
  { name: 'child', remove: removeChild, id: child.id, retainedFields: { archived: true } },
  { name: 'task', remove: removeTask, id: task.id, retainedFields: { active: false } },
  { name: 'reward', remove: removeReward, id: reward.id, retainedFields: { active: false } },
])('removing a $name', ({ remove, id, retainedFields }) => {
  const records = { children: [child], tasks: [task], rewards: [reward] };

  it('deletes one without history', async () => {
    expect(await remove(await createCommandContext(records), id)).toMatchObject({ deleted: true });
  });

  it('retains one with history', async () => {
    const transactions = [buildCompletion(child, task), buildRedemption(child, reward)];
    const context = await createCommandContext({ ...records, transactions });

    expect(await remove(context, id)).toMatchObject({ deleted: false, ...retainedFields });
  });
});

describe('record count limits', () => {
  it('refuses a 201st task', async () => {
    const context = await createCommandContext({ tasks: Array.from({ length: 200 }, () => buildTask()) });

    await expect(createTask(context, taskDraft)).rejects.toMatchObject({ code: 'too_many_records' });
  });

  it('refuses to restore a 21st child', async () => {
    const activeChildren = Array.from({ length: 20 }, () => buildChild());
    const context = await createCommandContext({
      children: [...activeChildren, { ...child, archived: true }],
    });

    await expect(restoreChild(context, child.id)).rejects.toMatchObject({ code: 'too_many_records' });
  });
});

describe('order', () => {
  it('appends a new task to the list', async () => {
    const context = await createCommandContext({ tasks: [buildTask(), buildTask()] });

    expect(await createTask(context, taskDraft)).toMatchObject({ sortIndex: 2 });
  });

  it('moves a task to the top of a list that hides inactive tasks', async () => {
    const tasks = ['X', 'A', 'Y', 'B', 'C'].map((id) => buildTask({ id, active: !['X', 'Y'].includes(id) }));
    const context = await createCommandContext({ tasks });

    await reorderTasks(context, ['C', 'A', 'B']);

    const actual = await context.database.read(taskRepository.list);
    expect(actual.map(({ id }) => id)).toEqual(['X', 'C', 'Y', 'A', 'B']);
  });
});

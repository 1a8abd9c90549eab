import { buildChild, buildCompletion, buildTask, TODAY } from '../../testing/builders';
import { isDoneForEveryone } from '../oneTimeTasks';

const maya = buildChild({ name: 'Maya' });
const leo = buildChild({ name: 'Leo' });
const children = [maya, leo];
const task = buildTask({ isOneTime: true, childIds: [maya.id, leo.id] });
const sharedTask = buildTask({ ...task, assignmentMode: 'exclusive' });

describe('isDoneForEveryone', () => {
  it('is false while an assigned child has not done the task', () => {
    const usages = [buildCompletion(maya, task)];

    expect(isDoneForEveryone(task, children, TODAY, usages)).toBe(false);
  });

  it('is true once one child has done a first-come task', () => {
    const usages = [buildCompletion(maya, sharedTask)];

    expect(isDoneForEveryone(sharedTask, children, TODAY, usages)).toBe(true);
  });

  it('is false while the completion awaits approval', () => {
    const usages = [buildCompletion(maya, sharedTask, { status: 'pending' })];

    expect(isDoneForEveryone(sharedTask, children, TODAY, usages)).toBe(false);
  });

  it('is false for a task that is assigned to nobody', () => {
    expect(isDoneForEveryone(task, [], TODAY, [])).toBe(false);
  });
});

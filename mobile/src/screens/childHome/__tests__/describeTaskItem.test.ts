import type { Task } from '../../../domain/entities';
import type { TaskStatus } from '../../../domain/taskItems';
import { buildChild, buildCompletion, buildTask } from '../../../testing/builders';
import { describeTaskItem } from '../tasks/describeTaskItem';

const CASES: [expected: string, status: TaskStatus, fields: Partial<Task>][] = [
  ['tap when done', 'available', {}],
  ['your turn', 'available', { assignmentMode: 'rotation' }],
  ['be the first', 'available', { assignmentMode: 'exclusive' }],
  ['no limit', 'available', { frequency: 'unlimited' }],
  ['once this week', 'available', { frequency: 'weekly' }],
  ['pending', 'pending', {}],
  ['done today', 'done', {}],
  ['done this week', 'done', { frequency: 'weekly' }],
];

describe('describeTaskItem', () => {
  it.each(CASES)('returns "%s" for status %s and fields %j', (expected, status, fields) => {
    const actual = describeTaskItem({ task: buildTask(fields), status, completions: [] });

    expect(actual.map(({ text }) => text)).toEqual([expected]);
  });

  it('counts the pending completions of an unlimited task', () => {
    const task = buildTask({ frequency: 'unlimited' });
    const completion = buildCompletion(buildChild(), task, { status: 'pending' });

    const actual = describeTaskItem({ task, status: 'available', completions: [completion, completion] });

    expect(actual.map(({ text }) => text)).toEqual(['no limit', '2 pending']);
  });
});

import { buildChild, buildCompletion, buildTask, TODAY } from '../../testing/builders';
import type { Task, Transaction } from '../entities';
import { getDayProgress, listTaskItems } from '../taskItems';

const YESTERDAY = '2027-01-05';
const SUNDAY = '2027-01-10';
const child = buildChild();
const sibling = buildChild({ name: 'Leo' });
const childIds = [child.id, sibling.id];

function listItems(task: Task, usages: Transaction[], date = TODAY) {
  return listTaskItems([task], { child, children: [child, sibling], date }, usages);
}

function computeProgress(task: Task, usages: Transaction[], date = TODAY) {
  return getDayProgress(listItems(task, usages, date), child.id, date);
}

describe('listTaskItems', () => {
  it("leaves a task available after a sibling's completion", () => {
    const task = buildTask({ childIds });

    expect(listItems(task, [buildCompletion(sibling, task)])).toMatchObject([{ status: 'available' }]);
  });

  it("closes a first-come task after a sibling's completion", () => {
    const task = buildTask({ childIds, assignmentMode: 'exclusive' });

    expect(listItems(task, [buildCompletion(sibling, task)])).toMatchObject([{ status: 'doneBySibling' }]);
  });

  it('marks a task pending while its completion waits for approval', () => {
    const task = buildTask({ childIds });

    expect(listItems(task, [buildCompletion(child, task, { status: 'pending' })])).toMatchObject([
      { status: 'pending' },
    ]);
  });

  it('keeps a task done after its frequency is edited', () => {
    const task = buildTask({ childIds });

    const actual = listItems({ ...task, frequency: 'weekly' }, [buildCompletion(child, task)]);

    expect(actual).toMatchObject([{ status: 'done' }]);
  });

  it('shows a one-time task as done on the day of its completion', () => {
    const task = buildTask({ childIds, isOneTime: true });

    expect(listItems(task, [buildCompletion(child, task)])).toMatchObject([{ status: 'done' }]);
  });

  it('hides a one-time task after the day of its completion', () => {
    const task = buildTask({ childIds, isOneTime: true });

    expect(listItems(task, [buildCompletion(child, task, { localDate: YESTERDAY })])).toEqual([]);
  });
});

describe('getDayProgress', () => {
  it('counts an open daily task as due', () => {
    expect(computeProgress(buildTask({ childIds }), [])).toEqual({ doneCount: 0, totalCount: 1 });
  });

  it('counts an unlimited task once, however often it is done', () => {
    const task = buildTask({ childIds, frequency: 'unlimited' });

    const actual = computeProgress(task, [buildCompletion(child, task), buildCompletion(child, task)]);

    expect(actual).toEqual({ doneCount: 1, totalCount: 1 });
  });

  it.each([
    [TODAY, 0],
    [SUNDAY, 1],
  ])('on %s, counts an open weekly task as %d due', (date, expected) => {
    expect(computeProgress(buildTask({ childIds, frequency: 'weekly' }), [], date).totalCount).toBe(expected);
  });

  it('does not count a task that a sibling took first', () => {
    const task = buildTask({ childIds, assignmentMode: 'exclusive' });

    expect(computeProgress(task, [buildCompletion(sibling, task)])).toEqual({ doneCount: 0, totalCount: 0 });
  });
});

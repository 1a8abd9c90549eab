import { buildChild, buildReward, buildTask, TODAY } from '../../testing/builders';
import type { Child, Task } from '../entities';
import { isRewardVisible, isTaskVisible } from '../visibility';

function checkVisibility(taskFields: Partial<Task>, childFields: Partial<Child> = {}): boolean {
  const child = buildChild(childFields);
  return isTaskVisible(buildTask({ childIds: [child.id], ...taskFields }), {
    child,
    children: [child],
    date: TODAY,
  });
}

describe('for an 8-year-old on Wednesday 6 January', () => {
  it.each<[string, Partial<Task>]>([
    ['assigned to the child', {}],
    ['for exactly that age', { minAge: 8, maxAge: 8 }],
    ['scheduled on Wednesdays', { weekdays: [3] }],
    ['that is weekly, whatever its weekdays', { frequency: 'weekly', weekdays: [1] }],
    ['on every other week from two weeks ago', { alternateWeekStart: '2026-12-21' }],
  ])('shows a task %s', (_description, fields) => {
    expect(checkVisibility(fields)).toBe(true);
  });

  it.each<[string, Partial<Task>]>([
    ['that is inactive', { active: false }],
    ['assigned to other children', { childIds: [buildChild().id] }],
    ['for ages 10 to 16', { minAge: 10, maxAge: 16 }],
    ['for ages up to 7', { maxAge: 7 }],
    ['scheduled at weekends', { weekdays: [6, 7] }],
    ['on every other week from last week', { alternateWeekStart: '2026-12-28' }],
    ['on every other week from next week', { alternateWeekStart: '2027-01-11' }],
  ])('hides a task %s', (_description, fields) => {
    expect(checkVisibility(fields)).toBe(false);
  });
});

it('hides tasks from a paused child', () => {
  expect(checkVisibility({}, { pauses: [{ startDate: TODAY, endDate: TODAY }] })).toBe(false);
});

it('hides tasks from an archived child', () => {
  expect(checkVisibility({}, { archived: true })).toBe(false);
});

it('shows a rotating task to exactly one child', () => {
  const children = [buildChild(), buildChild(), buildChild()];
  const task = buildTask({ assignmentMode: 'rotation', childIds: children.map(({ id }) => id) });

  expect(children.filter((child) => isTaskVisible(task, { child, children, date: TODAY }))).toHaveLength(1);
});

it('shows a reward without chosen children to every child', () => {
  expect(isRewardVisible(buildReward({ childIds: [] }), buildChild())).toBe(true);
});

it('hides a reward that is for other children', () => {
  expect(isRewardVisible(buildReward({ childIds: [buildChild().id] }), buildChild())).toBe(false);
});

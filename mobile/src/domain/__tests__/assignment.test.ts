import fc from 'fast-check';
import { buildChild, buildTask } from '../../testing/builders';
import { findTurnChild } from '../assignment';
import { addDays, ALL_WEEKDAYS, type LocalDate } from '../calendar';
import type { Child, Task } from '../entities';
import { getOccurrenceRange, isScheduled } from '../schedule';

interface Rotation {
  task: Task;
  children: Child[];
  startDate: LocalDate;
}

const rotationArbitrary = fc
  .record({
    childCount: fc.integer({ min: 1, max: 20 }),
    dayOffset: fc.integer({ min: 0, max: 3650 }),
    frequency: fc.constantFrom('daily', 'weekly'),
    weekdays: fc.shuffledSubarray(ALL_WEEKDAYS, { minLength: 1 }),
    alternateWeekStart: fc.constantFrom(null, '2027-01-04', '2027-01-11'),
  })
  .map(({ childCount, dayOffset, ...schedule }): Rotation => {
    const children = Array.from({ length: childCount }, () => buildChild());
    const task = buildTask({ ...schedule, childIds: children.map(({ id }) => id) });
    return { task, children, startDate: addDays('2026-01-01', dayOffset) };
  });

function listTurnChildIds(
  { task, children, startDate }: Rotation,
  turnCount: number,
): (string | undefined)[] {
  const childIds = [];
  for (
    let date = startDate;
    childIds.length < turnCount;
    date = addDays(getOccurrenceRange(task, date).endDate, 1)
  ) {
    if (isScheduled(task, date)) childIds.push(findTurnChild(task, children, date)?.id);
  }
  return childIds;
}

it('gives each of n children exactly one of any n consecutive turns', () => {
  fc.assert(
    fc.property(rotationArbitrary, (rotation) => {
      const actual = listTurnChildIds(rotation, rotation.children.length);

      expect(new Set(actual)).toEqual(new Set(rotation.task.childIds));
    }),
  );
});

it('shares the turns equally among the others while one child is paused', () => {
  fc.assert(
    fc.property(rotationArbitrary, ({ task, children, startDate }) => {
      const pausedChild = buildChild({ pauses: [{ startDate: '2020-01-01', endDate: '2050-01-01' }] });
      const rotation = {
        task: { ...task, childIds: [...task.childIds, pausedChild.id] },
        children: [...children, pausedChild],
        startDate,
      };

      expect(new Set(listTurnChildIds(rotation, children.length))).toEqual(new Set(task.childIds));
    }),
  );
});

it('assigns the same turns whatever the order of the children', () => {
  fc.assert(
    fc.property(rotationArbitrary, (rotation) => {
      const actual = listTurnChildIds({ ...rotation, children: [...rotation.children].reverse() }, 5);

      expect(actual).toEqual(listTurnChildIds(rotation, 5));
    }),
  );
});

it('keeps a weekly turn with one child when a pause starts midweek', () => {
  const children = [buildChild({ id: 'a' }), buildChild({ id: 'b' }), buildChild({ id: 'c' })];
  const task = buildTask({ frequency: 'weekly', childIds: ['a', 'b', 'c'] });
  const expected = findTurnChild(task, children, '2027-01-04')?.id;
  const pauses = [{ startDate: '2027-01-06', endDate: '2027-01-08' }];
  const pausedChildren = children.map((child) => (child.id === expected ? { ...child, pauses } : child));

  expect(findTurnChild(task, pausedChildren, '2027-01-07')?.id).toBe(expected);
});

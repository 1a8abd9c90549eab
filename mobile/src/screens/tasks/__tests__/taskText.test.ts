import type { Task } from '../../../domain/entities';
import { buildTask } from '../../../testing/builders';
import { describeAgeRange, describeTask } from '../taskText';

describe('describeTask', () => {
  it.each<[Partial<Task>, string]>([
    [{}, 'Daily'],
    [{ weekdays: [1, 2, 3, 4, 5], needsApproval: true }, 'Weekdays · Approval'],
    [{ weekdays: [7, 6], timeOfDay: 'morning' }, 'Weekends · Morning'],
    [{ weekdays: [6, 1, 3] }, 'Mon, Wed, Sat'],
    [{ frequency: 'weekly', alternateWeekStart: '2027-01-04' }, 'Weekly · Every other week'],
    [{ frequency: 'unlimited', assignmentMode: 'rotation' }, 'Any time · Taking turns'],
    [{ isOneTime: true, assignmentMode: 'exclusive' }, 'One-time · First come'],
  ])('describes %j as "%s"', (fields, expected) => {
    expect(describeTask(buildTask(fields))).toBe(expected);
  });
});

describe('describeAgeRange', () => {
  it.each([
    [null, null, 'Any age'],
    [0, null, '0 and over'],
    [null, 7, 'Up to 7'],
    [8, 8, '8 only'],
    [6, 16, '6 to 16'],
  ])('describes %s to %s as "%s"', (minAge, maxAge, expected) => {
    expect(describeAgeRange({ minAge, maxAge })).toBe(expected);
  });
});

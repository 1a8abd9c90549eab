import { buildChild, buildTask, TODAY } from '../../testing/builders';
import { listUpcomingTurns } from '../assignment';
import type { Task } from '../entities';

const children = [buildChild({ name: 'Maya' }), buildChild({ name: 'Leo' })];

function listFirstTurns(fields: Partial<Task>) {
  const task = buildTask({ childIds: children.map((child) => child.id), ...fields });
  return listUpcomingTurns(task, children, TODAY).slice(0, 3);
}

describe('listUpcomingTurns', () => {
  it('lists only the chosen weekdays of a daily task', () => {
    const actual = listFirstTurns({ weekdays: [1, 5] }).map((turn) => turn.date);

    expect(actual).toEqual(['2027-01-08', '2027-01-11', '2027-01-15']);
  });

  it('lists today and then each Monday for a weekly task', () => {
    const actual = listFirstTurns({ frequency: 'weekly' }).map((turn) => turn.date);

    expect(actual).toEqual([TODAY, '2027-01-11', '2027-01-18']);
  });

  it('finds three turns of a weekly task that alternates from next week', () => {
    const turns = listFirstTurns({ frequency: 'weekly', alternateWeekStart: '2027-01-11' });

    expect(turns.map((turn) => turn.date)).toEqual(['2027-01-11', '2027-01-25', '2027-02-08']);
  });

  it('lists no turn when no child is assigned', () => {
    expect(listFirstTurns({ childIds: [] })).toEqual([]);
  });
});

import { addDays } from '../../../domain/calendar';
import { formatDate } from '../../../domain/dateText';
import { findPause } from '../../../domain/pauses';
import { useToday } from '../../../queries/time';
import { useChildHome } from '../ChildHomeProvider';
import { ChildEmptyState } from '../layout/ChildEmptyState';

export function NoTasksState() {
  const { child } = useChildHome();
  const pause = findPause(child, useToday());

  if (!pause) {
    return (
      <ChildEmptyState
        pose="cheer"
        icon="sunny"
        title="Nothing to do today"
        message="Enjoy your free time!"
      />
    );
  }

  const returnDay = formatDate(addDays(pause.endDate, 1), 'cccc d LLLL');
  return (
    <ChildEmptyState
      pose="sleep"
      icon="pause-circle"
      title="You're on a break"
      message={`Tasks are back on ${returnDay}. Your streak is safe.`}
    />
  );
}

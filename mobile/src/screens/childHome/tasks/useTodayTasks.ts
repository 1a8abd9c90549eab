import { getDayProgress } from '../../../domain/taskItems';
import { useTaskItems } from '../../../queries/tasks';
import { useToday } from '../../../queries/time';
import { useChildHome } from '../ChildHomeProvider';

export function useTodayTasks() {
  const { child } = useChildHome();
  const today = useToday();
  const query = useTaskItems(child.id, today);
  return { query, progress: getDayProgress(query.data ?? [], child.id, today) };
}

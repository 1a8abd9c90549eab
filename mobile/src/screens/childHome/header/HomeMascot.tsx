import { isDayFinished } from '../../../domain/taskItems';
import { useIsCompact } from '../../../theme/useIsCompact';
import { useIsTablet } from '../../../theme/useIsTablet';
import { useHasSidebar } from '../layout/useGridLayout';
import { useTodayTasks } from '../tasks/useTodayTasks';
import { AnimatedMascot } from './AnimatedMascot';

const SIZES = { compact: 84, standard: 116, portraitTablet: 168 };

function useMascotSize(): number {
  const isCompact = useIsCompact();
  const isTablet = useIsTablet();
  const hasSidebar = useHasSidebar();
  if (isCompact) return SIZES.compact;
  return isTablet && !hasSidebar ? SIZES.portraitTablet : SIZES.standard;
}

/** Cheers once the day is finished. On a day without tasks, the empty state shows the mascot instead. */
export function HomeMascot() {
  const size = useMascotSize();
  const { query, progress } = useTodayTasks();
  if (query.data?.length === 0) return null;
  return <AnimatedMascot pose={isDayFinished(progress) ? 'cheer' : 'wave'} size={size} />;
}

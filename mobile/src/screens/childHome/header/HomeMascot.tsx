import { isDayFinished } from '../../../domain/taskItems';
import { useIsTablet } from '../../../theme/useIsTablet';
import { useHasSidebar, useIsNarrowPhone } from '../layout/useGridLayout';
import { useTodayTasks } from '../tasks/useTodayTasks';
import { AnimatedMascot } from './AnimatedMascot';

const SIZES = { narrowPhone: 84, standard: 116, portraitTablet: 168 };

function useMascotSize(): number {
  const isNarrow = useIsNarrowPhone();
  const isTablet = useIsTablet();
  const hasSidebar = useHasSidebar();
  if (isNarrow) return SIZES.narrowPhone;
  return isTablet && !hasSidebar ? SIZES.portraitTablet : SIZES.standard;
}

/** Cheers once the day is finished. On a day without tasks, the empty state shows the mascot instead. */
export function HomeMascot() {
  const size = useMascotSize();
  const { query, progress } = useTodayTasks();
  if (query.data?.length === 0) return null;
  return <AnimatedMascot pose={isDayFinished(progress) ? 'cheer' : 'wave'} size={size} />;
}

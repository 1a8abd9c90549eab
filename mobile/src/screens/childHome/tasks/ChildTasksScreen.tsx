import { Coin } from '../../../components/display/Coin';
import { getCurrencyUnit } from '../../../domain/currency';
import type { TimeOfDay } from '../../../domain/entities';
import type { TaskItem } from '../../../domain/taskItems';
import { useAllChildren, useBalance } from '../../../queries/children';
import { useChildHome } from '../ChildHomeProvider';
import { SavingsGoalSection } from '../goal/SavingsGoalSection';
import { HeaderSummary } from '../header/HeaderSummary';
import { HomeHeader } from '../header/HomeHeader';
import { TabHeader } from '../header/TabHeader';
import { GridPage } from '../layout/GridPage';
import type { GridSection } from '../layout/gridRows';
import { ProfileLinks } from '../layout/ProfileLinks';
import { MIN_TILE_WIDTHS, useHasSidebar } from '../layout/useGridLayout';
import { DayProgressRow } from './DayProgressRow';
import { NoTasksState } from './NoTasksState';
import { TaskTile } from './TaskTile';
import { TimeOfDayHeading } from './TimeOfDayHeading';
import { useTodayTasks } from './useTodayTasks';

const TIMES_OF_DAY: TimeOfDay[] = ['morning', 'afternoon', 'evening', 'any'];

/** A family that sets no times of day gets one section without a heading. */
function groupByTimeOfDay(items: TaskItem[]): GridSection<TaskItem>[] {
  const hasHeadings = items.some(({ task }) => task.timeOfDay !== 'any');
  return TIMES_OF_DAY.map((timeOfDay) => ({
    heading: hasHeadings && <TimeOfDayHeading timeOfDay={timeOfDay} />,
    items: items.filter(({ task }) => task.timeOfDay === timeOfDay),
  }));
}

export function ChildTasksScreen() {
  const { child, displayMode } = useChildHome();
  const siblings = useAllChildren().filter(({ id }) => id !== child.id);
  const hasSidebar = useHasSidebar();
  const { query, progress } = useTodayTasks();

  function renderTile(item: TaskItem) {
    const sibling = siblings.find(({ id }) => id === item.completions[0]?.childId);
    return <TaskTile item={item} siblingName={sibling?.name} />;
  }

  return (
    <GridPage
      header={hasSidebar ? <TabHeader title="Tasks" /> : <HomeHeader />}
      collapsedSummary={<BalanceSummary />}
      introduction={
        <>
          {!hasSidebar && <SavingsGoalSection />}
          {progress.totalCount > 0 && <DayProgressRow progress={progress} />}
        </>
      }
      footer={!hasSidebar && <ProfileLinks />}
      emptyState={<NoTasksState />}
      query={query}
      sections={groupByTimeOfDay(query.data ?? [])}
      minTileWidth={MIN_TILE_WIDTHS[displayMode]}
      getKey={({ task }) => task.id}
      renderTile={renderTile}
    />
  );
}

function BalanceSummary() {
  const { child, currency } = useChildHome();
  const amount = useBalance(child.id).data?.current;
  if (amount === undefined) return null;
  return (
    <HeaderSummary icon={<Coin size={32} />} value={amount} caption={getCurrencyUnit(amount, currency)} />
  );
}

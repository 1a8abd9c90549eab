import { Coin } from '../../../components/display/Coin';
import { getCurrencyUnit } from '../../../domain/currency';
import type { TaskItem } from '../../../domain/taskItems';
import { useAllChildren, useBalance } from '../../../queries/children';
import { useChildHome } from '../ChildHomeProvider';
import { SavingsGoalSection } from '../goal/SavingsGoalSection';
import { HeaderSummary } from '../header/HeaderSummary';
import { HomeHeader } from '../header/HomeHeader';
import { TabHeader } from '../header/TabHeader';
import { GridPage } from '../layout/GridPage';
import { ProfileLinks } from '../layout/ProfileLinks';
import { MIN_TILE_WIDTHS, useHasSidebar, useIsShortWindow } from '../layout/useGridLayout';
import { DayProgressRow } from './DayProgressRow';
import { NoTasksState } from './NoTasksState';
import { TaskTile } from './TaskTile';
import { useTaskSections } from './useTaskSections';
import { useTodayTasks } from './useTodayTasks';

export function ChildTasksScreen() {
  const { child, displayMode } = useChildHome();
  const siblings = useAllChildren().filter(({ id }) => id !== child.id);
  const hasSidebar = useHasSidebar();
  const isShortWindow = useIsShortWindow();
  const { query, progress } = useTodayTasks();
  const sections = useTaskSections();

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
          {!hasSidebar && !isShortWindow && <SavingsGoalSection />}
          {progress.totalCount > 0 && <DayProgressRow progress={progress} />}
        </>
      }
      footer={
        !hasSidebar && (
          <>
            {isShortWindow && <SavingsGoalSection />}
            <ProfileLinks />
          </>
        )
      }
      emptyState={<NoTasksState />}
      query={query}
      sections={sections}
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

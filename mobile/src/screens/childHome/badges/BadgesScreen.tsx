import Ionicons from '@expo/vector-icons/Ionicons';
import { useAchievements } from '../../../queries/children';
import { useTheme } from '../../../theme/ThemeProvider';
import { useIsTablet } from '../../../theme/useIsTablet';
import { useChildHome } from '../ChildHomeProvider';
import { HeaderSummary } from '../header/HeaderSummary';
import { TabHeader } from '../header/TabHeader';
import { GridPage } from '../layout/GridPage';
import { useHasSidebar } from '../layout/useGridLayout';
import { BadgeTile } from './BadgeTile';
import { WeekCard } from './WeekCard';

const MIN_BADGE_WIDTHS = { phone: 104, tablet: 136 };

export function BadgesScreen() {
  const { coin } = useTheme();
  const { child } = useChildHome();
  const hasSidebar = useHasSidebar();
  const isTablet = useIsTablet();
  const query = useAchievements(child.id);
  const badges = query.data?.badges;
  const summary = badges && {
    icon: <Ionicons aria-hidden name="trophy" size={28} color={coin.fill} />,
    value: badges.filter(({ isEarned }) => isEarned).length,
    caption: `of ${badges.length} earned`,
  };

  return (
    <GridPage
      header={<TabHeader title="Badges" summary={summary} />}
      collapsedSummary={summary && <HeaderSummary {...summary} />}
      introduction={!hasSidebar && <WeekCard />}
      query={query}
      sections={[{ items: badges ?? [] }]}
      minTileWidth={isTablet ? MIN_BADGE_WIDTHS.tablet : MIN_BADGE_WIDTHS.phone}
      getKey={({ id }) => id}
      renderTile={(badge) => <BadgeTile badge={badge} />}
    />
  );
}

import { Page } from '../../components/layout/Page';
import { PageHeader } from '../../components/layout/PageHeader';
import { usePageContentStyle } from '../../components/layout/usePageContentStyle';
import { useChildNavigation } from '../../navigation/types';
import { HistoryList } from '../history/HistoryList';
import { useChildHome } from './ChildHomeProvider';
import { ChildEmptyState } from './layout/ChildEmptyState';

export function ChildHistoryScreen() {
  const navigation = useChildNavigation();
  const { child } = useChildHome();
  const contentStyle = usePageContentStyle();

  return (
    <Page isScrollable={false} header={<PageHeader title="My history" onBack={() => navigation.goBack()} />}>
      <HistoryList
        child={child}
        audience="child"
        contentContainerStyle={contentStyle}
        emptyState={
          <ChildEmptyState
            pose="sleep"
            icon="time"
            title="Nothing here yet"
            message="Everything you earn and spend will show here."
          />
        }
      />
    </Page>
  );
}

import { Page } from '../../components/layout/Page';
import { PageHeader } from '../../components/layout/PageHeader';
import { usePageContentStyle } from '../../components/layout/usePageContentStyle';
import { useChildNavigation } from '../../navigation/types';
import { HistoryList } from '../history/HistoryList';
import { useChildHome } from './ChildHomeProvider';

export function ChildHistoryScreen() {
  const navigation = useChildNavigation();
  const { child } = useChildHome();
  const contentStyle = usePageContentStyle();

  return (
    <Page isScrollable={false} header={<PageHeader title="My history" onBack={() => navigation.goBack()} />}>
      <HistoryList child={child} audience="child" contentContainerStyle={contentStyle} />
    </Page>
  );
}

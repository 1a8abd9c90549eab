import { Page } from '../../components/layout/Page';
import { PageHeader } from '../../components/layout/PageHeader';
import { useChildNavigation } from '../../navigation/types';

export function ChildHistoryScreen() {
  const navigation = useChildNavigation();
  return (
    <Page isScrollable={false} header={<PageHeader title="My history" onBack={() => navigation.goBack()} />}>
      {null}
    </Page>
  );
}

import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Page } from '../../components/layout/Page';
import { PageHeader } from '../../components/layout/PageHeader';
import { useParentNavigation } from '../../navigation/types';

/** Replaces a screen whose child was deleted while it was open. */
export function RemovedChildPage() {
  const navigation = useParentNavigation();
  return (
    <Page header={<PageHeader onBack={() => navigation.goBack()} />}>
      <EmptyState pose="sleep" title="This profile has been removed">
        <Button label="Go to Dashboard" onPress={() => navigation.popTo('Tabs', { screen: 'Dashboard' })} />
      </EmptyState>
    </Page>
  );
}

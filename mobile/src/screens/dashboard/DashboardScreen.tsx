import { Page } from '../../components/layout/Page';
import { PageHeader } from '../../components/layout/PageHeader';

export function DashboardScreen() {
  return <Page header={<PageHeader title="Dashboard" />}>{null}</Page>;
}

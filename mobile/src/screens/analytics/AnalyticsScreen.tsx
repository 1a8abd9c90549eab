import { Page } from '../../components/layout/Page';
import { PageHeader } from '../../components/layout/PageHeader';

export function AnalyticsScreen() {
  return <Page header={<PageHeader title="Analytics" />}>{null}</Page>;
}

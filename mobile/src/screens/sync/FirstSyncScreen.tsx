import { Page } from '../../components/layout/Page';
import { PageHeader } from '../../components/layout/PageHeader';

export function FirstSyncScreen() {
  return <Page header={<PageHeader title="FirstSync" />}>{null}</Page>;
}

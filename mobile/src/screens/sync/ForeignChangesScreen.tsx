import { Page } from '../../components/layout/Page';
import { PageHeader } from '../../components/layout/PageHeader';

export function ForeignChangesScreen() {
  return <Page header={<PageHeader title="ForeignChanges" />}>{null}</Page>;
}

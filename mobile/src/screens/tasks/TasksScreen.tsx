import { Page } from '../../components/layout/Page';
import { PageHeader } from '../../components/layout/PageHeader';

export function TasksScreen() {
  return <Page header={<PageHeader title="Tasks" />}>{null}</Page>;
}

import { Page } from '../../components/layout/Page';
import { PageHeader } from '../../components/layout/PageHeader';

export function SettingsScreen() {
  return <Page header={<PageHeader title="Settings" />}>{null}</Page>;
}

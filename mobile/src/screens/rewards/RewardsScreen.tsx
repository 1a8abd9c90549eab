import { Page } from '../../components/layout/Page';
import { PageHeader } from '../../components/layout/PageHeader';

export function RewardsScreen() {
  return <Page header={<PageHeader title="Rewards" />}>{null}</Page>;
}

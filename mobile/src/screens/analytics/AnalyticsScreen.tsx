import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../components/controls/Button';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton, SkeletonBlock } from '../../components/feedback/Skeleton';
import { Card } from '../../components/layout/Card';
import { Page } from '../../components/layout/Page';
import { PageHeader } from '../../components/layout/PageHeader';
import { hasActivity } from '../../domain/analytics';
import { getRecentRange } from '../../domain/calendar';
import { useParentNavigation } from '../../navigation/types';
import { useAnalytics } from '../../queries/analytics';
import { useAllChildren, useChild } from '../../queries/children';
import { useSyncNow } from '../../queries/sync';
import { useToday } from '../../queries/time';
import { AnalyticsCards } from './AnalyticsCards';
import { formatDateRange } from './analyticsText';
import { ChildFilterButton } from './ChildFilterButton';

const DAY_COUNTS = [7, 30, 90] as const;
const RANGE_OPTIONS = DAY_COUNTS.map((dayCount) => ({ value: dayCount, label: `${dayCount} days` }));

export function AnalyticsScreen() {
  const [dayCount, setDayCount] = useState<number>(DAY_COUNTS[0]);
  const [childId, setChildId] = useState<string>();
  const child = useChild(childId);
  const hasChildren = useAllChildren().length > 0;
  const range = getRecentRange(useToday(), dayCount);
  const query = useAnalytics({ childId: child?.id ?? null, range }, { isSubscribed: useIsFocused() });
  const syncNow = useSyncNow();

  const header = (
    <>
      <PageHeader
        title="Analytics"
        subtitle={formatDateRange(range)}
        action={hasChildren && <ChildFilterButton selectedChild={child} onChange={setChildId} />}
      />
      <SegmentedControl
        accessibilityLabel="Range"
        options={RANGE_OPTIONS}
        value={dayCount}
        onChange={setDayCount}
      />
    </>
  );

  return (
    <Page isWide header={header} onRefresh={syncNow.mutateAsync}>
      <QueryContent query={query} skeleton={<AnalyticsSkeleton />}>
        {(analytics) =>
          hasActivity(analytics.days) ? (
            <AnalyticsCards analytics={analytics} />
          ) : (
            <NoActivity childName={child?.name} dayCount={analytics.days.length} />
          )
        }
      </QueryContent>
    </Page>
  );
}

function NoActivity({ childName, dayCount }: { childName: string | undefined; dayCount: number }) {
  const navigation = useParentNavigation();
  const subject = childName ? `${childName} hasn't` : 'Nobody has';

  return (
    <EmptyState
      pose="sleep"
      title="No activity yet"
      message={`${subject} earned or spent anything in the last ${dayCount} days. Complete a task to see the charts.`}
    >
      <Button label="Go to Dashboard" onPress={() => navigation.navigate('Tabs', { screen: 'Dashboard' })} />
    </EmptyState>
  );
}

function AnalyticsSkeleton() {
  const card = (
    <Card>
      <SkeletonBlock width="45%" height={24} />
      <SkeletonBlock height={146} />
    </Card>
  );
  return (
    <Skeleton>
      {card}
      {card}
    </Skeleton>
  );
}

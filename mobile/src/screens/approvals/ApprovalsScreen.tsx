import { useState } from 'react';
import { SectionList, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { PillButton } from '../../components/controls/PillButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Page } from '../../components/layout/Page';
import { PageHeader } from '../../components/layout/PageHeader';
import { RowCardCell } from '../../components/layout/RowCardCell';
import { SectionHeading } from '../../components/layout/SectionHeading';
import { usePageContentStyle } from '../../components/layout/usePageContentStyle';
import { useRefreshControl } from '../../components/layout/useRefreshControl';
import { SheetFrame } from '../../components/sheets/SheetFrame';
import type { Transaction } from '../../domain/entities';
import type { ParentScreenProps } from '../../navigation/types';
import { useAllChildren } from '../../queries/children';
import { useSyncNow } from '../../queries/sync';
import { useApprovals } from '../../queries/transactions';
import { createStyles } from '../../theme/createStyles';
import { MarkAllGivenSheet } from './MarkAllGivenSheet';
import { RejectContent } from './RejectContent';
import { RequestCard } from './RequestCard';
import { ToGiveRow } from './ToGiveRow';
import { useDecisions } from './useDecisions';

const UNFULFILLED_SECTION_KEY = 'To give';

function buildSections(pendingTransactions: Transaction[], unfulfilledRedemptions: Transaction[]) {
  return [
    { key: 'Tasks', data: pendingTransactions.filter(({ kind }) => kind !== 'redeem') },
    { key: 'Rewards', data: pendingTransactions.filter(({ kind }) => kind === 'redeem') },
    { key: UNFULFILLED_SECTION_KEY, data: unfulfilledRedemptions },
  ].filter(({ data }) => data.length > 0);
}

export function ApprovalsScreen({ navigation }: ParentScreenProps<'Approvals'>) {
  const styles = useStyles();
  const contentStyle = usePageContentStyle();
  const refreshControl = useRefreshControl(useSyncNow().mutateAsync);
  const allChildren = useAllChildren();
  const approvalsQuery = useApprovals();
  const { isLocked, approveRequest, approveAllRequests, markGiven } = useDecisions();
  const [requestToReject, setRequestToReject] = useState<Transaction | null>(null);
  const [isMarkAllOpen, setIsMarkAllOpen] = useState(false);
  const pendingTransactions = approvalsQuery.data?.pendingTransactions ?? [];

  const getChildName = ({ childId }: Transaction) =>
    allChildren.find(({ id }) => id === childId)?.name ?? 'Your child';

  const renderHeading = (title: string, rowCount: number) =>
    title === UNFULFILLED_SECTION_KEY && rowCount > 1 ? (
      <View style={styles.headingWithAction}>
        <View style={styles.headingTitle}>
          <SectionHeading title={title} />
        </View>
        <PillButton label="Mark all given" variant="text" onPress={() => setIsMarkAllOpen(true)} />
      </View>
    ) : (
      <View style={styles.heading}>
        <SectionHeading title={title} detail={rowCount} />
      </View>
    );

  const renderTransaction = (transaction: Transaction, index: number, rowCount: number) => {
    const childName = getChildName(transaction);
    return transaction.status === 'pending' ? (
      <RequestCard
        transaction={transaction}
        childName={childName}
        onApprove={() => approveRequest(transaction, childName)}
        onReject={() => setRequestToReject(transaction)}
      />
    ) : (
      <RowCardCell isFirst={index === 0} isLast={index === rowCount - 1}>
        <ToGiveRow
          transaction={transaction}
          childName={childName}
          onMarkGiven={() => markGiven(transaction)}
        />
      </RowCardCell>
    );
  };

  const approveAllButton = pendingTransactions.length > 1 && (
    <PillButton label="Approve all" variant="text" onPress={() => approveAllRequests(pendingTransactions)} />
  );

  return (
    <Page
      isScrollable={false}
      header={<PageHeader title="Approvals" action={approveAllButton} onBack={() => navigation.goBack()} />}
    >
      <QueryContent query={approvalsQuery} fallbackStyle={contentStyle}>
        {({ unfulfilledRedemptions }) => (
          <SectionList
            sections={buildSections(pendingTransactions, unfulfilledRedemptions)}
            stickySectionHeadersEnabled={false}
            windowSize={5}
            renderSectionHeader={({ section }) => renderHeading(section.key, section.data.length)}
            renderItem={({ item, index, section }) => (
              <View collapsable={false} pointerEvents={isLocked ? 'none' : 'auto'}>
                {renderTransaction(item, index, section.data.length)}
              </View>
            )}
            ListEmptyComponent={
              <EmptyState
                pose="cheer"
                title="All caught up"
                message="Tasks and rewards that need your approval will wait here."
              >
                <Button label="Back to Dashboard" variant="tinted" onPress={() => navigation.goBack()} />
              </EmptyState>
            }
            refreshControl={refreshControl}
            contentContainerStyle={contentStyle}
          />
        )}
      </QueryContent>
      {requestToReject && (
        <SheetFrame onClose={() => setRequestToReject(null)}>
          <RejectContent transaction={requestToReject} childName={getChildName(requestToReject)} />
        </SheetFrame>
      )}
      {isMarkAllOpen && <MarkAllGivenSheet onClose={() => setIsMarkAllOpen(false)} />}
    </Page>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  heading: { paddingBottom: spacing.sm },
  headingWithAction: { flexDirection: 'row', alignItems: 'center', marginTop: -spacing.xs },
  headingTitle: { flex: 1, paddingBottom: spacing.xs },
}));

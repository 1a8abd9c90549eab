import { useMemo, useState, type ReactElement } from 'react';
import { SectionList, View, type SectionListProps } from 'react-native';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryContent } from '../../components/feedback/QueryContent';
import { RowCardCell } from '../../components/layout/RowCardCell';
import { SectionHeading } from '../../components/layout/SectionHeading';
import type { LocalDate } from '../../domain/calendar';
import { formatDay } from '../../domain/dateText';
import type { Child, Transaction } from '../../domain/entities';
import { useToday } from '../../queries/time';
import { useHistory } from '../../queries/transactions';
import { createStyles } from '../../theme/createStyles';
import { HistoryRow } from './HistoryRow';
import { TransactionSheet } from './TransactionSheet';
import type { Audience } from './transactionText';
import { useViewpoint } from './useViewpoint';

interface DaySection {
  key: LocalDate;
  data: Transaction[];
}

interface HistoryListProps extends Pick<
  SectionListProps<Transaction>,
  'contentContainerStyle' | 'refreshControl' | 'onScroll'
> {
  child: Child;
  audience: Audience;
  /** Scrolls with the list. */
  header?: ReactElement;
  emptyState?: ReactElement;
  /** Opens the screen on which a parent decides pending transactions. */
  onReview?: () => void;
}

/** `transactions` must be sorted by day. */
function groupByDay(transactions: Transaction[]): DaySection[] {
  const sections: DaySection[] = [];
  for (const transaction of transactions) {
    const lastSection = sections.at(-1);
    if (lastSection?.key === transaction.localDate) lastSection.data.push(transaction);
    else sections.push({ key: transaction.localDate, data: [transaction] });
  }
  return sections;
}

/** A child's transactions by day, read a page at a time. Pressing one opens the sheet that can undo it. */
export function HistoryList({
  child,
  audience,
  header,
  onReview,
  emptyState,
  ...listProps
}: HistoryListProps) {
  const styles = useStyles();
  const today = useToday();
  const viewpoint = useViewpoint(child, audience);
  const history = useHistory(child.id);
  const sections = useMemo(() => groupByDay(history.data ?? []), [history.data]);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedTransaction = history.data?.find(({ id }) => id === selectedId);

  const loadNextPage = () => {
    if (history.hasNextPage && !history.isFetching) void history.fetchNextPage();
  };

  return (
    <>
      <SectionList
        sections={sections}
        stickySectionHeadersEnabled={false}
        initialNumToRender={14}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <QueryContent query={history} fallbackStyle={styles.heading}>
            {() => emptyState ?? <EmptyHistory childName={child.name} />}
          </QueryContent>
        }
        renderSectionHeader={({ section }) => (
          <View style={styles.heading}>
            <SectionHeading title={formatDay(section.key, today)} />
          </View>
        )}
        renderItem={({ item, index, section }) => (
          <RowCardCell isFirst={index === 0} isLast={index === section.data.length - 1}>
            <HistoryRow transaction={item} viewpoint={viewpoint} onPress={setSelectedId} />
          </RowCardCell>
        )}
        onEndReached={loadNextPage}
        {...listProps}
      />
      {selectedTransaction && (
        <TransactionSheet
          transaction={selectedTransaction}
          viewpoint={viewpoint}
          onReview={onReview}
          onClose={() => setSelectedId(null)}
        />
      )}
    </>
  );
}

function EmptyHistory({ childName }: { childName: string }) {
  return (
    <EmptyState
      isCompact
      pose="sleep"
      title="Nothing here yet"
      message={`Everything ${childName} earns and spends will show here.`}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  heading: { paddingTop: spacing.md, paddingBottom: spacing.sm },
}));

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../components/controls/Touchable';
import { Icon } from '../../components/display/Icon';
import { Text } from '../../components/display/Text';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { useParentNavigation } from '../../navigation/types';
import { useActiveChildren, useChildSummaries, type ChildSummary } from '../../queries/children';
import { createStyles } from '../../theme/createStyles';
import { useIsCompact } from '../../theme/useIsCompact';
import { useIsTablet } from '../../theme/useIsTablet';
import { ChildCard } from './ChildCard';
import { ChildCardSkeleton } from './ChildCardSkeleton';
import { HandOverOffer } from './HandOverOffer';
import type { QuickAction } from './quickActions/types';

/** A longer name does not fit beside the balance. */
const MAX_INLINE_NAME_LENGTH = 10;

interface ChildCardGridProps {
  onAction: (action: QuickAction, childId: string) => void;
}

export function ChildCardGrid({ onAction }: ChildCardGridProps) {
  const activeChildren = useActiveChildren();
  const isStacked = useIsCompact() || activeChildren.some(({ name }) => name.length > MAX_INLINE_NAME_LENGTH);
  const summariesQuery = useChildSummaries();
  const skeleton = (
    <Skeleton>
      <Grid
        cells={activeChildren.map(({ id }) => (
          <ChildCardSkeleton key={id} />
        ))}
      />
    </Skeleton>
  );

  const renderCard = (summary: ChildSummary) => (
    <ChildCard
      key={summary.child.id}
      summary={summary}
      isStacked={isStacked}
      onAction={(action) => onAction(action, summary.child.id)}
    />
  );

  return (
    <QueryContent query={summariesQuery} skeleton={skeleton}>
      {(summaries) => (
        <>
          <Grid cells={[...summaries.map(renderCard), <AddChildTile key="addChild" />]} />
          <HandOverOffer summaries={summaries} />
        </>
      )}
    </QueryContent>
  );
}

function Grid({ cells }: { cells: ReactElement[] }) {
  const styles = useStyles();
  const width = useIsTablet() ? '50%' : '100%';
  return (
    <View style={styles.grid}>
      {cells.map((cell) => (
        <View key={cell.key} style={[styles.cell, { width }]}>
          {cell}
        </View>
      ))}
    </View>
  );
}

function AddChildTile() {
  const styles = useStyles();
  const navigation = useParentNavigation();
  return (
    <Touchable
      aria-label="Add child"
      onPress={() => navigation.navigate('ChildEditor', {})}
      style={styles.addTile}
    >
      <Icon name="add" color="primary" />
      <Text variant="label" color="primary">
        Add child
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, spacing, touchSize }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2 },
  cell: { padding: spacing.md / 2 },
  addTile: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: touchSize.primaryAction,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.disabled,
    borderRadius: radius.card,
  },
}));

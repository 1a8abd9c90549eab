import { Text } from '../../components/display/Text';
import { RowCard } from '../../components/layout/RowCard';
import { SectionHeading } from '../../components/layout/SectionHeading';
import { formatNumber } from '../../domain/currency';
import { useQueuedChanges } from '../../queries/sync';
import { ChangeRow } from './ChangeRow';

const MAX_ROW_COUNT = 20;

export function QueuedChangeList({ queuedCount }: { queuedCount: number }) {
  const queuedChanges = useQueuedChanges(MAX_ROW_COUNT).data ?? [];
  if (queuedChanges.length === 0) return null;

  return (
    <>
      <SectionHeading title="Waiting to sync" />
      <RowCard>
        {queuedChanges.map((details) => (
          <ChangeRow key={details.change.changeId} details={details} />
        ))}
      </RowCard>
      {queuedCount > MAX_ROW_COUNT && (
        <Text variant="footnote" color="textSecondary" align="center">
          and {formatNumber(queuedCount - MAX_ROW_COUNT)} more
        </Text>
      )}
    </>
  );
}

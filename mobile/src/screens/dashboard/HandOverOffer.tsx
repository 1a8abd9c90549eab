import { ControlIconTile } from '../../components/display/IconTile';
import { ListRow } from '../../components/layout/ListRow';
import { RowCard } from '../../components/layout/RowCard';
import { useSetChildMode } from '../../queries/childMode';
import type { ChildSummary } from '../../queries/children';

/** Offers hand-over to the first child who has tasks today, until any child has completed one. */
export function HandOverOffer({ summaries }: { summaries: ChildSummary[] }) {
  const setChildMode = useSetChildMode();
  const hasActivity = summaries.some(
    ({ balance, pendingCount }) => balance.lifetimeEarned > 0 || pendingCount > 0,
  );
  const child = summaries.find(({ progress }) => progress.totalCount > 0)?.child;
  if (hasActivity || !child) return null;

  return (
    <RowCard>
      <ListRow
        hasChevron
        title={`Let ${child.name} have a go`}
        subtitle="Shows their own screen until you enter your PIN"
        leading={<ControlIconTile icon="phone-portrait" hue={child.color} size={44} />}
        onPress={() => setChildMode.mutate({ type: 'handOver', childId: child.id })}
      />
    </RowCard>
  );
}

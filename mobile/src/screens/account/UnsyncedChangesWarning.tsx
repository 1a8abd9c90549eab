import { NoticeBanner } from '../../components/feedback/NoticeBanner';
import { formatCount } from '../../domain/text';
import { useQueuedChangeCount } from '../../queries/sync';

const OUTCOME_TEXTS = {
  kept: "Whatever can't sync now stays on this device until you sign in again.",
  sent: 'Everything syncs first, so you need to be online.',
  lost: "Whatever can't sync now will be lost.",
};

/** Says what an action will do to the device's queued changes. Renders nothing when there are none. */
export function UnsyncedChangesWarning({ outcome }: { outcome: keyof typeof OUTCOME_TEXTS }) {
  const { data: changeCount } = useQueuedChangeCount();
  if (!changeCount) return null;

  const countText = formatCount(changeCount, "change hasn't", "changes haven't");
  return (
    <NoticeBanner
      tone="warning"
      icon="cloud-offline-outline"
      message={`${countText} synced yet. ${OUTCOME_TEXTS[outcome]}`}
    />
  );
}

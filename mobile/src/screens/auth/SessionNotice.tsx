import type { ComponentProps } from 'react';
import type { ExitReason } from '../../auth/session';
import { NoticeBanner } from '../../components/feedback/NoticeBanner';
import { useSession } from '../../queries/account';

const NOTICES: Record<ExitReason | 'sessionEnded', ComponentProps<typeof NoticeBanner>> = {
  sessionEnded: {
    tone: 'warning',
    icon: 'time-outline',
    message: 'Please sign in again. Your changes are safe on this device.',
  },
  unsyncedChangesKept: {
    tone: 'warning',
    icon: 'cloud-offline-outline',
    message: "Some changes haven't synced. They're kept on this device until you sign in again.",
  },
  familyAccessLost: {
    tone: 'warning',
    icon: 'people-outline',
    message: 'Your family was deleted, or you were removed from it. Its data is no longer on this device.',
  },
  familyLeft: { tone: 'success', icon: 'checkmark-circle', message: "You've left the family." },
  familyDeleted: {
    tone: 'success',
    icon: 'checkmark-circle',
    message: "Your family's data has been deleted.",
  },
  accountDeleted: { tone: 'success', icon: 'checkmark-circle', message: 'Your account has been deleted.' },
};

/** Explains why the parent is at Sign in or Family setup, unless they simply signed out or are new. */
export function SessionNotice() {
  const { parent, token, exitReason } = useSession();
  const reason = parent && token === null ? 'sessionEnded' : exitReason;
  return reason && <NoticeBanner {...NOTICES[reason]} />;
}

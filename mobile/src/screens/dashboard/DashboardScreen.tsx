import { useState } from 'react';
import { Button } from '../../components/controls/Button';
import { Page } from '../../components/layout/Page';
import { useParentNavigation } from '../../navigation/types';
import { useActiveChildren, useAllChildren } from '../../queries/children';
import { useSyncNow } from '../../queries/sync';
import { RecoveryCodeOffer } from '../account/RecoveryCodeOffer';
import { NoChildrenState } from '../children/NoChildrenState';
import { useUndoSnackbar } from '../history/useUndoSnackbar';
import { TimeZoneOffer } from '../settings/TimeZoneOffer';
import { ApprovalsCard } from './ApprovalsCard';
import { ChildCardGrid } from './ChildCardGrid';
import { DashboardHeader } from './DashboardHeader';
import { QuickActionSheet } from './quickActions/QuickActionSheet';
import type { QuickAction } from './quickActions/types';

export function DashboardScreen() {
  const navigation = useParentNavigation();
  const activeChildren = useActiveChildren();
  const hasArchivedChildren = useAllChildren().length > activeChildren.length;
  const syncNow = useSyncNow();
  const showUndoSnackbar = useUndoSnackbar();
  const [openAction, setOpenAction] = useState<{ action: QuickAction; childId: string } | null>(null);
  const actionChild = activeChildren.find(({ id }) => id === openAction?.childId);
  // Another device can archive or delete the child while their sheet is open.
  if (openAction && !actionChild) setOpenAction(null);

  return (
    <Page isWide header={<DashboardHeader />} onRefresh={syncNow.mutateAsync}>
      <ApprovalsCard />
      <TimeZoneOffer />
      <RecoveryCodeOffer />
      {activeChildren.length > 0 ? (
        <ChildCardGrid onAction={(action, childId) => setOpenAction({ action, childId })} />
      ) : (
        <NoChildrenState>
          {hasArchivedChildren && (
            <Button
              label="Restore an archived child"
              variant="text"
              onPress={() => navigation.navigate('Children')}
            />
          )}
        </NoChildrenState>
      )}
      {openAction && actionChild && (
        <QuickActionSheet
          action={openAction.action}
          child={actionChild}
          onSaved={(transaction) => showUndoSnackbar(transaction, actionChild)}
          onClose={() => setOpenAction(null)}
        />
      )}
    </Page>
  );
}

import { useState } from 'react';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { NoticeBanner } from '../../components/feedback/NoticeBanner';
import { Page } from '../../components/layout/Page';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { formatCount } from '../../domain/text';
import { useDiscardForeignChanges, useSession, useSignOut } from '../../queries/account';
import { describeError } from '../../queries/errors';

export function ForeignChangesScreen() {
  const { foreignChangeCount } = useSession();
  const signOut = useSignOut();
  const discardChanges = useDiscardForeignChanges();
  const [isConfirming, setIsConfirming] = useState(false);
  const changesText = formatCount(foreignChangeCount, 'change');

  return (
    <Page>
      <EmptyState
        pose="sleep"
        title="Another family has unsynced changes"
        message={`This device holds ${changesText} that never reached the server. Sign in to that family first, and nothing is lost.`}
      >
        {signOut.error && (
          <NoticeBanner tone="danger" icon="alert-circle" message={describeError(signOut.error)} />
        )}
        <Button label="Keep and sign out" isLoading={signOut.isPending} onPress={() => signOut.mutate()} />
        <Button label="Discard and continue" variant="dangerText" onPress={() => setIsConfirming(true)} />
      </EmptyState>
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={`Discard ${changesText}?`}
          message="The other family keeps everything that has already synced. This can't be undone."
          confirmLabel="Discard"
          isLoading={discardChanges.isPending}
          error={discardChanges.error ? describeError(discardChanges.error) : undefined}
          onConfirm={() => discardChanges.mutate()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Page>
  );
}

import { useState } from 'react';
import { Button } from '../../components/controls/Button';
import { Text } from '../../components/display/Text';
import { ConfirmContent } from '../../components/sheets/ConfirmContent';
import { SheetContent } from '../../components/sheets/SheetContent';
import { SheetFrame } from '../../components/sheets/SheetFrame';
import { useRegenerateInviteCode } from '../../queries/account';
import { describeError } from '../../queries/errors';
import { useFamily } from '../../queries/family';
import { CopyableCode } from './CopyableCode';
import type { SettingsSheetProps } from './SettingsRow';

/** "ABCD-2345". */
export function formatInviteCode(inviteCode: string): string {
  return `${inviteCode.slice(0, 4)}-${inviteCode.slice(4)}`;
}

export function InviteCodeSheet({ onClose }: SettingsSheetProps) {
  const { inviteCode } = useFamily();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <SheetFrame onClose={onClose}>
      {isConfirming ? (
        <RegenerateConfirmation onFinish={() => setIsConfirming(false)} />
      ) : (
        <SheetContent title="Invite a parent">
          <Text color="textSecondary">
            They sign up, choose “Join a family” and enter this code. Anyone who joins can do everything you
            can.
          </Text>
          <CopyableCode name="Invite code" code={formatInviteCode(inviteCode)} />
          <Button
            label="Get a new code"
            icon="refresh"
            variant="text"
            size="medium"
            onPress={() => setIsConfirming(true)}
          />
        </SheetContent>
      )}
    </SheetFrame>
  );
}

function RegenerateConfirmation({ onFinish }: { onFinish: () => void }) {
  const { mutate: regenerateInviteCode, isPending, error } = useRegenerateInviteCode();
  return (
    <ConfirmContent
      title="Replace the invite code?"
      message="The current code stops working. Parents who have already joined stay."
      confirmLabel="Replace code"
      isLoading={isPending}
      error={error ? describeError(error) : undefined}
      onConfirm={() => regenerateInviteCode(undefined, { onSuccess: onFinish })}
      onCancel={onFinish}
    />
  );
}

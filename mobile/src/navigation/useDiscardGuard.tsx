import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { DiscardConfirmation } from '../components/sheets/DiscardConfirmation';
import { SheetFrame } from '../components/sheets/SheetFrame';

/**
 * Asks before any navigation removes a screen that has unsaved changes. The screen renders `discardSheet`, and
 * after a save calls `leaveScreen`, which goes back (or runs `navigate`) without asking.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [allowedExit, setAllowedExit] = useState<{ navigate: () => void } | null>(null);

  usePreventRemove(hasUnsavedChanges && !allowedExit, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  // Navigating from an effect guarantees that the guard is off and the sheet is unmounted.
  useEffect(() => allowedExit?.navigate(), [allowedExit]);

  const closeSheet = () => setBlockedAction(null);

  const leaveScreen = (navigate = () => navigation.goBack()) => {
    closeSheet();
    setAllowedExit((currentExit) => currentExit ?? { navigate });
  };

  const discardSheet = blockedAction && (
    <SheetFrame onClose={closeSheet}>
      <DiscardConfirmation
        onDiscard={() => leaveScreen(() => navigation.dispatch(blockedAction))}
        onCancel={closeSheet}
      />
    </SheetFrame>
  );

  return { discardSheet, leaveScreen };
}

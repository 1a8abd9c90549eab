import { useState } from 'react';
import { Mascot } from '../../components/art/Mascot';
import { PillButton } from '../../components/controls/PillButton';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useParentNavigation } from '../../navigation/types';
import { useStartKiosk } from '../../queries/childMode';
import { useActiveChildren } from '../../queries/children';
import { useFamily } from '../../queries/family';
import { useIsCompact } from '../../theme/useIsCompact';

/** Starts kiosk in one tap once the family uses it. Until then, it explains kiosk first. */
export function KioskButton() {
  const navigation = useParentNavigation();
  const isCompact = useIsCompact();
  const { kioskEnabled } = useFamily();
  const hasChildren = useActiveChildren().length > 0;
  const startKiosk = useStartKiosk();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  const handlePress = () => {
    if (kioskEnabled && hasChildren) startKiosk.mutate();
    else setIsSheetOpen(true);
  };

  const addChild = () => {
    closeSheet();
    navigation.navigate('ChildEditor', {});
  };

  const question = hasChildren
    ? {
        title: 'Start kiosk on this device?',
        message:
          'Children pick their profile and enter their PIN to do tasks and get rewards. You need your parent PIN to leave.',
        confirmLabel: 'Start kiosk',
        onConfirm: () => startKiosk.mutate(),
      }
    : {
        title: 'Add a child first',
        message: 'Kiosk lets children use this device on their own, each with a profile and a PIN.',
        confirmLabel: 'Add child',
        onConfirm: addChild,
      };

  return (
    <>
      <PillButton label="Kiosk" icon={isCompact ? undefined : 'happy-outline'} onPress={handlePress} />
      {isSheetOpen && (
        <ConfirmSheet
          illustration={<Mascot pose="wave" size={96} />}
          cancelLabel="Not now"
          isLoading={startKiosk.isPending}
          onClose={closeSheet}
          {...question}
        />
      )}
    </>
  );
}

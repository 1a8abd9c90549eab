import { SwitchRow } from '../../components/controls/SwitchRow';
import { ControlIconTile } from '../../components/display/IconTile';
import { RowCard } from '../../components/layout/RowCard';
import { useStartKiosk } from '../../queries/childMode';
import { useFamily, useUpdateFamily } from '../../queries/family';
import { ParentPinSheet } from './ParentPinSheet';
import { SheetRow } from './SettingsRow';

export function KioskCard() {
  const { kioskEnabled } = useFamily();
  const startKiosk = useStartKiosk();
  const updateFamily = useUpdateFamily();

  function handleKioskChange(isEnabled: boolean): void {
    if (isEnabled) startKiosk.mutate();
    else updateFamily.mutate({ kioskEnabled: false });
  }

  return (
    <RowCard>
      <SwitchRow
        title="Kiosk mode"
        subtitle={
          kioskEnabled
            ? 'Switching off locks every kiosk in the family'
            : 'Starts on this device. Leaving needs the parent PIN.'
        }
        leading={<ControlIconTile icon="tablet-landscape" hue="teal" />}
        value={kioskEnabled}
        onChange={handleKioskChange}
      />
      <SheetRow icon="keypad" hue="blue" title="Change parent PIN" sheet={ParentPinSheet} />
    </RowCard>
  );
}

import { useState, type ComponentProps, type ComponentType } from 'react';
import type { IconName } from '../../components/display/Icon';
import { ControlIconTile } from '../../components/display/IconTile';
import { ListRow } from '../../components/layout/ListRow';
import type { HueName } from '../../domain/entities';

interface SettingsRowProps extends Omit<ComponentProps<typeof ListRow>, 'leading'> {
  icon: IconName;
  hue: HueName;
}

export function SettingsRow({ icon, hue, ...rowProps }: SettingsRowProps) {
  return <ListRow hasChevron leading={<ControlIconTile icon={icon} hue={hue} />} {...rowProps} />;
}

export interface SettingsSheetProps {
  onClose: () => void;
}

interface SheetRowProps extends Omit<SettingsRowProps, 'onPress'> {
  sheet: ComponentType<SettingsSheetProps>;
}

/** A settings row that opens `sheet`. */
export function SheetRow({ sheet: RowSheet, ...rowProps }: SheetRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SettingsRow {...rowProps} onPress={() => setIsOpen(true)} />
      {isOpen && <RowSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

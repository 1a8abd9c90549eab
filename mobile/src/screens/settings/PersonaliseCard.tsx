import { RowCard } from '../../components/layout/RowCard';
import { capitalizeText } from '../../domain/text';
import { useDeviceSettings } from '../../queries/deviceSettings';
import { useFamily, useUpdateFamily } from '../../queries/family';
import { AppearanceSheet } from './AppearanceSheet';
import { CurrencySheet } from './CurrencySheet';
import { FamilyNameSheet } from './FamilyNameSheet';
import { SheetRow, type SettingsSheetProps } from './SettingsRow';
import { ThemeSheet } from './ThemeSheet';
import { formatTimeZone } from './timeZones';
import { TimeZoneSheet } from './TimeZoneSheet';

export function PersonaliseCard() {
  const { name, currencyName, theme, timeZone } = useFamily();
  const { appearance } = useDeviceSettings();

  return (
    <RowCard>
      <SheetRow icon="home" hue="orange" title="Family name" value={name} sheet={FamilyNameSheet} />
      <SheetRow
        icon="star"
        hue="gold"
        title="Currency"
        value={capitalizeText(currencyName)}
        sheet={CurrencySheet}
      />
      <SheetRow
        icon="color-palette"
        hue="pink"
        title="Theme"
        value={capitalizeText(theme)}
        sheet={ThemeSheet}
      />
      <SheetRow
        icon="moon"
        hue="violet"
        title="Appearance"
        value={capitalizeText(appearance)}
        sheet={AppearanceSheet}
      />
      <SheetRow
        icon="earth"
        hue="blue"
        title="Time zone"
        value={formatTimeZone(timeZone)}
        sheet={FamilyTimeZoneSheet}
      />
    </RowCard>
  );
}

function FamilyTimeZoneSheet({ onClose }: SettingsSheetProps) {
  const family = useFamily();
  const updateFamily = useUpdateFamily();
  return (
    <TimeZoneSheet
      timeZone={family.timeZone}
      onSelect={(timeZone) => updateFamily.mutate({ timeZone })}
      onClose={onClose}
    />
  );
}

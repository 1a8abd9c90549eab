import { View } from 'react-native';
import { OptionRow } from '../../components/controls/OptionRow';
import { ControlIconTile } from '../../components/display/IconTile';
import { RowGroup } from '../../components/layout/RowGroup';
import { Sheet } from '../../components/sheets/Sheet';
import { capitalizeText } from '../../domain/text';
import { useDeviceSettings, useUpdateDeviceSettings } from '../../queries/deviceSettings';
import type { SettingsSheetProps } from './SettingsRow';

const OPTIONS = [
  { appearance: 'system', icon: 'contrast', hue: 'blue', subtitle: "Follows this device's setting" },
  { appearance: 'light', icon: 'sunny', hue: 'gold', subtitle: 'Always light' },
  { appearance: 'dark', icon: 'moon', hue: 'violet', subtitle: 'Always dark' },
] as const;

export function AppearanceSheet({ onClose }: SettingsSheetProps) {
  const deviceSettings = useDeviceSettings();
  const updateDeviceSettings = useUpdateDeviceSettings();

  return (
    <Sheet title="Appearance" subtitle="For this device only" onClose={onClose}>
      <View role="radiogroup" aria-label="Appearance">
        <RowGroup>
          {OPTIONS.map(({ appearance, icon, hue, subtitle }) => (
            <OptionRow
              key={appearance}
              title={capitalizeText(appearance)}
              subtitle={subtitle}
              leading={<ControlIconTile icon={icon} hue={hue} />}
              isSelected={appearance === deviceSettings.appearance}
              onPress={() => updateDeviceSettings.mutate({ appearance })}
            />
          ))}
        </RowGroup>
      </View>
    </Sheet>
  );
}

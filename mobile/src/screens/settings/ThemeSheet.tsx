import { Sheet } from '../../components/sheets/Sheet';
import { useFamily, useUpdateFamily } from '../../queries/family';
import type { SettingsSheetProps } from './SettingsRow';
import { ThemePicker } from './ThemePicker';

/** A choice applies at once, so the app behind the sheet is its preview. */
export function ThemeSheet({ onClose }: SettingsSheetProps) {
  const family = useFamily();
  const updateFamily = useUpdateFamily();
  return (
    <Sheet title="Theme" subtitle="For all your family's devices" onClose={onClose}>
      <ThemePicker value={family.theme} onChange={(theme) => updateFamily.mutate({ theme })} />
    </Sheet>
  );
}

import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { OptionRow } from '../../../components/controls/OptionRow';
import { ListRow } from '../../../components/layout/ListRow';
import { RowCard } from '../../../components/layout/RowCard';
import { RowGroup } from '../../../components/layout/RowGroup';
import { Sheet } from '../../../components/sheets/Sheet';
import { getDisplayMode } from '../../../domain/age';
import type { DisplayMode } from '../../../domain/entities';
import { useToday } from '../../../queries/time';
import { useBirthYear, type ChildForm } from './childForm';

const DISPLAY_MODES: Record<DisplayMode, { title: string; subtitle: string }> = {
  preReader: { title: 'Pre-reader', subtitle: 'Big tiles, picture PIN keys and read aloud' },
  standard: { title: 'Standard', subtitle: 'Colourful tiles and confetti' },
  teen: { title: 'Teen', subtitle: 'A compact list and quiet celebrations' },
};
const DISPLAY_MODE_NAMES = Object.keys(DISPLAY_MODES) as DisplayMode[];

export function DisplayModeField({ form: { control } }: { form: ChildForm }) {
  const today = useToday();
  const { field } = useController({ control, name: 'displayMode' });
  const birthYear = useBirthYear(control);
  const modeByAge = birthYear === undefined ? null : getDisplayMode({ birthYear, displayMode: null }, today);

  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  const openSheet = () => {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  };

  return (
    <>
      <RowCard>
        <ListRow
          hasChevron
          title="More options"
          subtitle={field.value ? `${DISPLAY_MODES[field.value].title} display` : 'Display matches their age'}
          onPress={openSheet}
        />
      </RowCard>
      {isSheetOpen && (
        <Sheet
          title="Display"
          subtitle="How their own screens look"
          footer={<Button label="Done" onPress={closeSheet} />}
          onClose={closeSheet}
        >
          <View role="radiogroup" aria-label="Display">
            <RowGroup>
              <OptionRow
                title="Match their age"
                subtitle={modeByAge ? `${DISPLAY_MODES[modeByAge].title} for now` : 'Changes as they grow'}
                isSelected={field.value === null}
                onPress={() => field.onChange(null)}
              />
              {DISPLAY_MODE_NAMES.map((mode) => (
                <OptionRow
                  key={mode}
                  isSelected={field.value === mode}
                  onPress={() => field.onChange(mode)}
                  {...DISPLAY_MODES[mode]}
                />
              ))}
            </RowGroup>
          </View>
        </Sheet>
      )}
    </>
  );
}

import { Button } from '../../components/controls/Button';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { RowCard } from '../../components/layout/RowCard';
import { SectionHeading } from '../../components/layout/SectionHeading';
import { Sheet } from '../../components/sheets/Sheet';
import { TIME_OF_DAY_LABELS } from '../../domain/scheduleText';
import { AlternateWeekField } from './AlternateWeekField';
import { SharingField } from './SharingField';
import { useTaskField } from './taskForm';

const TIME_OF_DAY_OPTIONS = (['any', 'morning', 'afternoon', 'evening'] as const).map((value) => ({
  value,
  label: TIME_OF_DAY_LABELS[value],
}));

interface RoutineOptionsSheetProps {
  onClose: () => void;
}

/** Edits the task's form directly, so closing the sheet in any way keeps the choices. */
export function RoutineOptionsSheet({ onClose }: RoutineOptionsSheetProps) {
  const timeOfDay = useTaskField('timeOfDay');
  const oneTime = useTaskField('isOneTime');

  return (
    <Sheet title="More options" footer={<Button label="Done" onPress={onClose} />} onClose={onClose}>
      <SectionHeading title="Time of day" />
      <SegmentedControl
        accessibilityLabel="Time of day"
        options={TIME_OF_DAY_OPTIONS}
        value={timeOfDay.value}
        onChange={timeOfDay.onChange}
      />
      <RowCard>
        <AlternateWeekField />
        <SwitchRow
          title="One-time"
          subtitle="Goes away once it's done"
          value={oneTime.value}
          onChange={oneTime.onChange}
        />
      </RowCard>
      <SectionHeading title="Sharing" />
      <SharingField />
    </Sheet>
  );
}

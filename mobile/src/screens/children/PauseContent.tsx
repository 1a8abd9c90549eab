import { useState } from 'react';
import { Button } from '../../components/controls/Button';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { Text } from '../../components/display/Text';
import { MonthCalendar } from '../../components/forms/MonthCalendar';
import { SheetContent } from '../../components/sheets/SheetContent';
import { useSheetSubmit } from '../../components/sheets/useSheetSubmit';
import { useSnackbar } from '../../components/snackbar/SnackbarContext';
import { addDays } from '../../domain/calendar';
import { capitalizeText } from '../../domain/text';
import { usePauseChildren } from '../../queries/children';
import { useToday } from '../../queries/time';
import { describeResumption, formatPausePeriod } from './pauseText';

const PRESETS = [
  { label: 'Today', dayCount: 1 },
  { label: '3 days', dayCount: 3 },
  { label: '1 week', dayCount: 7 },
  { label: '2 weeks', dayCount: 14 },
];

interface PauseContentProps {
  /** The child's name, or "everyone". */
  name: string;
  childIds: string[];
  onBack?: () => void;
}

export function PauseContent({ name, childIds, onBack }: PauseContentProps) {
  const today = useToday();
  const { showSnackbar } = useSnackbar();
  const [chosenDate, setChosenDate] = useState(today);
  // The sheet can stay open past midnight.
  const endDate = chosenDate < today ? today : chosenDate;
  const period = formatPausePeriod(endDate, today);
  const submitPause = useSheetSubmit(usePauseChildren(), () =>
    showSnackbar({ message: `${capitalizeText(name)} is paused ${period}` }),
  );
  const presetOptions = PRESETS.map(({ label, dayCount }) => ({
    label,
    value: addDays(today, dayCount - 1),
  }));

  return (
    <SheetContent
      title={`Pause ${name}`}
      subtitle="Hides tasks and keeps streaks"
      onBack={onBack}
      footer={
        <>
          <Text variant="footnote" color="textSecondary" align="center">
            {describeResumption(endDate, today)}
          </Text>
          <Button label={`Pause ${period}`} onPress={() => submitPause({ childIds, endDate })} />
        </>
      }
    >
      <SegmentedControl
        accessibilityLabel="How long"
        options={presetOptions}
        value={endDate}
        onChange={setChosenDate}
      />
      <MonthCalendar minDate={today} value={endDate} onChange={setChosenDate} />
    </SheetContent>
  );
}

import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { NoticeBanner } from '../../components/feedback/NoticeBanner';
import { FieldMessage } from '../../components/forms/FieldMessage';
import type { Frequency } from '../../domain/entities';
import { FieldCard } from '../records/FieldCard';
import { useTaskField } from './taskForm';
import { WeekdayPicker } from './WeekdayPicker';

const FREQUENCY_OPTIONS = [
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'unlimited', label: 'Unlimited' },
] as const;

const FREQUENCY_HINTS = {
  weekly: 'Once a week, on any day. Weeks start on Monday.',
  unlimited: 'As often as they like, and every time counts.',
};

interface FrequencyCardProps {
  onFrequencyChange: (frequency: Frequency) => void;
}

export function FrequencyCard({ onFrequencyChange }: FrequencyCardProps) {
  const frequency = useTaskField('frequency');
  const weekdays = useTaskField('weekdays');
  const oneTime = useTaskField('isOneTime');

  const handleFrequencyChange = (value: Frequency) => {
    onFrequencyChange(value);
    frequency.onChange(value);
  };

  if (oneTime.value) {
    return (
      <FieldCard title="How often">
        <NoticeBanner
          tone="primary"
          icon="flag-outline"
          message="Just once"
          detail="Make it repeat"
          onPress={() => oneTime.onChange(false)}
        />
      </FieldCard>
    );
  }

  return (
    <FieldCard title="How often" fieldRef={weekdays.fieldRef}>
      <SegmentedControl
        accessibilityLabel="How often"
        options={FREQUENCY_OPTIONS}
        value={frequency.value}
        onChange={handleFrequencyChange}
      />
      {frequency.value === 'daily' ? (
        <>
          <WeekdayPicker weekdays={weekdays.value} onChange={weekdays.onChange} />
          <FieldMessage error={weekdays.error} />
        </>
      ) : (
        <FieldMessage hint={FREQUENCY_HINTS[frequency.value]} />
      )}
    </FieldCard>
  );
}

import { useState } from 'react';
import { Keyboard } from 'react-native';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { ListRow } from '../../components/layout/ListRow';
import { RowCard } from '../../components/layout/RowCard';
import { useFamily } from '../../queries/family';
import { AgeRangeSheet } from './AgeRangeSheet';
import { RoutineOptionsSheet } from './RoutineOptionsSheet';
import { useTaskField, useTaskValues } from './taskForm';
import { describeAgeRange, describeRoutineOptions, type AgeRange } from './taskText';

type SheetName = 'ageRange' | 'routine';

interface TaskOptionsCardProps {
  onApprovalChange: () => void;
}

export function TaskOptionsCard({ onApprovalChange }: TaskOptionsCardProps) {
  const { currencyName } = useFamily();
  const task = useTaskValues();
  const needsApproval = useTaskField('needsApproval');
  const minAge = useTaskField('minAge');
  const maxAge = useTaskField('maxAge');
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const showSheet = (name: SheetName) => {
    Keyboard.dismiss();
    setOpenSheet(name);
  };

  const handleApprovalChange = (value: boolean) => {
    needsApproval.onChange(value);
    onApprovalChange();
  };

  const applyAgeRange = (range: AgeRange) => {
    minAge.onChange(range.minAge);
    maxAge.onChange(range.maxAge);
    closeSheet();
  };

  return (
    <>
      <RowCard>
        <SwitchRow
          title="Needs my approval"
          subtitle={`No ${currencyName} until you've checked it`}
          value={needsApproval.value}
          onChange={handleApprovalChange}
        />
        <ListRow
          hasChevron
          title="Age range"
          value={describeAgeRange(task)}
          onPress={() => showSheet('ageRange')}
        />
        <ListRow
          hasChevron
          title="More options"
          subtitle={describeRoutineOptions(task)}
          onPress={() => showSheet('routine')}
        />
      </RowCard>
      {openSheet === 'ageRange' && (
        <AgeRangeSheet assignment={task} onApply={applyAgeRange} onClose={closeSheet} />
      )}
      {openSheet === 'routine' && <RoutineOptionsSheet onClose={closeSheet} />}
    </>
  );
}

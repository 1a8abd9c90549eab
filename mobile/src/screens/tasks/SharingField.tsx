import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { FieldMessage } from '../../components/forms/FieldMessage';
import type { AssignmentMode } from '../../domain/entities';
import { getRecurrence } from '../../domain/schedule';
import { useTaskField, useTaskValues, type TaskFormValues } from './taskForm';
import { ASSIGNMENT_MODE_LABELS } from './taskText';
import { UpcomingTurns } from './UpcomingTurns';

const MODE_OPTIONS = (['perChild', 'exclusive', 'rotation'] as const).map((value) => ({
  value,
  label: ASSIGNMENT_MODE_LABELS[value],
}));

const MODE_HINTS: Record<AssignmentMode, string> = {
  perChild: 'Every child you chose does it for themselves.',
  exclusive: 'The first to do it earns it, and it closes for the others.',
  rotation: 'One child at a time, in a fair order.',
};

export function SharingField() {
  const task = useTaskValues();
  const { value, onChange } = useTaskField('assignmentMode');

  return (
    <>
      <SegmentedControl
        accessibilityLabel="Sharing"
        options={MODE_OPTIONS}
        value={value}
        onChange={onChange}
      />
      <FieldMessage hint={describeSharing(task)} />
      {value === 'rotation' && <UpcomingTurns task={task} />}
    </>
  );
}

function describeSharing(task: TaskFormValues): string {
  if (task.assignmentMode === 'exclusive' && getRecurrence(task) === 'unlimited') {
    return 'An unlimited task never closes, so every child can still do it.';
  }
  return MODE_HINTS[task.assignmentMode];
}

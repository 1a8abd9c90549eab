import { ChipGroup } from '../../components/controls/ChipGroup';
import { FieldMessage } from '../../components/forms/FieldMessage';
import { useActiveChildren } from '../../queries/children';
import { ChildChips } from '../records/ChildChips';
import { FieldCard } from '../records/FieldCard';
import { HiddenByAgeNotice } from './HiddenByAgeNotice';
import { useTaskField, useTaskValues } from './taskForm';

export function AssigneesCard() {
  const hasChildren = useActiveChildren().length > 0;
  const childIds = useTaskField('childIds');
  const task = useTaskValues();

  return (
    <FieldCard title="Who does it" fieldRef={childIds.fieldRef}>
      {hasChildren ? (
        <ChipGroup role="group" accessibilityLabel="Who does it">
          <ChildChips childIds={childIds.value} onChange={childIds.onChange} />
        </ChipGroup>
      ) : (
        <FieldMessage hint="No children yet. You can give them this task when you add them." />
      )}
      <FieldMessage error={childIds.error} />
      <HiddenByAgeNotice assignment={task} />
    </FieldCard>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { FormTextField } from '../../components/forms/FormTextField';
import { Sheet } from '../../components/sheets/Sheet';
import type { Assignment } from '../../domain/assignment';
import { createStyles } from '../../theme/createStyles';
import { ageRangeSchema } from './ageRangeSchema';
import { HiddenByAgeNotice } from './HiddenByAgeNotice';
import type { AgeRange } from './taskText';

const AGE_FIELDS = [
  { name: 'minAge', label: 'Youngest' },
  { name: 'maxAge', label: 'Oldest' },
] as const;

interface AgeRangeSheetProps {
  assignment: Assignment;
  onApply: (range: AgeRange) => void;
  onClose: () => void;
}

export function AgeRangeSheet({ assignment, onApply, onClose }: AgeRangeSheetProps) {
  const styles = useStyles();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(ageRangeSchema),
    defaultValues: { minAge: String(assignment.minAge ?? ''), maxAge: String(assignment.maxAge ?? '') },
  });
  const typedRange = ageRangeSchema.safeParse(useWatch({ control })).data;

  return (
    <Sheet
      title="Age range"
      subtitle="Leave a box empty for no limit"
      hasUnsavedChanges={formState.isDirty}
      footer={<Button label="Done" onPress={() => void handleSubmit(onApply)()} />}
      onClose={onClose}
    >
      <View style={styles.fields}>
        {AGE_FIELDS.map(({ name, label }) => (
          <View key={name} style={styles.field}>
            <FormTextField
              selectTextOnFocus
              control={control}
              name={name}
              label={label}
              placeholder="Any age"
              inputMode="numeric"
            />
          </View>
        ))}
      </View>
      {typedRange && <HiddenByAgeNotice assignment={{ ...assignment, ...typedRange }} />}
    </Sheet>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  fields: { flexDirection: 'row', gap: spacing.md },
  field: { flex: 1 },
}));

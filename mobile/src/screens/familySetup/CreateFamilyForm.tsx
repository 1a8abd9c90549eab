import { useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { View } from 'react-native';
import { Text } from '../../components/display/Text';
import { FormTextField } from '../../components/forms/FormTextField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { InfoCard } from '../../components/layout/InfoCard';
import { RowCard } from '../../components/layout/RowCard';
import { DEFAULT_CURRENCY } from '../../domain/currency';
import type { ThemeName } from '../../domain/entities';
import { useCreateFamily } from '../../queries/account';
import { createStyles } from '../../theme/createStyles';
import { EMPTY_PARENT_PIN, ParentPinFields, parentPinSchema } from '../forms/ParentPinFields';
import { useHashParentPin } from '../forms/useHashParentPin';
import { useRequestForm } from '../forms/useRequestForm';
import { CurrencyFields } from '../settings/CurrencyFields';
import { buildCurrency, currencySchema, familyNameSchema } from '../settings/familySchemas';
import { SettingsRow } from '../settings/SettingsRow';
import { ThemePicker } from '../settings/ThemePicker';
import { formatTimeZone } from '../settings/timeZones';
import { TimeZoneSheet } from '../settings/TimeZoneSheet';
import { useDeviceTimeZone } from '../settings/useDeviceTimeZone';

const newFamilySchema = familyNameSchema.and(currencySchema).and(parentPinSchema);

interface CreateFamilyFormProps {
  themeName: ThemeName;
  onThemeChange: (themeName: ThemeName) => void;
}

export function CreateFamilyForm({ themeName, onThemeChange }: CreateFamilyFormProps) {
  const createFamily = useCreateFamily();
  const hashParentPin = useHashParentPin();
  const [timeZone, setTimeZone] = useState(useDeviceTimeZone() ?? 'UTC');
  const [isChoosingTimeZone, setIsChoosingTimeZone] = useState(false);

  const form = useRequestForm({
    schema: newFamilySchema,
    defaultValues: { name: '', ...DEFAULT_CURRENCY, ...EMPTY_PARENT_PIN },
    onSubmit: async (values) =>
      createFamily.mutateAsync({
        name: values.name,
        theme: themeName,
        timeZone,
        ...buildCurrency(values),
        ...(await hashParentPin(values.pin)),
      }),
  });

  return (
    <FormProvider {...form}>
      <FormTextField
        control={form.control}
        name="name"
        label="Family name"
        placeholder="e.g. The Parkers"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <LabelledGroup label="What will your children earn?">
        <CurrencyFields />
      </LabelledGroup>
      <LabelledGroup label="Pick a theme">
        <ThemePicker value={themeName} onChange={onThemeChange} />
      </LabelledGroup>
      <InfoCard
        icon="keypad"
        hue="violet"
        title="Grown-ups only"
        paragraphs={['When children use the app, this PIN keeps them out of your screens.']}
      >
        <ParentPinFields label="Parent PIN" onSubmit={form.submitForm} />
      </InfoCard>
      <RowCard>
        <SettingsRow
          icon="earth"
          hue="blue"
          title="Time zone"
          value={formatTimeZone(timeZone)}
          onPress={() => setIsChoosingTimeZone(true)}
        />
      </RowCard>
      <SubmitButton label="Create family" form={form} />
      {isChoosingTimeZone && (
        <TimeZoneSheet
          timeZone={timeZone}
          onSelect={setTimeZone}
          onClose={() => setIsChoosingTimeZone(false)}
        />
      )}
    </FormProvider>
  );
}

function LabelledGroup({ label, children }: { label: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      <Text variant="smallLabel">{label}</Text>
      {children}
    </View>
  );
}

const useStyles = createStyles(() => ({
  group: { gap: 6 },
}));

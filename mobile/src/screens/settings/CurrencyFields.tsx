import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { Coin } from '../../components/display/Coin';
import { Text } from '../../components/display/Text';
import { FormTextField } from '../../components/forms/FormTextField';
import { buildNextFieldProps } from '../../components/forms/inputProps';
import { deriveSingular, formatCredits, PRESET_CURRENCIES } from '../../domain/currency';
import { capitalizeText } from '../../domain/text';
import { createStyles } from '../../theme/createStyles';
import { buildCurrency, type CurrencyValues } from './familySchemas';

const EXAMPLE_NAME = 'gems';

/** The value is a preset, or null for a custom currency. */
const OPTIONS = [
  ...PRESET_CURRENCIES.map((preset) => ({ value: preset, label: capitalizeText(preset.currencyName) })),
  { value: null, label: 'Custom' },
];

function findPreset(currencyName: string): CurrencyValues | null {
  return PRESET_CURRENCIES.find((preset) => preset.currencyName === currencyName) ?? null;
}

/** The fields of `currencySchema`, for a form inside a `FormProvider`. */
export function CurrencyFields() {
  const styles = useStyles();
  const { control, clearErrors, setFocus, setValue } = useFormContext<CurrencyValues>();
  const [currencyName, currencySingular] = useWatch({ control, name: ['currencyName', 'currencySingular'] });
  const [preset, setPreset] = useState(findPreset(currencyName));
  const [customValues, setCustomValues] = useState({ currencyName: '', currencySingular: '' });
  const preview = buildCurrency({
    currencyName: currencyName.trim() || EXAMPLE_NAME,
    currencySingular: currencySingular.trim(),
  });

  function handlePresetChange(newPreset: CurrencyValues | null): void {
    if (newPreset === preset) return;
    if (preset === null) setCustomValues({ currencyName, currencySingular });
    const values = newPreset ?? customValues;
    setPreset(newPreset);
    setValue('currencyName', values.currencyName, { shouldDirty: true });
    setValue('currencySingular', values.currencySingular, { shouldDirty: true });
    clearErrors(['currencyName', 'currencySingular']);
  }

  return (
    <View style={styles.fields}>
      <SegmentedControl
        accessibilityLabel="Currency"
        options={OPTIONS}
        value={preset}
        onChange={handlePresetChange}
      />
      {preset === null && (
        <>
          <FormTextField
            control={control}
            name="currencyName"
            label="Currency name"
            placeholder={`e.g. ${EXAMPLE_NAME}`}
            autoCapitalize="none"
            {...buildNextFieldProps(() => setFocus('currencySingular'))}
          />
          <FormTextField
            control={control}
            name="currencySingular"
            label="Just one is called (optional)"
            placeholder={deriveSingular(preview.currencyName)}
            autoCapitalize="none"
            returnKeyType="done"
          />
        </>
      )}
      <View style={styles.preview}>
        <Coin size={18} />
        <Text variant="footnote" color="textSecondary" style={styles.previewText}>
          {`Earn ${formatCredits(1, preview)}, save up ${formatCredits(20, preview)}`}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  fields: { gap: spacing.md },
  preview: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  previewText: { flex: 1 },
}));

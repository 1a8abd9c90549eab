import { FormProvider } from 'react-hook-form';
import { FormSheet } from '../../components/sheets/FormSheet';
import { useFamily, useUpdateFamily } from '../../queries/family';
import { useRequestForm } from '../forms/useRequestForm';
import { CurrencyFields } from './CurrencyFields';
import { buildCurrency, currencySchema } from './familySchemas';
import type { SettingsSheetProps } from './SettingsRow';

export function CurrencySheet({ onClose }: SettingsSheetProps) {
  const { currencyName, currencySingular } = useFamily();
  const updateFamily = useUpdateFamily({ isErrorInline: true });
  const form = useRequestForm({
    schema: currencySchema,
    defaultValues: { currencyName, currencySingular: currencySingular ?? '' },
    onSubmit: (values) => updateFamily.mutateAsync(buildCurrency(values)),
  });

  return (
    <FormSheet title="Currency" subtitle="Balances stay the same" form={form} onClose={onClose}>
      <FormProvider {...form}>
        <CurrencyFields />
      </FormProvider>
    </FormSheet>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/controls/Button';
import { FormNumberStepper } from '../../components/forms/FormNumberStepper';
import { FormTextField } from '../../components/forms/FormTextField';
import { createWholeNumberSchema, type NumberRange } from '../../components/forms/wholeNumber';
import type { Child } from '../../domain/entities';
import { MAX_TEXT_LENGTH } from '../../domain/limits';
import { createTextSchema } from '../../domain/validation';
import { ChildSheetContent } from './ChildSheetContent';

interface AmountFormProps {
  child: Child;
  title: string;
  amountLabel: string;
  range: NumberRange;
  initialAmount: number;
  initialReason?: string;
  reasonPlaceholder: string;
  submitLabel: string;
  /** What a valid `amount` would do, shown below the stepper. */
  describeEffect: (amount: number) => string | undefined;
  onSubmit: (values: { amount: number; reason: string }) => void;
  onBack?: () => void;
  /** A link to another screen, shown above the fields. */
  link?: ReactNode;
}

/** A sheet's form for an amount and its reason: a bonus, a deduction or a correction. */
export function AmountForm({
  child,
  title,
  amountLabel,
  range,
  initialAmount,
  initialReason = '',
  reasonPlaceholder,
  submitLabel,
  describeEffect,
  onSubmit,
  onBack,
  link,
}: AmountFormProps) {
  const amountSchema = createWholeNumberSchema(range);
  const reasonSchema = createTextSchema(MAX_TEXT_LENGTH.reason, 'Enter a reason');
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    resolver: zodResolver(z.object({ amount: amountSchema, reason: reasonSchema })),
    defaultValues: { amount: String(initialAmount), reason: initialReason },
  });
  const { data: amount } = amountSchema.safeParse(useWatch({ control, name: 'amount' }));
  const submitForm = () => void handleSubmit(onSubmit)();

  return (
    <ChildSheetContent
      child={child}
      title={title}
      hasUnsavedChanges={isDirty}
      // `onBack` and `link` would discard an edited form without asking.
      onBack={isDirty ? undefined : onBack}
      toolbar={!isDirty && link}
      footer={<Button label={submitLabel} onPress={submitForm} />}
    >
      <FormNumberStepper
        hasCoin
        control={control}
        name="amount"
        label={amountLabel}
        hint={amount === undefined ? undefined : describeEffect(amount)}
        {...range}
      />
      <FormTextField
        control={control}
        name="reason"
        label="Reason"
        placeholder={reasonPlaceholder}
        hint={`${child.name} can read this in their history`}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </ChildSheetContent>
  );
}

import type { FieldValues } from 'react-hook-form';
import { NumberStepper, type NumberStepperProps } from './NumberStepper';
import { useTextBinding, type BoundPropName, type TextBinding } from './useTextBinding';

export function FormNumberStepper<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: TextBinding<Values, Output> & Omit<NumberStepperProps, BoundPropName>) {
  const boundProps = useTextBinding({ control, name });
  return <NumberStepper {...fieldProps} {...boundProps} />;
}

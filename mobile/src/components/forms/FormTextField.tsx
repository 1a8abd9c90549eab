import type { FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';
import { useTextBinding, type BoundPropName, type TextBinding } from './useTextBinding';

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: TextBinding<Values, Output> & Omit<TextFieldProps, BoundPropName>) {
  const boundProps = useTextBinding({ control, name });
  return <TextField {...fieldProps} {...boundProps} />;
}

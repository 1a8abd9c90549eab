import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

export interface TextBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

export type BoundPropName = keyof ReturnType<typeof useTextBinding>;

/** Returns the props that connect a text input to a react-hook-form field. */
export function useTextBinding<Values extends FieldValues, Output>(binding: TextBinding<Values, Output>) {
  const { field, fieldState } = useController(binding);
  const { ref, value, onChange, onBlur } = field;
  return { ref, value, onChangeText: onChange, onBlur, error: fieldState.error?.message };
}

import { useSingleSubmit, type Mutation } from '../../utils/useSingleSubmit';
import { useSheetControls } from './SheetContext';

/** `useSingleSubmit` for the content of a sheet, which closes when `mutation` succeeds. */
export function useSheetSubmit<Input, Result>(
  mutation: Mutation<Input, Result>,
  onSuccess: (result: Result) => void,
) {
  const { closeSheet } = useSheetControls();
  return useSingleSubmit(mutation, (result) => {
    closeSheet();
    onSuccess(result);
  });
}

import { createRequiredContext } from '../../utils/createRequiredContext';

interface SheetControls {
  /** Slides the sheet out, or first asks whether to discard unsaved changes. */
  requestClose: () => void;
  setHasUnsavedChanges: (hasUnsavedChanges: boolean) => void;
}

export const [SheetContext, useSheetControls] = createRequiredContext<SheetControls>('SheetContext');

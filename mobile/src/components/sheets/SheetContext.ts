import { useEffect } from 'react';
import { createRequiredContext } from '../../utils/createRequiredContext';

/** The ids of the headings that name the dialog. One sheet is open at a time, so they are unique. */
export const SHEET_TITLE_ID = 'sheet-title';
export const SHEET_QUESTION_ID = 'sheet-question';

interface SheetControls {
  /** Slides the sheet out, or first asks whether to discard unsaved changes. */
  requestClose: () => void;
  /** Slides the sheet out without asking, as after a save. */
  closeSheet: () => void;
  setHasUnsavedChanges: (hasUnsavedChanges: boolean) => void;
}

export const [SheetContext, useSheetControls] = createRequiredContext<SheetControls>('SheetContext');

/** Makes the enclosing sheet ask before it is dismissed. */
export function useUnsavedChanges(hasUnsavedChanges: boolean): void {
  const { setHasUnsavedChanges } = useSheetControls();
  useEffect(() => {
    setHasUnsavedChanges(hasUnsavedChanges);
    return () => setHasUnsavedChanges(false);
  }, [hasUnsavedChanges, setHasUnsavedChanges]);
}

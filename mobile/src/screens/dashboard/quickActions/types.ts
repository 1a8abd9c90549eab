import type { ChildActionProps } from '../../children/ChildSheetContent';

export type QuickAction = 'complete' | 'redeem' | 'deduct';

export interface QuickActionProps extends ChildActionProps {
  /** Closes the sheet and opens the screen on which its items are added. */
  onManageItems: () => void;
}

import { SheetContent, type SheetContentProps } from './SheetContent';
import { SheetFrame } from './SheetFrame';

interface SheetProps extends SheetContentProps {
  onClose: () => void;
}

/** A sheet with a single step, open while it is mounted. */
export function Sheet({ onClose, ...contentProps }: SheetProps) {
  return (
    <SheetFrame onClose={onClose}>
      <SheetContent {...contentProps} />
    </SheetFrame>
  );
}

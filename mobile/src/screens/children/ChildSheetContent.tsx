import { ChildAvatar } from '../../components/display/ChildAvatar';
import { SheetContent, type SheetContentProps } from '../../components/sheets/SheetContent';
import { formatCredits } from '../../domain/currency';
import type { Child, Transaction } from '../../domain/entities';
import { useBalance } from '../../queries/children';
import { useFamily } from '../../queries/family';

/** The props of a sheet's content that makes one transaction for `child`. */
export interface ChildActionProps {
  child: Child;
  onSaved: (transaction: Transaction) => void;
}

interface ChildSheetContentProps extends Omit<SheetContentProps, 'subtitle' | 'leading'> {
  child: Child;
}

/** A step of a sheet, headed by the child's avatar, name and balance. */
export function ChildSheetContent({ child, ...contentProps }: ChildSheetContentProps) {
  const family = useFamily();
  const { data: balance } = useBalance(child.id);
  const subtitle = balance ? `${child.name} · ${formatCredits(balance.current, family)}` : child.name;
  return <SheetContent subtitle={subtitle} leading={<ChildAvatar child={child} />} {...contentProps} />;
}

import { SheetFrame } from '../../../components/sheets/SheetFrame';
import { useParentNavigation } from '../../../navigation/types';
import type { ChildActionProps } from '../../children/ChildSheetContent';
import { CompleteTaskContent } from './CompleteTaskContent';
import { DeductContent } from './DeductContent';
import { RedeemContent } from './RedeemContent';
import type { QuickAction } from './types';

const CONTENTS = { complete: CompleteTaskContent, redeem: RedeemContent, deduct: DeductContent };

interface QuickActionSheetProps extends ChildActionProps {
  action: QuickAction;
  onClose: () => void;
}

export function QuickActionSheet({ action, onClose, ...contentProps }: QuickActionSheetProps) {
  const navigation = useParentNavigation();
  const Content = CONTENTS[action];

  const handleManageItems = () => {
    onClose();
    if (action === 'deduct') navigation.navigate('HouseRules');
    else navigation.navigate(action === 'complete' ? 'TaskEditor' : 'RewardEditor', {});
  };

  return (
    <SheetFrame onClose={onClose}>
      <Content onManageItems={handleManageItems} {...contentProps} />
    </SheetFrame>
  );
}

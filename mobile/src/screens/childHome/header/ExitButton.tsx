import { PillButton } from '../../../components/controls/PillButton';
import { useExitAction } from '../ChildHomeProvider';

export function ExitButton() {
  return <PillButton variant="onScene" {...useExitAction()} />;
}

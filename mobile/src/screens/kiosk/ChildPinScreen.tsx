import { ChildAvatar } from '../../components/display/ChildAvatar';
import { getDisplayMode } from '../../domain/age';
import type { ChildModeScreenProps } from '../../navigation/types';
import { useToday } from '../../queries/time';
import { PinPad } from './PinPad';
import { useKioskChild } from './useKioskChild';

const CHILD_PIN_LENGTH = { min: 4, max: 4 };

export function ChildPinScreen({ navigation, route }: ChildModeScreenProps<'ChildPin'>) {
  const child = useKioskChild(route.params.childId);
  const today = useToday();
  if (!child) return null;

  return (
    <PinPad
      title={`Your PIN, ${child.name}`}
      profile={{ id: child.id, hash: child.pinHash, salt: child.pinSalt }}
      pinLength={CHILD_PIN_LENGTH}
      hasPictures={getDisplayMode(child, today) === 'preReader'}
      renderAvatar={(size) => <ChildAvatar child={child} size={size} />}
      onBack={() => navigation.goBack()}
      onUnlock={() => navigation.replace('KioskProfile', { childId: child.id })}
    />
  );
}

import { ChildAvatar } from '../../components/display/ChildAvatar';
import { getDisplayMode } from '../../domain/age';
import type { ChildModeScreenProps } from '../../navigation/types';
import { useToday } from '../../queries/time';
import { IdleLogout } from './IdleLogout';
import { PinPad } from './PinPad';
import { useKioskChild } from './useKioskChild';

const CHILD_PIN_LENGTH = { min: 4, max: 4 };

/** Times out, so that the next child finds the picker instead of a sibling's PIN pad. */
export function ChildPinScreen({ navigation, route }: ChildModeScreenProps<'ChildPin'>) {
  const child = useKioskChild(route.params.childId);
  const today = useToday();
  if (!child) return null;

  const openPicker = () => navigation.goBack();

  return (
    <IdleLogout onTimeout={openPicker}>
      <PinPad
        title={`Your PIN, ${child.name}`}
        profile={{ id: child.id, hash: child.pinHash, salt: child.pinSalt }}
        pinLength={CHILD_PIN_LENGTH}
        hasPictures={getDisplayMode(child, today) === 'preReader'}
        renderAvatar={(size) => <ChildAvatar child={child} size={size} />}
        onBack={openPicker}
        onUnlock={() => navigation.replace('KioskProfile', { childId: child.id })}
      />
    </IdleLogout>
  );
}

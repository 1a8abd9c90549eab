import { PillButton } from '../../components/controls/PillButton';
import { GlossyGlyph } from '../../components/display/GlossyGlyph';
import { PARENT_PROFILE_ID } from '../../kiosk/pinLockout';
import type { ChildModeScreenProps } from '../../navigation/types';
import { useSetChildMode } from '../../queries/childMode';
import { useFamily } from '../../queries/family';
import { useTheme } from '../../theme/ThemeProvider';
import { IdleLogout } from './IdleLogout';
import { PinPad } from './PinPad';

const PARENT_PIN_LENGTH = { min: 4, max: 6 };

const HINTS = {
  kiosk: 'Enter it to leave kiosk',
  handOver: 'Enter it to open the parent screens',
  kioskDisabled: 'Kiosk is switched off.\nAsk a parent to unlock this device.',
  childRemoved: "This profile isn't here any more.\nAsk a parent to unlock this device.",
};

export function ParentPinScreen({ navigation, route }: ChildModeScreenProps<'ParentPin'>) {
  const { status } = route.params;
  const { gradient } = useTheme();
  const family = useFamily();
  const setChildMode = useSetChildMode();
  const canGoBack = status === 'kiosk' || status === 'handOver';
  const closeScreen = canGoBack ? () => navigation.goBack() : undefined;

  return (
    <IdleLogout onTimeout={() => closeScreen?.()}>
      <PinPad
        title="Parent PIN"
        hint={HINTS[status]}
        profile={{ id: PARENT_PROFILE_ID, hash: family.parentPinHash, salt: family.parentPinSalt }}
        pinLength={PARENT_PIN_LENGTH}
        renderAvatar={(size) => (
          <GlossyGlyph name="lock" backgroundColor={gradient[1]} size={size} borderRadius={size / 2} />
        )}
        action={
          <PillButton
            label="Forgot PIN?"
            variant="onScene"
            onPress={() => navigation.navigate('ForgottenPin')}
          />
        }
        onBack={closeScreen}
        onUnlock={() => setChildMode.mutate(null)}
      />
    </IdleLogout>
  );
}

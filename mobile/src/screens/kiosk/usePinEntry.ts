import { useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { PinProfile } from '../../kiosk/pinLockout';
import { useCheckPin } from '../../queries/pins';
import { useServices } from '../../services/ServicesContext';

export interface PinEntryOptions {
  profile: PinProfile;
  /** When `min` equals `max`, the last digit submits the PIN. */
  pinLength: { min: number; max: number };
  onUnlock: () => void;
}

export function usePinEntry({ profile, pinLength, onUnlock }: PinEntryOptions, onReject: () => void) {
  const { playHaptic } = useServices();
  const checkPin = useCheckPin(profile);
  // A ref, so that two key presses between renders both count.
  const pinRef = useRef('');
  const [digitCount, setDigitCount] = useState(0);
  const [error, setError] = useState<string>();

  function changePin(pin: string): void {
    playHaptic('selection');
    pinRef.current = pin;
    setDigitCount(pin.length);
    setError(undefined);
  }

  function rejectEntry(message: string): void {
    playHaptic('error');
    AccessibilityInfo.announceForAccessibility(message);
    setDigitCount(pinRef.current.length);
    setError(message);
    onReject();
  }

  function submitPin(): void {
    const pin = pinRef.current;
    if (pin.length < pinLength.min) {
      rejectEntry(`Enter at least ${pinLength.min} digits`);
      return;
    }
    // Digits typed during the check belong to the next attempt.
    pinRef.current = '';
    checkPin.mutate(pin, {
      onSuccess: (isCorrect) => (isCorrect ? onUnlock() : rejectEntry('Wrong PIN. Try again.')),
      onError: () => rejectEntry("That didn't work. Try again."),
    });
  }

  function appendDigit(digit: string): void {
    changePin((pinRef.current + digit).slice(0, pinLength.max));
    if (pinLength.min === pinLength.max && pinRef.current.length === pinLength.max) submitPin();
  }

  const deleteDigit = () => changePin(pinRef.current.slice(0, -1));

  return { digitCount, error, appendDigit, deleteDigit, submitPin };
}

import type { Family } from '../../domain/entities';
import { createPinHash } from '../../kiosk/pinHash';
import { useServices } from '../../services/ServicesContext';

/** Returns a function that turns a typed PIN into the family's two PIN fields. */
export function useHashParentPin() {
  const { crypto } = useServices();

  return async function hashParentPin(pin: string): Promise<Pick<Family, 'parentPinHash' | 'parentPinSalt'>> {
    const { hash, salt } = await createPinHash(crypto, pin);
    return { parentPinHash: hash, parentPinSalt: salt };
  };
}

import type { CryptoService } from '../services/types';

export interface PinHash {
  hash: string;
  salt: string;
}

export async function createPinHash(crypto: CryptoService, pin: string): Promise<PinHash> {
  const salt = crypto.generateId();
  return { salt, hash: await crypto.hashText(salt + pin) };
}

export async function matchesPinHash(
  crypto: CryptoService,
  pin: string,
  { hash, salt }: PinHash,
): Promise<boolean> {
  return (await crypto.hashText(salt + pin)) === hash;
}

import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { CHILD_PIN, PARENT_PIN } from '@tallyberry/mobile/src/testing/builders';
import { renderUnicodeCompact } from 'uqr';
import { COPARENT_EMAIL, OWNER_EMAIL, SEED_PASSWORD } from '../seeds/logins';

interface Summary {
  metroPort: number;
  apiUrl: string;
  logPath: string;
}

function listExpoGoUrls(metroPort: number): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => `exp://${address}:${metroPort}`);
}

/** Expo CLI prints no QR code in the headless mode that lets it run without internet access. */
export function printSummary({ metroPort, apiUrl, logPath }: Summary): void {
  const expoGoUrls = listExpoGoUrls(metroPort);
  if (expoGoUrls[0] && process.stdout.isTTY) {
    console.log(`\n${renderUnicodeCompact(expoGoUrls[0])}`);
  }
  console.log(`
  Preview     http://localhost:${metroPort}
  Expo Go     ${expoGoUrls.join(', ') || 'This computer has no network address'}
  Server      ${apiUrl}, logging to ${path.relative('.', logPath)}

  Parents     ${OWNER_EMAIL}, ${COPARENT_EMAIL}
  Password    ${SEED_PASSWORD}
  Parent PIN  ${PARENT_PIN}
  Child PIN   ${CHILD_PIN}
`);
}

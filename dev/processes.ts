import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { ROOT_DIRECTORY } from './paths';

/** Expo CLI needs these to start without internet access. */
const EXPO_OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

export function spawnExpo(
  project: 'mobile' | 'dev',
  commandArguments: string[],
  environment: Record<string, string> = {},
): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: path.join(ROOT_DIRECTORY, project),
    env: { ...EXPO_OFFLINE_ENVIRONMENT, ...process.env, ...environment },
    stdio: 'inherit',
  });
}

export function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

export async function waitForExit(child: ChildProcess): Promise<void> {
  if (isRunning(child)) {
    await once(child, 'exit');
  }
}

export async function waitForSuccess(child: ChildProcess): Promise<void> {
  await waitForExit(child);
  if (child.exitCode !== 0) {
    throw new Error(
      `"${child.spawnargs.join(' ')}" exited with ${String(child.exitCode ?? child.signalCode)}.`,
    );
  }
}

export async function stopProcess(child: ChildProcess, signal: NodeJS.Signals): Promise<void> {
  child.kill(signal);
  await waitForExit(child);
}

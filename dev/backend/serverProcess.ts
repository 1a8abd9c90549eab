import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, mkdirSync, openSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { BUILD_DIRECTORY, ROOT_DIRECTORY } from '../paths';
import { isRunning, stopProcess, waitForSuccess } from '../processes';

const BINARY_PATH = path.join(BUILD_DIRECTORY, process.platform === 'win32' ? 'server.exe' : 'server');
const JWT_SECRET = 'tallyberry-development-secret-not-for-production';
const STARTUP_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 25;

export interface ServerOptions {
  databaseUrl: string;
  /** The address to bind. Empty binds every interface. */
  host: string;
  port: number;
  allowedOrigins: string[];
  /** The file to which the server's output is appended. */
  logPath: string;
}

export async function buildServer(): Promise<void> {
  const compiler = spawn('go', ['build', '-o', BINARY_PATH, './cmd/server'], {
    cwd: path.join(ROOT_DIRECTORY, 'server'),
    stdio: 'inherit',
  });
  await once(compiler, 'spawn').catch((cause: unknown) => {
    throw new Error('"go" was not found on PATH. Install Go to build the server.', { cause });
  });
  await waitForSuccess(compiler);
}

export function formatLoopbackUrl(port: number): string {
  return `http://127.0.0.1:${port}`;
}

function spawnServer({ databaseUrl, host, port, allowedOrigins, logPath }: ServerOptions): ChildProcess {
  mkdirSync(path.dirname(logPath), { recursive: true });
  const logDescriptor = openSync(logPath, 'a');
  const server = spawn(BINARY_PATH, {
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      JWT_SECRET,
      LISTEN_ADDRESS: `${host}:${port}`,
      CORS_ALLOWED_ORIGINS: allowedOrigins.join(','),
    },
    stdio: ['ignore', logDescriptor, logDescriptor],
  });
  closeSync(logDescriptor);
  return server;
}

function isReady(port: number): Promise<boolean> {
  return fetch(`${formatLoopbackUrl(port)}/readyz`, { signal: AbortSignal.timeout(STARTUP_TIMEOUT_MS) }).then(
    (response) => response.ok,
    () => false,
  );
}

/** Starts the binary that `buildServer` wrote and waits until it serves requests. */
export async function startServerProcess(options: ServerOptions): Promise<ChildProcess> {
  const server = spawnServer(options);
  await once(server, 'spawn');
  const timeout = AbortSignal.timeout(STARTUP_TIMEOUT_MS);
  while (isRunning(server) && !timeout.aborted) {
    if (await isReady(options.port)) {
      return server;
    }
    await delay(POLL_INTERVAL_MS);
  }
  await stopProcess(server, 'SIGKILL');
  throw new Error(
    `The server did not start on port ${options.port}:\n${readFileSync(options.logPath, 'utf8')}`,
  );
}

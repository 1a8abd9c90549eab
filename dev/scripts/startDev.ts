import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { readFreePort } from '../backend/ports';
import { createDatabaseIfMissing } from '../backend/postgres';
import { buildServer, formatLoopbackUrl, startServerProcess } from '../backend/serverProcess';
import { BUILD_DIRECTORY } from '../paths';
import { isRunning, spawnExpo, stopProcess, waitForExit } from '../processes';
import { buildDemoFamily } from '../seeds/demo/demoFamily';
import { ProblemError } from '../seeds/seedClient';
import { seedFamily } from '../seeds/seedFamily';
import { printSummary } from './printSummary';
import { runScript } from './runScript';

const DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://localhost:5432/tallyberry_dev?sslmode=disable';
const LOG_PATH = path.join(BUILD_DIRECTORY, 'logs', 'server.log');

async function seedDemoFamilyOnce(apiUrl: string): Promise<void> {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  try {
    await seedFamily(apiUrl, await buildDemoFamily({ now: Date.now(), timeZone }));
  } catch (error) {
    const isSeeded = error instanceof ProblemError && error.code === 'email_taken';
    if (!isSeeded) {
      throw error;
    }
  }
}

/** Waits for a termination signal or for either process to exit, then stops Metro. */
async function superviseProcesses(server: ChildProcess, metro: ChildProcess): Promise<void> {
  await Promise.race([
    once(process, 'SIGINT'),
    once(process, 'SIGTERM'),
    waitForExit(server),
    waitForExit(metro),
  ]);
  process.exitCode = metro.exitCode ?? 0;
  await stopProcess(metro, 'SIGTERM');
  if (!isRunning(server) && server.exitCode !== 0) {
    throw new Error(`The server exited unexpectedly. See ${LOG_PATH}.`);
  }
}

async function startDev(): Promise<void> {
  const apiPort = await readFreePort('API_PORT', 8080);
  const metroPort = await readFreePort('METRO_PORT', 8081);
  const apiUrl = formatLoopbackUrl(apiPort);
  await createDatabaseIfMissing(DATABASE_URL);

  console.log('Building the server…');
  await buildServer();
  await rm(LOG_PATH, { force: true });
  const server = await startServerProcess({
    databaseUrl: DATABASE_URL,
    host: '',
    port: apiPort,
    allowedOrigins: [`http://localhost:${metroPort}`, formatLoopbackUrl(metroPort)],
    logPath: LOG_PATH,
  });

  try {
    await seedDemoFamilyOnce(apiUrl);
    printSummary({ metroPort, apiUrl, logPath: LOG_PATH });
    const metro = spawnExpo('dev', ['start', '--port', String(metroPort)], {
      EXPO_PUBLIC_API_PORT: String(apiPort),
    });
    await superviseProcesses(server, metro);
  } finally {
    await stopProcess(server, 'SIGTERM');
  }
}

runScript(startDev);

import type { ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { BUILD_DIRECTORY } from '../paths';
import { stopProcess } from '../processes';
import { findFreePort } from './ports';
import { executeStatement, replaceDatabaseName } from './postgres';
import { formatLoopbackUrl, type ServerOptions, startServerProcess } from './serverProcess';

const MAINTENANCE_URL = process.env.TEST_DATABASE_URL ?? 'postgres://localhost:5432/postgres?sslmode=disable';

export interface TestServer {
  apiUrl: string;
  databaseUrl: string;
  logPath: string;
  getProcessId: () => number | undefined;
  /** Ends the process with SIGKILL and keeps its database. */
  kill: () => Promise<void>;
  /** Replaces the process, running or killed, with a new one on the same port and database. */
  restart: () => Promise<void>;
  /** Starts another process on the same database, and returns its address. */
  startReplica: () => Promise<string>;
  /** Ends every process and deletes its database and log. */
  dispose: () => Promise<void>;
}

/** Starts the Go server on a new database and a free port. `buildServer` must have run. */
export async function startTestServer(allowedOrigins: string[] = []): Promise<TestServer> {
  const databaseName = `tallyberry_test_${randomBytes(8).toString('hex')}`;
  await executeStatement(MAINTENANCE_URL, `CREATE DATABASE ${databaseName}`);
  const options: ServerOptions = {
    databaseUrl: replaceDatabaseName(MAINTENANCE_URL, databaseName),
    host: '127.0.0.1',
    port: await findFreePort(),
    allowedOrigins,
    logPath: path.join(BUILD_DIRECTORY, 'logs', `${databaseName}.log`),
  };

  async function deleteData() {
    await executeStatement(MAINTENANCE_URL, `DROP DATABASE ${databaseName} WITH (FORCE)`);
    await rm(options.logPath);
  }

  let server = await startServerProcess(options).catch(async (error: unknown) => {
    await deleteData();
    throw error;
  });
  const kill = () => stopProcess(server, 'SIGKILL');
  const replicas: ChildProcess[] = [];

  return {
    apiUrl: formatLoopbackUrl(options.port),
    databaseUrl: options.databaseUrl,
    logPath: options.logPath,
    getProcessId: () => server.pid,
    kill,
    async restart() {
      await kill();
      server = await startServerProcess(options);
    },
    async startReplica() {
      const port = await findFreePort();
      replicas.push(await startServerProcess({ ...options, port }));
      return formatLoopbackUrl(port);
    },
    async dispose() {
      await Promise.all([server, ...replicas].map((child) => stopProcess(child, 'SIGKILL')));
      await deleteData();
    },
  };
}

import { userInfo } from 'node:os';
import { Client, DatabaseError, escapeIdentifier } from 'pg';

const UNDEFINED_DATABASE_CODE = '3D000';
const MAINTENANCE_DATABASE_NAME = 'postgres';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function openClient(databaseUrl: string): Promise<Client> {
  if (!URL.canParse(databaseUrl)) {
    throw new Error('A database URL must have the form postgres://user:password@host:5432/name.');
  }
  const url = new URL(databaseUrl);
  // pgx and psql default to the operating system's user; node-postgres reads only $USER, which can be unset.
  if (!url.username && !url.searchParams.has('user')) {
    url.searchParams.set('user', process.env.PGUSER ?? userInfo().username);
  }
  const client = new Client({ connectionString: url.href, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return client;
  } catch (cause) {
    const problem =
      cause instanceof DatabaseError ? `refused the connection (${cause.message})` : 'is not reachable';
    throw new Error(
      `PostgreSQL at ${url.host} ${problem}. Check that it is running, or set DATABASE_URL (TEST_DATABASE_URL for tests).`,
      { cause },
    );
  }
}

export async function executeStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = await openClient(databaseUrl);
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function isMissingDatabaseError(error: unknown): boolean {
  return (
    error instanceof Error &&
    error.cause instanceof DatabaseError &&
    error.cause.code === UNDEFINED_DATABASE_CODE
  );
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await executeStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (!isMissingDatabaseError(error)) {
      throw error;
    }
    const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    const maintenanceUrl = replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME);
    await executeStatement(maintenanceUrl, `CREATE DATABASE ${escapeIdentifier(databaseName)}`);
  }
}

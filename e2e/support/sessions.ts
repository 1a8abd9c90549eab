import { executeStatement } from '../../dev/backend/postgres';
import type { TestServer } from '../../dev/backend/testServer';

/** Deletes every session, as the server does once they expire. Each device's next request gets 401. */
export function expireSessions({ databaseUrl }: TestServer): Promise<void> {
  return executeStatement(databaseUrl, 'DELETE FROM sessions');
}

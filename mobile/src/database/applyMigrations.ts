import type { SqlConnection } from '../services/types';
import { runInTransaction } from './runInTransaction';

/** Each migration is a list of statements. `user_version` is the number of migrations already applied. */
export async function applyMigrations(connection: SqlConnection, migrations: string[][]): Promise<void> {
  const [versionRow] = await connection.execute('pragma user_version', []);
  const appliedCount = Number(versionRow?.[0]);
  if (appliedCount > migrations.length) {
    throw new Error(`database user_version ${appliedCount} is above this build's ${migrations.length}`);
  }

  for (const [index, statements] of migrations.entries()) {
    if (index < appliedCount) continue;
    await runInTransaction(connection, async () => {
      for (const statement of statements) await connection.execute(statement, []);
      await connection.execute(`pragma user_version = ${index + 1}`, []);
    });
  }
}

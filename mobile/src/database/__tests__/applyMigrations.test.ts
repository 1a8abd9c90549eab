import { openSqlJsConnection } from '../../testing/sqlJsConnection';
import { applyMigrations } from '../applyMigrations';

const FIRST_MIGRATION = ['create table notes (body text)', "insert into notes values ('stored')"];
const SECOND_MIGRATION = ['alter table notes add column rank integer default 1'];

async function openMigratedConnection(migrations: string[][]) {
  const connection = await openSqlJsConnection();
  await applyMigrations(connection, migrations);
  return connection;
}

it('applies only the new migrations to an existing database', async () => {
  const connection = await openMigratedConnection([FIRST_MIGRATION]);

  await applyMigrations(connection, [FIRST_MIGRATION, SECOND_MIGRATION]);

  expect(await connection.execute('select * from notes', [])).toEqual([['stored', 1]]);
});

it('rolls back a migration that fails halfway', async () => {
  const connection = await openMigratedConnection([FIRST_MIGRATION]);

  await Promise.allSettled([
    applyMigrations(connection, [FIRST_MIGRATION, [...SECOND_MIGRATION, 'not sql']]),
  ]);

  expect(await connection.execute('select * from notes', [])).toEqual([['stored']]);
});

it('refuses a database from a later release', async () => {
  const connection = await openMigratedConnection([FIRST_MIGRATION, SECOND_MIGRATION]);

  await expect(applyMigrations(connection, [FIRST_MIGRATION])).rejects.toThrow('user_version 2');
});

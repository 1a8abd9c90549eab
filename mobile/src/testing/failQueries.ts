import type { Services } from '../services/types';

/** Makes every query of `tableName` fail, until the returned function is called. */
export async function failQueries(services: Services, tableName: string): Promise<() => void> {
  const connection = await services.openConnection();
  const { execute } = connection;

  connection.execute = (statement, parameters) =>
    statement.startsWith('select') && statement.includes(`from "${tableName}"`)
      ? Promise.reject(new Error('disk I/O error'))
      : execute(statement, parameters);

  return () => {
    connection.execute = execute;
  };
}

interface Statement {
  finalizeAsync: () => Promise<void>;
}

/**
 * Returns a function that runs `operation` on the prepared statement of `source`. It keeps the `capacity` most
 * recently used statements, which saves two asynchronous native calls per query. Calls must not overlap.
 */
export function createStatementCache<Prepared extends Statement>(
  prepareStatement: (source: string) => Promise<Prepared>,
  capacity: number,
) {
  // In order of use, oldest first.
  const statements = new Map<string, Prepared>();

  async function evictExcessStatements(): Promise<void> {
    for (const [source, statement] of statements) {
      if (statements.size <= capacity) return;
      statements.delete(source);
      await statement.finalizeAsync();
    }
  }

  return async function runWithStatement<Result>(
    source: string,
    operation: (statement: Prepared) => Promise<Result>,
  ): Promise<Result> {
    const statement = statements.get(source) ?? (await prepareStatement(source));
    statements.delete(source);
    const result = await operation(statement).catch(async (error: unknown) => {
      // SQLite reports the error of a failed statement again when it is reused or finalized.
      await Promise.allSettled([statement.finalizeAsync()]);
      throw error;
    });
    statements.set(source, statement);
    await evictExcessStatements();
    return result;
  };
}

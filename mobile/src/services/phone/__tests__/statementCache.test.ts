import { createStatementCache } from '../statementCache';

function setUpCache(capacity: number) {
  const preparedSources: string[] = [];
  const finalizedSources: string[] = [];
  const runWithStatement = createStatementCache((source) => {
    preparedSources.push(source);
    function finalizeAsync() {
      finalizedSources.push(source);
      return Promise.resolve();
    }
    return Promise.resolve({ finalizeAsync });
  }, capacity);

  async function runSources(...sources: string[]) {
    for (const source of sources) await runWithStatement(source, () => Promise.resolve());
  }

  return { runWithStatement, runSources, preparedSources, finalizedSources };
}

it('prepares a repeated source once', async () => {
  const { runSources, preparedSources } = setUpCache(2);

  await runSources('select 1', 'select 2', 'select 1');

  expect(preparedSources).toEqual(['select 1', 'select 2']);
});

it('finalizes the least recently used statement when it exceeds its capacity', async () => {
  const { runSources, finalizedSources } = setUpCache(2);

  await runSources('select 1', 'select 2', 'select 1', 'select 3');

  expect(finalizedSources).toEqual(['select 2']);
});

it('replaces a statement whose operation failed', async () => {
  const { runWithStatement, runSources, preparedSources, finalizedSources } = setUpCache(2);
  const failure = runWithStatement('select 1', () => Promise.reject(new Error('disk full')));
  await expect(failure).rejects.toThrow('disk full');

  await runSources('select 1');

  expect(finalizedSources).toEqual(['select 1']);
  expect(preparedSources).toEqual(['select 1', 'select 1']);
});

import { startTestServer, type TestServer } from '../../backend/testServer';
import { buildDemoFamily } from '../demo/demoFamily';
import { type Schemas, sendRequest } from '../seedClient';
import { seedFamily } from '../seedFamily';
import { buildStressFamily } from '../stressFamily';

function listOutcomes(transactions: Schemas['Transaction'][]) {
  return new Map(transactions.map(({ id, amount, status }) => [id, { amount, status }]));
}

describe('seedFamily', () => {
  let server: TestServer;
  beforeEach(async () => {
    server = await startTestServer();
  });
  afterEach(() => server.dispose());

  it.each([
    ['demo', () => buildDemoFamily({ dayCount: 45 })],
    ['stress', buildStressFamily],
  ])(
    'stores the %s family with no transaction capped, held or rejected as a duplicate',
    async (_name, buildSeed) => {
      const seed = await buildSeed();

      const { owner } = await seedFamily(server.apiUrl, seed);

      const { records } = await sendRequest<Schemas['PullResponse']>(owner, 'GET', '/sync/pull');
      expect(listOutcomes(records.transactions)).toEqual(listOutcomes(seed.transactions));
    },
  );
});

import fc from 'fast-check';
import { startTestServer, type TestServer } from '../backend/testServer';
import { startFaultProxy } from '../faults/faultProxy';
import { buildCoparent, buildOwner } from '../seeds/familySeed';
import { seedAccount } from '../seeds/seedFamily';
import { historyArbitrary } from '../simulation/history';
import { type Environment, runHistory } from '../simulation/runHistory';

function readPositiveInteger(variableName: string, defaultValue: number): number {
  const text = process.env[variableName] ?? String(defaultValue);
  if (!/^[1-9]\d*$/.test(text)) throw new Error(`${variableName} must be a positive integer; got "${text}".`);
  return Number(text);
}

const RUN_COUNT = readPositiveInteger('SIMULATION_RUNS', 25);
const SEED = readPositiveInteger('SIMULATION_SEED', 1);
/** Allows for shrinking a failed history, which replays it several hundred times. */
const TIMEOUT_MS = (RUN_COUNT + 500) * 3000;

let server: TestServer;
let environment: Environment;

beforeAll(async () => {
  server = await startTestServer();
  environment = {
    proxy: await startFaultProxy(server.apiUrl),
    owner: await seedAccount(server.apiUrl, buildOwner()),
    coparent: await seedAccount(server.apiUrl, buildCoparent()),
  };
});

afterAll(async () => {
  await environment.proxy.close();
  await server.dispose();
});

it(
  `keeps every invariant in ${RUN_COUNT} random histories from seed ${SEED}`,
  async () => {
    const property = fc.asyncProperty(historyArbitrary, (history) => runHistory(environment, history));

    await fc.assert(property, {
      numRuns: RUN_COUNT,
      seed: SEED,
      plugins: [fc.unbiased()],
      includeErrorInReport: true,
    });
  },
  TIMEOUT_MS,
);

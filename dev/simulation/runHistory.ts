import { createAccountApi } from '@tallyberry/mobile/src/api/accountApi';
import { MAX_BATCH_SIZE } from '@tallyberry/mobile/src/sync/pushChanges';
import { buildFamily } from '@tallyberry/mobile/src/testing/builders';
import { readServerRecords } from '../devices/snapshots';
import type { FaultServer } from '../faults/faultServer';
import { getPushedChanges } from '../faults/messages';
import { type Schemas, sendRequest } from '../seeds/seedClient';
import type { SeededAccount } from '../seeds/seedFamily';
import { checkConvergence, checkNewEditWins, checkOnlyDecisionsFailed } from './deviceInvariants';
import type { History } from './history';
import { createInitialRecords } from './initialFamily';
import { checkServerInvariants } from './serverInvariants';
import { Simulation } from './Simulation';

/** Every history reuses the two accounts, because a sign-up costs a password hash. */
export interface Environment {
  proxy: FaultServer;
  owner: SeededAccount;
  coparent: SeededAccount;
}

async function setUpDevices(simulation: Simulation, { owner, coparent }: Environment, history: History) {
  for (const [index, clockSkewMs] of history.clockSkewsMs.entries()) {
    await simulation.addDevice((index % 2 === 0 ? owner : coparent).token, clockSkewMs);
  }
  const firstDevice = simulation.getDevice(0);
  await firstDevice.syncOnce();
  await simulation.recordChanges(firstDevice, () => createInitialRecords(firstDevice));
  for (const device of simulation.devices) await device.syncOnce();
}

/** If this changes anything on the server, the devices no longer agree with it. */
async function repeatAcknowledgedChanges({ proxy, owner }: Environment): Promise<void> {
  const changes = proxy.exchanges
    .filter(({ response }) => response !== undefined)
    .flatMap(({ request }) => getPushedChanges(request))
    .slice(-MAX_BATCH_SIZE);
  await sendRequest({ ...owner, apiUrl: proxy.apiUrl }, 'POST', '/sync/push', { changes });
}

async function checkInvariants(simulation: Simulation, { proxy, owner }: Environment): Promise<void> {
  const records = await readServerRecords(owner);
  const responses = proxy.exchanges.flatMap(({ response }) => response ?? []);
  checkServerInvariants({ changes: [...simulation.changesById.values()], responses, records });

  for (const device of simulation.devices) {
    await checkConvergence(device, records);
    await checkOnlyDecisionsFailed(device);
  }
  await checkNewEditWins(simulation.getDevice(0));
}

/** Plays `history` in a new family, and throws if an invariant does not hold. */
export async function runHistory(environment: Environment, history: History): Promise<void> {
  const { proxy, owner, coparent } = environment;
  const simulation = new Simulation(proxy);
  const { family } = await sendRequest<Schemas['FamilyEnvelope']>(owner, 'POST', '/families', buildFamily());
  try {
    await sendRequest(coparent, 'POST', '/families/join', { inviteCode: family.inviteCode });
    await setUpDevices(simulation, environment, history);
    for (const { deviceIndex, action } of history.steps) {
      await simulation.runAction(simulation.getDevice(deviceIndex), action);
    }
    await simulation.syncAllDevices();
    await repeatAcknowledgedChanges(environment);
    await checkInvariants(simulation, environment);
  } finally {
    proxy.exchanges.length = 0;
    await Promise.all(simulation.devices.map((device) => device.dispose()));
    await createAccountApi(owner.apiUrl, owner.token).deleteFamily(family.id);
  }
}

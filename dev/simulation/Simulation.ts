import type { UUID } from 'node:crypto';
import { retryFailedChange } from '@tallyberry/mobile/src/commands/failedChanges';
import type { Change } from '@tallyberry/mobile/src/domain/entities';
import { TestDevice } from '../devices/TestDevice';
import { forwardRequest } from '../faults/faultProxy';
import type { Fault, FaultScope, FaultServer } from '../faults/faultServer';
import { buildHtmlResponse, getPushedChanges, PUSH_ROUTE } from '../faults/messages';
import { runSimulatedCommand, type SimulatedCommand } from './commands';
import { checkQueuedEditsAreVisible } from './deviceInvariants';
import type { Action } from './history';

/** A Friday, later than any server's clock, so that a seed gives the same history on every date. */
const START_TIME = Date.parse('2100-01-08T12:00:00Z');
const STEP_DURATION_MS = 5000;

/** The devices of one family, which reach the server through `proxy`. Actions run one at a time. */
export class Simulation {
  readonly devices: TestDevice[] = [];
  /** Every change that a command has queued, by `changeId`. Retries are not among them. */
  readonly changesById = new Map<string, Change>();
  private readonly partitionedDevices = new Set<TestDevice>();
  private readonly proxy: FaultServer;
  private idCount = 0;

  constructor(proxy: FaultServer) {
    this.proxy = proxy;
  }

  async addDevice(token: string, clockSkewMs: number): Promise<void> {
    const device = await TestDevice.install(this.proxy.apiUrl);
    this.devices.push(device);
    device.services.clock.setTime(new Date(START_TIME + clockSkewMs).toISOString());
    device.services.crypto.generateId = () => this.generateId();
    await device.startSession(token);
  }

  getDevice(index: number): TestDevice {
    const device = this.devices[index % this.devices.length];
    if (!device) throw new Error('the simulation has no devices');
    return device;
  }

  async runAction(device: TestDevice, action: Action): Promise<void> {
    this.advanceTime(STEP_DURATION_MS);
    switch (action.type) {
      case 'runCommand':
        return this.runCommand(device, action.command);
      case 'sync':
        return this.syncDevice(device);
      case 'syncWithLostRequest':
        return this.syncDevice(device, { type: 'dropRequest' }, { route: action.route });
      case 'syncWithLostResponse':
        return this.syncDevice(device, { type: 'dropResponse' }, { route: action.route });
      case 'syncDuringCommand': {
        const until = () => this.runCommand(device, action.command);
        return this.syncDevice(device, { type: 'delay', until }, { route: action.route, requestCount: 1 });
      }
      case 'syncWithSizeLimit':
        return this.syncDevice(
          device,
          { type: 'refuse', response: buildHtmlResponse(413) },
          { isMatch: (request) => getPushedChanges(request).length > action.maxChangeCount },
        );
      case 'deliverLatePush':
        return this.deliverLatePush(action.requestIndex);
      case 'togglePartition': {
        this.togglePartition(device);
        return;
      }
      case 'restart':
        return device.restart();
      case 'retryFailedChanges':
        return this.retryFailedChanges(device);
      case 'advanceTime': {
        this.advanceTime(action.durationMs);
        return;
      }
    }
  }

  /** Ends every partition and syncs until nothing is left to send or receive. */
  async syncAllDevices(): Promise<void> {
    this.partitionedDevices.clear();
    for (const device of this.devices) {
      await device.syncOnce();
      // Twice, because a retried transaction fails again if it precedes the retry of its child.
      for (let round = 0; round < 2; round++) {
        await this.retryFailedChanges(device);
        if ((await device.listQueuedChanges()).length > 0) await device.syncOnce();
      }
    }
    for (const device of this.devices) await device.syncOnce();
  }

  /** Runs `write` and records the changes that it queues. */
  async recordChanges(device: TestDevice, write: () => Promise<void>): Promise<void> {
    const previousCount = (await device.listQueuedChanges()).length;
    await write();
    const newChanges = (await device.listQueuedChanges()).slice(previousCount);
    for (const change of newChanges) this.changesById.set(change.changeId, change);
  }

  private runCommand(device: TestDevice, command: SimulatedCommand): Promise<void> {
    return this.recordChanges(device, () => runSimulatedCommand(device, command));
  }

  private async syncDevice(device: TestDevice, fault?: Fault, scope?: FaultScope): Promise<void> {
    if (this.partitionedDevices.has(device)) this.proxy.injectFault({ type: 'dropRequest' });
    else if (fault) this.proxy.injectFault(fault, scope);
    await device.syncOnce();
    this.proxy.clearFaults();

    expect(device.connection).not.toBe('failed');
    await checkQueuedEditsAreVisible(device, this.changesById);
  }

  /** Sends an earlier push again. If that one was dropped, this is its first arrival. */
  private async deliverLatePush(requestIndex: number): Promise<void> {
    const requests = this.proxy.listRequests(PUSH_ROUTE);
    const request = requests[requestIndex % requests.length];
    if (request) await forwardRequest(this.proxy.apiUrl, request);
  }

  private togglePartition(device: TestDevice): void {
    if (this.partitionedDevices.has(device)) this.partitionedDevices.delete(device);
    else this.partitionedDevices.add(device);
  }

  private async retryFailedChanges(device: TestDevice): Promise<void> {
    for (const { changeId } of await device.listFailedChanges()) {
      await device.runCommand(retryFailedChange, changeId);
    }
  }

  private advanceTime(durationMs: number): void {
    for (const device of this.devices) device.services.clock.advanceTime(durationMs);
  }

  /** Ids decide the order of turns and of lists, so they come from a counter. */
  private generateId(): UUID {
    this.idCount += 1;
    return `00000000-0000-4000-8000-${String(this.idCount).padStart(12, '0')}`;
  }
}

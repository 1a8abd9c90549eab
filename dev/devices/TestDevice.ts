import { createAccountApi } from '@tallyberry/mobile/src/api/accountApi';
import { getParent } from '@tallyberry/mobile/src/auth/context';
import { giveBonus } from '@tallyberry/mobile/src/commands/balanceChanges';
import type { Command } from '@tallyberry/mobile/src/commands/context';
import { listFailedChanges, listQueuedChanges } from '@tallyberry/mobile/src/database/changeQueue';
import { readBalance } from '@tallyberry/mobile/src/database/childState';
import { createRuntime, type Runtime } from '@tallyberry/mobile/src/runtime/createRuntime';
import { createTestServices } from '@tallyberry/mobile/src/testing/testServices';
import { readDeviceSnapshot } from './snapshots';
import { waitUntil } from './waitUntil';

type TestServices = Awaited<ReturnType<typeof createTestServices>>;

/** The app without its screens: the real session, commands and sync code, on an in-memory SQLite database. */
export class TestDevice {
  readonly services: TestServices;
  runtime: Runtime;

  private constructor(services: TestServices, runtime: Runtime) {
    this.services = services;
    this.runtime = runtime;
  }

  /** A new installation. Its sync loop is not started. */
  static async install(apiUrl: string): Promise<TestDevice> {
    const services = { ...(await createTestServices()), apiUrl };
    return new TestDevice(services, await createRuntime(services));
  }

  get session() {
    return this.runtime.session.store.getState();
  }

  get connection() {
    return this.runtime.syncLoop.store.getState().connection;
  }

  /** Starts a session with an existing `token`, which avoids the password hash of a sign-in. */
  async startSession(token: string): Promise<void> {
    const parent = await createAccountApi(this.services.apiUrl, token).getParent();
    await this.runtime.session.startSession({ parent, token });
  }

  runCommand<Input, Result>(command: Command<Input, Result>, input: NoInfer<Input>): Promise<Result> {
    const { clock, crypto } = this.services;
    const { database, deviceSettings } = this.runtime;
    const { deviceId } = deviceSettings.getState();
    const parentUid = getParent(this.runtime).uid;
    return command({ database, clock, generateId: crypto.generateId, deviceId, parentUid }, input);
  }

  /** The simplest write, for tests in which the kind of change does not matter. */
  giveBonus(childId: string, amount = 1) {
    return this.runCommand(giveBonus, { childId, amount, reason: 'Helped Grandma' });
  }

  syncOnce(): Promise<boolean> {
    return this.runtime.syncLoop.syncOnce();
  }

  /** Discards everything in memory, and keeps the database and the key-value stores. */
  async restart(): Promise<void> {
    await this.stopSyncLoop();
    this.runtime = await createRuntime(this.services);
  }

  async dispose(): Promise<void> {
    await this.stopSyncLoop();
    (await this.services.openConnection()).close();
  }

  async readBalance(childId: string): Promise<number> {
    return (await this.runtime.database.read((executor) => readBalance(executor, childId))).current;
  }

  async findTransaction(id: string) {
    return (await this.readSnapshot()).transactions.find((transaction) => transaction.id === id);
  }

  expectEventualBalance(childId: string, balance: number): Promise<void> {
    return waitUntil(async () => (await this.readBalance(childId)) === balance);
  }

  readSnapshot() {
    return this.runtime.database.read(readDeviceSnapshot);
  }

  listQueuedChanges() {
    return this.runtime.database.read((executor) => listQueuedChanges(executor, Number.MAX_SAFE_INTEGER));
  }

  listFailedChanges() {
    return this.runtime.database.read(listFailedChanges);
  }

  /** Resolves once no request is in flight. */
  private stopSyncLoop(): Promise<void> {
    this.runtime.syncLoop.stop();
    return this.runtime.syncLoop.runBetweenCycles(() => Promise.resolve());
  }
}

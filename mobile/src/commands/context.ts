import type { Database, Executor } from '../database/openDatabase';
import { findFamily } from '../database/records';
import { getLocalDate, type LocalDate } from '../domain/calendar';
import type { Family } from '../domain/entities';
import type { Clock } from '../services/types';

export interface CommandContext {
  database: Database;
  clock: Clock;
  generateId: () => string;
  deviceId: string;
  parentUid: string;
}

/** What a command works with inside its SQLite transaction. */
export interface WriteScope extends Omit<CommandContext, 'database' | 'clock'> {
  executor: Executor;
  family: Family;
  now: number;
  today: LocalDate;
}

export type Command<Input, Result> = (context: CommandContext, input: Input) => Promise<Result>;

/** A command checks the rules, stores its rows and queues their changes, all or nothing. */
export function defineCommand<Input, Result>(
  execute: (scope: WriteScope, input: Input) => Promise<Result>,
): Command<Input, Result> {
  return ({ database, clock, ...context }, input) =>
    database.write(async (executor) => {
      const family = await findFamily(executor);
      if (!family) throw new Error('a command ran while the database holds no family');
      const now = clock.now();
      return execute({ ...context, executor, family, now, today: getLocalDate(now, family.timeZone) }, input);
    });
}

export function createChangeHeader(scope: WriteScope) {
  return { changeId: scope.generateId(), deviceId: scope.deviceId };
}

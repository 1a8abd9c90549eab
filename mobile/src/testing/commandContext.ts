import { randomUUID } from 'node:crypto';
import { openDatabase } from '../database/openDatabase';
import type { Family } from '../domain/entities';
import { buildFamily } from './builders';
import { seedDatabase, type SeedRecords } from './seedDatabase';
import { openSqlJsConnection } from './sqlJsConnection';
import { createTestClock } from './testClock';

interface ContextOptions extends SeedRecords {
  family?: Partial<Family>;
  now?: string;
}

/** A `CommandContext` over a seeded in-memory database. */
export async function createCommandContext({ family, now, ...records }: ContextOptions = {}) {
  const database = await openDatabase(await openSqlJsConnection());
  await seedDatabase(database, buildFamily(family), records);
  return {
    database,
    clock: createTestClock(now),
    generateId: randomUUID,
    deviceId: randomUUID(),
    parentUid: randomUUID(),
  };
}

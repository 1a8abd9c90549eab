import { readAchievements } from '@tallyberry/mobile/src/database/childState';
import { openDatabase } from '@tallyberry/mobile/src/database/openDatabase';
import { formatTimestamp, getLocalDate } from '@tallyberry/mobile/src/domain/calendar';
import type { Child } from '@tallyberry/mobile/src/domain/entities';
import { seedDatabase } from '@tallyberry/mobile/src/testing/seedDatabase';
import { openSqlJsConnection } from '@tallyberry/mobile/src/testing/sqlJsConnection';
import type { FamilySeed } from './familySeed';

/** Marks each earned badge as celebrated, and sets each `lastCelebratedAt` that is null to `now`. */
export async function markAsCelebrated(seed: FamilySeed, now: number): Promise<FamilySeed> {
  const today = getLocalDate(now, seed.family.timeZone);
  const connection = await openSqlJsConnection();
  const database = await openDatabase(connection);
  await seedDatabase(database, seed.family, seed);

  const children: Child[] = [];
  for (const child of seed.children) {
    const { badges } = await database.read((executor) => readAchievements(executor, child.id, today));
    children.push({
      ...child,
      earnedBadgeIds: badges.filter(({ isEarned }) => isEarned).map(({ id }) => id),
      lastCelebratedAt: child.lastCelebratedAt ?? formatTimestamp(now),
    });
  }
  connection.close();
  return { ...seed, children };
}

import type { Child, Family, HouseRule, Member, Reward, Task } from '../domain/entities';
import type { Executor } from './openDatabase';
import {
  createListRepository,
  createRepository,
  getEntityColumns,
  type ListRepository,
  type Repository,
} from './repository';
import { children, families, houseRules, members, rewards, tasks } from './schema';
import { upsertRows } from './upsertRows';

export const familyRepository: Repository<Family> = createRepository(families);
export const childRepository: ListRepository<Child> = createListRepository(children);
export const taskRepository: ListRepository<Task> = createListRepository(tasks);
export const rewardRepository: ListRepository<Reward> = createListRepository(rewards);
export const houseRuleRepository: ListRepository<HouseRule> = createListRepository(houseRules);

export async function findFamily(executor: Executor): Promise<Family | undefined> {
  const [family] = await executor.select(getEntityColumns(families)).from(families);
  return family;
}

export function listMembers(executor: Executor): Promise<Member[]> {
  return executor.select().from(members).orderBy(members.joinedAt);
}

export async function replaceMembers(executor: Executor, allMembers: Member[]): Promise<void> {
  await executor.delete(members);
  await upsertRows(executor, members, allMembers);
}

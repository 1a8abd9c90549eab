import type { Records } from '../api/types';
import { listQueuedRecordIds } from '../database/changeQueue';
import type { Executor } from '../database/openDatabase';
import {
  childRepository,
  familyRepository,
  houseRuleRepository,
  replaceMembers,
  rewardRepository,
  taskRepository,
} from '../database/records';
import type { Repository } from '../database/repository';
import { transactionRepository } from '../database/transactions';
import type { Family } from '../domain/entities';

/**
 * Replaces local rows with the server's `records`, except rows with a queued change: the response to that
 * change brings their merged version. A row in `failedRecordIds` that the server did not return is removed.
 */
export async function applyRecords(executor: Executor, records: Records, failedRecordIds: string[] = []) {
  const queuedRecordIds = await listQueuedRecordIds(executor);

  async function storeReceived<Entity extends { id: string }>(
    repository: Repository<Entity>,
    received: Entity[],
  ) {
    const unqueuedRecords = received.filter(({ id }) => !queuedRecordIds.has(id));
    await repository.store(executor, unqueuedRecords, { synced: true });
  }

  async function applyList<Entity extends { id: string }>(
    repository: Repository<Entity>,
    received: Entity[],
  ) {
    const localOnlyIds = failedRecordIds.filter(
      (id) => !queuedRecordIds.has(id) && !received.some((record) => record.id === id),
    );
    await storeReceived(repository, received);
    if (localOnlyIds.length > 0) await repository.remove(executor, localOnlyIds);
  }

  // The server-owned fields that a request may omit are always present in a response.
  if (records.family) await storeReceived(familyRepository, [records.family as Family]);
  if (records.members.length > 0) await replaceMembers(executor, records.members);
  await applyList(childRepository, records.children);
  await applyList(taskRepository, records.tasks);
  await applyList(rewardRepository, records.rewards);
  await applyList(houseRuleRepository, records.houseRules);
  await applyList(transactionRepository, records.transactions);
}

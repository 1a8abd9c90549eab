import { listQueuedChanges } from '../../database/changeQueue';
import { readBalance } from '../../database/childState';
import { transactionRepository } from '../../database/transactions';
import type { CommandContext } from '../context';

export function getStoredBalance({ database }: CommandContext, childId: string) {
  return database.read((executor) => readBalance(executor, childId));
}

export async function findStoredTransaction({ database }: CommandContext, id: string) {
  const [transaction] = await database.read((executor) => transactionRepository.listByIds(executor, [id]));
  return transaction;
}

export function listQueue({ database }: CommandContext) {
  return database.read((executor) => listQueuedChanges(executor, 1000));
}

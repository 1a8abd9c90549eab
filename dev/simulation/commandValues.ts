import type { Executor } from '@tallyberry/mobile/src/database/openDatabase';
import { childRepository, rewardRepository, taskRepository } from '@tallyberry/mobile/src/database/records';
import { transactions } from '@tallyberry/mobile/src/database/schema';
import type { Actor } from '@tallyberry/mobile/src/domain/entities';

/** The indexes select, modulo their number, from the records that the device shows when the command runs. */
export interface CommandParameters {
  childIndex: number;
  recordIndex: number;
  amount: number;
  actor: Actor;
}

function listIds(records: { id: string }[]): string[] {
  return records.map(({ id }) => id);
}

/** With nothing to select it returns an empty id, which every command refuses. */
function selectId(ids: string[], index: number): string {
  return ids[index % ids.length] ?? '';
}

export async function readCommandValues(executor: Executor, parameters: CommandParameters) {
  const { childIndex, recordIndex, amount, actor } = parameters;
  const { id, kind, status } = transactions;
  const ledger = await executor.select({ id, kind, status }).from(transactions).orderBy(id);
  const childIds = listIds(await childRepository.list(executor));
  const taskIds = listIds(await taskRepository.list(executor));
  const pendingIds = listIds(ledger.filter((row) => row.status === 'pending'));

  return {
    amount,
    actor,
    text: `Text ${amount}`,
    childIds,
    taskIds,
    pendingIds,
    childId: selectId(childIds, childIndex),
    taskId: selectId(taskIds, recordIndex),
    rewardId: selectId(listIds(await rewardRepository.list(executor)), recordIndex),
    pendingId: selectId(pendingIds, recordIndex),
    transactionId: selectId(listIds(ledger), recordIndex),
    redemptionId: selectId(listIds(ledger.filter((row) => row.kind === 'redeem')), recordIndex),
  };
}

export type CommandValues = Awaited<ReturnType<typeof readCommandValues>>;

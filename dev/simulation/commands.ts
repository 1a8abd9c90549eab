import { correctBalance, deductCredits, giveBonus } from '@tallyberry/mobile/src/commands/balanceChanges';
import {
  createChild,
  removeChild,
  restoreChild,
  updateChild,
} from '@tallyberry/mobile/src/commands/children';
import { completeTask } from '@tallyberry/mobile/src/commands/completeTask';
import type { Command } from '@tallyberry/mobile/src/commands/context';
import {
  approveTransaction,
  approveTransactions,
  fulfillRedemption,
  rejectTransaction,
  undoTransaction,
} from '@tallyberry/mobile/src/commands/decisions';
import { updateFamily } from '@tallyberry/mobile/src/commands/family';
import { redeemReward } from '@tallyberry/mobile/src/commands/redeemReward';
import { removeReward, updateReward } from '@tallyberry/mobile/src/commands/rewards';
import {
  createTask,
  removeTask,
  reorderTasks,
  restoreTask,
  updateTask,
} from '@tallyberry/mobile/src/commands/tasks';
import { RuleError } from '@tallyberry/mobile/src/domain/RuleError';
import { buildChild, buildTask } from '@tallyberry/mobile/src/testing/builders';
import fc from 'fast-check';
import type { TestDevice } from '../devices/TestDevice';
import { type CommandParameters, type CommandValues, readCommandValues } from './commandValues';

function bindCommand<Input>(
  weight: number,
  command: Command<Input, unknown>,
  buildInput: (values: CommandValues) => NoInfer<Input>,
) {
  return {
    weight,
    run: (device: TestDevice, values: CommandValues) => device.runCommand(command, buildInput(values)),
  };
}

const COMMANDS = {
  completeTask: bindCommand(16, completeTask, ({ childId, taskId, actor }) => ({ childId, taskId, actor })),
  redeemReward: bindCommand(10, redeemReward, ({ childId, rewardId, actor }) => ({
    childId,
    rewardId,
    actor,
  })),
  giveBonus: bindCommand(2, giveBonus, ({ childId, amount, text }) => ({ childId, amount, reason: text })),
  deductCredits: bindCommand(3, deductCredits, ({ childId, amount, text }) => ({
    childId,
    amount,
    reason: text,
  })),
  correctBalance: bindCommand(1, correctBalance, ({ childId, amount, text }) => ({
    childId,
    newBalance: amount,
    reason: text,
  })),
  approve: bindCommand(4, approveTransaction, ({ pendingId }) => pendingId),
  approveAll: bindCommand(1, approveTransactions, ({ pendingIds }) => pendingIds),
  reject: bindCommand(3, rejectTransaction, ({ pendingId, text }) => ({ id: pendingId, note: text })),
  withdraw: bindCommand(1, undoTransaction, ({ pendingId }) => ({ id: pendingId, actor: 'child' as const })),
  undo: bindCommand(4, undoTransaction, ({ transactionId, actor }) => ({ id: transactionId, actor })),
  fulfill: bindCommand(1, fulfillRedemption, ({ redemptionId }) => redemptionId),
  createTask: bindCommand(1, createTask, ({ childIds, amount }) => buildTask({ childIds, value: amount })),
  setTaskTitle: bindCommand(3, updateTask, ({ taskId, text }) => ({ id: taskId, fields: { title: text } })),
  setTaskValue: bindCommand(3, updateTask, ({ taskId, amount }) => ({
    id: taskId,
    fields: { value: amount },
  })),
  moveTaskFirst: bindCommand(1, reorderTasks, ({ taskId, taskIds }) => [...new Set([taskId, ...taskIds])]),
  removeTask: bindCommand(2, removeTask, ({ taskId }) => taskId),
  restoreTask: bindCommand(2, restoreTask, ({ taskId }) => taskId),
  setRewardCost: bindCommand(1, updateReward, ({ rewardId, amount }) => ({
    id: rewardId,
    fields: { cost: amount },
  })),
  removeReward: bindCommand(1, removeReward, ({ rewardId }) => rewardId),
  createChild: bindCommand(1, createChild, ({ text }) => buildChild({ name: text })),
  setChildName: bindCommand(2, updateChild, ({ childId, text }) => ({ id: childId, fields: { name: text } })),
  removeChild: bindCommand(1, removeChild, ({ childId }) => childId),
  restoreChild: bindCommand(1, restoreChild, ({ childId }) => childId),
  setFamilyName: bindCommand(1, updateFamily, ({ text }) => ({ name: text })),
  setCurrencyName: bindCommand(1, updateFamily, ({ text }) => ({ currencyName: text })),
};

export interface SimulatedCommand extends CommandParameters {
  name: keyof typeof COMMANDS;
}

const weightedNames = Object.entries(COMMANDS).map(([name, { weight }]) => ({
  weight,
  arbitrary: fc.constant(name as SimulatedCommand['name']),
}));

export const commandArbitrary = fc.record<SimulatedCommand>({
  name: fc.oneof(...weightedNames),
  childIndex: fc.nat(3),
  recordIndex: fc.nat(23),
  amount: fc.integer({ min: 1, max: 20 }),
  actor: fc.constantFrom('child', 'parent'),
});

/** Does nothing if the app's rules refuse the command, as they do for a task that is already done. */
export async function runSimulatedCommand(device: TestDevice, command: SimulatedCommand): Promise<void> {
  const values = await device.runtime.database.read((executor) => readCommandValues(executor, command));
  try {
    await COMMANDS[command.name].run(device, values);
  } catch (error) {
    if (!(error instanceof RuleError)) throw error;
  }
}

import { giveBonus } from '@tallyberry/mobile/src/commands/balanceChanges';
import { createChild } from '@tallyberry/mobile/src/commands/children';
import { completeTask } from '@tallyberry/mobile/src/commands/completeTask';
import { redeemReward } from '@tallyberry/mobile/src/commands/redeemReward';
import { createReward } from '@tallyberry/mobile/src/commands/rewards';
import { createTask } from '@tallyberry/mobile/src/commands/tasks';
import type { Reward, Task } from '@tallyberry/mobile/src/domain/entities';
import { buildChild, buildReward, buildTask } from '@tallyberry/mobile/src/testing/builders';
import type { TestDevice } from '../devices/TestDevice';

/** Few records and small balances, so that conflicts are frequent. Sam has no history, so can be deleted. */
export async function createInitialRecords(device: TestDevice): Promise<void> {
  const addChild = (name: string) => device.runCommand(createChild, buildChild({ name }));
  const [maya, leo, sam] = await Promise.all([addChild('Maya'), addChild('Leo'), addChild('Sam')]);
  const childIds = [maya.id, leo.id, sam.id];

  const addTask = (fields: Partial<Task>) =>
    device.runCommand(createTask, buildTask({ childIds, ...fields }));
  await addTask({ title: 'Daily', value: 3 });
  await addTask({ title: 'Weekly', frequency: 'weekly', needsApproval: true });
  await addTask({ title: 'First come', assignmentMode: 'exclusive', value: 2 });
  await addTask({ title: 'Rotating', assignmentMode: 'rotation', value: 2 });
  await addTask({ title: 'One time', isOneTime: true });
  const task = await addTask({ title: 'Unlimited', frequency: 'unlimited', needsApproval: true, value: 1 });

  const addReward = (fields: Partial<Reward>) => device.runCommand(createReward, buildReward(fields));
  await addReward({ title: 'Shared stock', cost: 4, weeklyStock: 1 });
  await addReward({ title: 'Own stock', cost: 3, weeklyStock: 2, stockPerChild: true });
  await addReward({ title: 'Expensive', cost: 10 });
  const reward = await addReward({ title: 'Needs approval', cost: 5, needsApproval: true });

  await device.runCommand(giveBonus, { childId: maya.id, amount: 17, reason: 'Opening balance' });
  await device.runCommand(giveBonus, { childId: leo.id, amount: 12, reason: 'Opening balance' });
  await device.runCommand(completeTask, { childId: leo.id, taskId: task.id, actor: 'child' });
  await device.runCommand(redeemReward, { childId: maya.id, rewardId: reward.id, actor: 'child' });
}

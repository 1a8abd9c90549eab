import { rewardRepository, taskRepository } from '../../database/records';
import { REWARD_DEFAULTS, TASK_DEFAULTS } from '../../domain/drafts';
import { buildChild, buildReward, buildTask } from '../../testing/builders';
import { createCommandContext } from '../../testing/commandContext';
import { applyQuickStart } from '../quickStart';

const child = buildChild();
const sibling = buildChild({ name: 'Leo' });
const quickStart = {
  childId: child.id,
  tasks: [{ ...TASK_DEFAULTS, title: 'Reading time', icon: 'book', childIds: [], templateId: 'reading' }],
  rewards: [{ ...REWARD_DEFAULTS, title: 'Movie pick', icon: 'movie', templateId: 'movie' }],
};

it('creates a task for the child from an unused template', async () => {
  const context = await createCommandContext();

  await applyQuickStart(context, quickStart);

  expect(await context.database.read(taskRepository.list)).toMatchObject([{ childIds: [child.id] }]);
});

it("adds the child to a sibling's task from the same template", async () => {
  const context = await createCommandContext({
    tasks: [buildTask({ templateId: 'reading', childIds: [sibling.id] })],
  });

  await applyQuickStart(context, quickStart);

  expect(await context.database.read(taskRepository.list)).toMatchObject([
    { childIds: [sibling.id, child.id] },
  ]);
});

it('leaves a reward for every child unchanged', async () => {
  const expected = [buildReward({ templateId: 'movie', childIds: [] })];
  const context = await createCommandContext({ rewards: expected });

  await applyQuickStart(context, quickStart);

  expect(await context.database.read(rewardRepository.list)).toEqual(expected);
});

import { removeChild } from '@tallyberry/mobile/src/commands/children';
import { completeTask } from '@tallyberry/mobile/src/commands/completeTask';
import { updateFamily } from '@tallyberry/mobile/src/commands/family';
import { removeTask, reorderTasks, updateTask } from '@tallyberry/mobile/src/commands/tasks';
import { buildChild, buildTask } from '@tallyberry/mobile/src/testing/builders';
import { setUpGoServer } from '../devices/fixtures';

const { openFamily } = setUpGoServer();

async function openFamilyWithTask() {
  const maya = buildChild();
  const task = buildTask({ childIds: [maya.id], value: 5 });
  return { ...(await openFamily({ children: [maya], tasks: [task] })), maya, task };
}

it("keeps a co-parent's new value when a later reorder arrives", async () => {
  const [first, second] = [buildTask(), buildTask()];
  const { phone, tablet, syncPhoneThenTablet } = await openFamily({ tasks: [first, second] });
  await phone.runCommand(updateTask, { id: first.id, fields: { value: 9 } });
  tablet.services.clock.advanceTime(60_000);
  await tablet.runCommand(reorderTasks, [second.id, first.id]);

  await syncPhoneThenTablet();

  const { tasks } = await tablet.readSnapshot();
  expect(tasks.find(({ id }) => id === first.id)).toMatchObject({ value: 9, sortIndex: 1 });
});

it('does not restore an old parent PIN when a later change of theme arrives', async () => {
  const { phone, tablet, syncPhoneThenTablet } = await openFamily();
  const newPin = { parentPinHash: 'new-hash', parentPinSalt: 'new-salt' };
  await phone.runCommand(updateFamily, newPin);
  tablet.services.clock.setTime('2100-01-01T00:00:00Z');
  await tablet.runCommand(updateFamily, { theme: 'ocean' });

  await syncPhoneThenTablet();

  expect((await tablet.readSnapshot()).family).toMatchObject({ ...newPin, theme: 'ocean' });
});

it('keeps the later edit of a field when the earlier one arrives last', async () => {
  const { phone, tablet, syncPhoneThenTablet, task } = await openFamilyWithTask();
  await tablet.runCommand(updateTask, { id: task.id, fields: { value: 6 } });
  phone.services.clock.advanceTime(60_000);
  await phone.runCommand(updateTask, { id: task.id, fields: { value: 7 } });

  await syncPhoneThenTablet();

  expect((await tablet.readSnapshot()).tasks).toMatchObject([{ value: 7 }]);
});

it('accepts an edit of a record that a device with a clock in the future last edited', async () => {
  const { phone, tablet, syncPhoneThenTablet, task } = await openFamilyWithTask();
  tablet.services.clock.setTime('2100-01-01T00:00:00Z');
  await tablet.runCommand(updateTask, { id: task.id, fields: { value: 6 } });
  await syncPhoneThenTablet();

  await phone.runCommand(updateTask, { id: task.id, fields: { value: 7 } });
  await syncPhoneThenTablet();

  expect((await tablet.readSnapshot()).tasks).toMatchObject([{ value: 7 }]);
});

it('deletes a task with no history on every device', async () => {
  const { phone, tablet, syncPhoneThenTablet, task } = await openFamilyWithTask();
  await phone.runCommand(removeTask, task.id);

  await syncPhoneThenTablet();

  expect((await tablet.readSnapshot()).tasks).toMatchObject([{ deleted: true }]);
});

describe.each([
  { order: 'before', deletingDevice: 'phone', otherDevice: 'tablet' },
  { order: 'after', deletingDevice: 'tablet', otherDevice: 'phone' },
] as const)('a deletion that arrives $order a new transaction', ({ deletingDevice, otherDevice }) => {
  it('leaves a task inactive', async () => {
    const { maya, task, syncPhoneThenTablet, ...devices } = await openFamilyWithTask();
    await devices[deletingDevice].runCommand(removeTask, task.id);
    await devices[otherDevice].runCommand(completeTask, {
      childId: maya.id,
      taskId: task.id,
      actor: 'child',
    });

    await syncPhoneThenTablet();

    expect(await devices[deletingDevice].readSnapshot()).toMatchObject({
      tasks: [{ deleted: false, active: false }],
      transactions: [{ status: 'approved' }],
    });
  });

  it('leaves a child archived', async () => {
    const { maya, syncPhoneThenTablet, ...devices } = await openFamilyWithTask();
    await devices[deletingDevice].runCommand(removeChild, maya.id);
    await devices[otherDevice].giveBonus(maya.id);

    await syncPhoneThenTablet();

    expect(await devices[deletingDevice].readSnapshot()).toMatchObject({
      children: [{ deleted: false, archived: true }],
      transactions: [{ status: 'approved' }],
    });
  });
});

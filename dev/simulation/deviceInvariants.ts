import type { Records } from '@tallyberry/mobile/src/api/types';
import { updateFamily } from '@tallyberry/mobile/src/commands/family';
import type { Change } from '@tallyberry/mobile/src/domain/entities';
import { toSnapshot } from '../devices/snapshots';
import type { TestDevice } from '../devices/TestDevice';
import { groupFieldEdits, readField } from './fieldEdits';

/** Sync never hides an edit that the device has yet to push. */
export async function checkQueuedEditsAreVisible(device: TestDevice, changesById: Map<string, Change>) {
  const changes = (await device.listQueuedChanges()).filter(({ changeId }) => changesById.has(changeId));
  const editsByPath = groupFieldEdits(changes);
  if (editsByPath.size === 0) return;

  const snapshot = await device.readSnapshot();
  for (const [path, edits] of editsByPath) {
    expect({ path, value: readField(snapshot, path) }).toEqual({ path, value: edits.at(-1)?.value });
  }
}

export async function checkConvergence(device: TestDevice, records: Records): Promise<void> {
  expect(await device.listQueuedChanges()).toEqual([]);
  expect(await device.readSnapshot()).toEqual(toSnapshot(records));
  for (const { id, balance } of records.children) {
    expect({ id, balance: await device.readBalance(id) }).toEqual({ id, balance });
  }
}

/** Only a decision can lose a conflict. Everything else that a device showed as done must stand. */
export async function checkOnlyDecisionsFailed(device: TestDevice): Promise<void> {
  const failures = await device.listFailedChanges();
  expect(failures.filter(({ change }) => change.type !== 'decideTransaction')).toEqual([]);
}

/** An edit of the latest version wins, however far the device's clock is behind. */
export async function checkNewEditWins(device: TestDevice): Promise<void> {
  await device.runCommand(updateFamily, { name: 'Final name' });
  await device.syncOnce();
  expect((await device.readSnapshot()).family?.name).toBe('Final name');
}

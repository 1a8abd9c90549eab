import type { Change } from '@tallyberry/mobile/src/domain/entities';
import type { Snapshot } from '../devices/snapshots';
import { groupBy } from './groupBy';

/** The server sets these itself, for example when it turns a deletion into archiving. */
const DERIVED_FIELDS = ['id', 'updatedAt', 'deleted', 'archived', 'active'];

interface FieldEdit {
  /** `<record id>/<field name>`. */
  path: string;
  value: unknown;
  time: number;
}

function listFieldEdits(change: Change): FieldEdit[] {
  if (change.type === 'createTransaction' || change.type === 'decideTransaction') return [];
  const { record, changedFields = Object.keys(record) } = change;
  return Object.entries<unknown>(record)
    .filter(([field]) => changedFields.includes(field) && !DERIVED_FIELDS.includes(field))
    .map(([field, value]) => ({ path: `${record.id}/${field}`, value, time: Date.parse(record.updatedAt) }));
}

/** The edits of each field by its path, in the order of `changes`. */
export function groupFieldEdits(changes: Change[]): Map<string, FieldEdit[]> {
  return groupBy(changes.flatMap(listFieldEdits), ({ path }) => path);
}

export function readField({ family, children, tasks, rewards }: Snapshot, path: string): unknown {
  const [id, field] = path.split('/');
  const record = [family, ...children, ...tasks, ...rewards].find((candidate) => candidate?.id === id);
  return record?.[field as keyof typeof record];
}

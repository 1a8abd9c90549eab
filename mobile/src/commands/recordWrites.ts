import { enqueueChanges } from '../database/changeQueue';
import type { ListRepository, Repository } from '../database/repository';
import { formatTimestamp } from '../domain/calendar';
import { expandFieldGroups, pickChangedFields } from '../domain/drafts';
import type { Change } from '../domain/entities';
import { getNextSortIndex, mergeOrder } from '../domain/ordering';
import { RuleError } from '../domain/RuleError';
import { createChangeHeader, type WriteScope } from './context';

type SaveChange = Extract<Change, { type: `save${string}` }>;
type EditableRecord = SaveChange['record'];
type ListRecord = Extract<EditableRecord, { deleted: boolean }>;

interface RecordType<Entity> {
  repository: Repository<Entity>;
  changeType: SaveChange['type'];
}

export interface ListRecordType<Entity> extends RecordType<Entity> {
  repository: ListRepository<Entity>;
  /** Whether the record counts toward `maxCount`. */
  isActive: (record: Entity) => boolean;
  maxCount: number;
  pluralName: string;
}

export interface RecordEdit<Draft> {
  id: string;
  /** Only what the user changed: a listed field overwrites a co-parent's earlier edit of it. */
  fields: Partial<Draft>;
}

async function saveRecord<Entity extends EditableRecord>(
  scope: WriteScope,
  { repository, changeType }: RecordType<Entity>,
  record: Entity,
  changedFields?: string[],
): Promise<Entity> {
  const change = { ...createChangeHeader(scope), type: changeType, record, changedFields } as SaveChange;
  await repository.store(scope.executor, [record], { synced: false });
  await enqueueChanges(scope.executor, [change]);
  return record;
}

export async function saveEdit<Entity extends EditableRecord>(
  scope: WriteScope,
  type: RecordType<Entity>,
  record: Entity,
  fields: Partial<NoInfer<Entity>>,
): Promise<Entity> {
  const changedValues = pickChangedFields(record, fields);
  const changedFields = expandFieldGroups(Object.keys(changedValues));
  if (changedFields.length === 0) return record;

  // Later than the stored value even if another device's clock is ahead, or the edit could never win.
  const updatedAt = formatTimestamp(Math.max(scope.now, Date.parse(record.updatedAt) + 1));
  return saveRecord(scope, type, { ...record, ...changedValues, updatedAt }, changedFields);
}

export async function getRecord<Entity extends ListRecord>(
  scope: WriteScope,
  type: RecordType<Entity>,
  id: string,
): Promise<Entity> {
  const [record] = await type.repository.listByIds(scope.executor, [id]);
  if (!record || record.deleted) throw new RuleError('not_found', 'This has been removed on another device.');
  return record;
}

function assertCapacity<Entity>(
  { isActive, maxCount, pluralName }: ListRecordType<Entity>,
  records: Entity[],
) {
  if (records.filter(isActive).length >= maxCount) {
    throw new RuleError(
      'too_many_records',
      `You can have up to ${maxCount} ${pluralName}. Remove one first.`,
    );
  }
}

export async function createRecord<Entity extends ListRecord>(
  scope: WriteScope,
  type: ListRecordType<Entity>,
  fields: Omit<Entity, 'id' | 'sortIndex' | 'deleted' | 'updatedAt'>,
): Promise<Entity> {
  const records = await type.repository.list(scope.executor);
  assertCapacity(type, records);

  const managedFields = {
    id: scope.generateId(),
    sortIndex: getNextSortIndex(records),
    deleted: false,
    updatedAt: formatTimestamp(scope.now),
  };
  return saveRecord(scope, type, { ...fields, ...managedFields } as Entity);
}

export async function updateRecord<Entity extends ListRecord>(
  scope: WriteScope,
  type: ListRecordType<Entity>,
  { id, fields }: RecordEdit<NoInfer<Entity>>,
): Promise<Entity> {
  const record = await getRecord(scope, type, id);
  const isRestored = !type.isActive(record) && type.isActive({ ...record, ...fields });
  if (isRestored) assertCapacity(type, await type.repository.list(scope.executor));
  return saveEdit(scope, type, record, fields);
}

export async function reorderRecords<Entity extends ListRecord>(
  scope: WriteScope,
  type: ListRecordType<Entity>,
  visibleIds: string[],
): Promise<void> {
  const records = await type.repository.list(scope.executor);
  const allIds = records.map((record) => record.id);
  const orderedIds = mergeOrder(allIds, visibleIds);
  for (const record of records) {
    await saveEdit(scope, type, record, { ...record, sortIndex: orderedIds.indexOf(record.id) });
  }
}

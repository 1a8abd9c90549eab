import { eq, getTableColumns, inArray } from 'drizzle-orm';
import type { Executor } from './openDatabase';
import type { children, families, houseRules, rewards, tasks, transactions } from './schema';
import { upsertRows } from './upsertRows';

type ListTable = typeof children | typeof tasks | typeof rewards | typeof houseRules;
type SyncedTable = ListTable | typeof families | typeof transactions;
type EntityOf<Table extends SyncedTable> = Omit<Table['$inferSelect'], 'synced'>;

export interface Repository<Entity> {
  /** Includes records that are marked `deleted`. */
  listByIds: (executor: Executor, ids: string[]) => Promise<Entity[]>;
  store: (executor: Executor, records: Entity[], state: { synced: boolean }) => Promise<void>;
  remove: (executor: Executor, ids: string[]) => Promise<void>;
}

export interface ListRepository<Entity> extends Repository<Entity> {
  /** The records that are not marked `deleted`, in the family's order. */
  list: (executor: Executor) => Promise<Entity[]>;
}

export function getEntityColumns<Table extends SyncedTable>(table: Table) {
  const { synced, ...columns } = getTableColumns(table);
  return columns;
}

// drizzle cannot infer a row type from a generic table, hence the assertions on the selected rows.

export function createRepository<Table extends SyncedTable>(table: Table): Repository<EntityOf<Table>> {
  const source: SyncedTable = table;
  return {
    async listByIds(executor, ids) {
      const rows = await executor
        .select(getEntityColumns(source))
        .from(source)
        .where(inArray(source.id, ids));
      return rows as EntityOf<Table>[];
    },
    store: (executor, records, state) =>
      upsertRows(
        executor,
        source,
        records.map((record) => ({ ...record, ...state })),
      ),
    async remove(executor, ids) {
      if (ids.length > 0) await executor.delete(source).where(inArray(source.id, ids));
    },
  };
}

export function createListRepository<Table extends ListTable>(table: Table): ListRepository<EntityOf<Table>> {
  const source: ListTable = table;
  return {
    ...createRepository(table),
    async list(executor) {
      const rows = await executor
        .select(getEntityColumns(source))
        .from(source)
        .where(eq(source.deleted, false))
        .orderBy(source.sortIndex, source.id);
      return rows as EntityOf<Table>[];
    },
  };
}

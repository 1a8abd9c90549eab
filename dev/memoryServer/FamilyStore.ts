import { EventEmitter } from 'node:events';
import type { PullResponse, Records } from '@tallyberry/mobile/src/api/types';
import type { Schemas } from '../seeds/seedClient';

const PAGE_SIZE = 1000;

interface Row<Value> {
  record: Value;
  /** Increases with every write to the family. A cursor is a version, formatted as a time. */
  version: number;
}

type Table<Value> = Map<string, Row<Value>>;
type RowFilter = (id: string, version: number) => boolean;

function selectRecords<Value>(table: Table<Value>, isSelected: RowFilter): Value[] {
  return [...table].filter(([id, row]) => isSelected(id, row.version)).map(([, row]) => row.record);
}

/** The records of one family. It emits `change` after each write. */
export class FamilyStore extends EventEmitter {
  readonly members: Table<Schemas['Member']> = new Map();
  readonly children: Table<Schemas['Child']> = new Map();
  readonly tasks: Table<Schemas['Task']> = new Map();
  readonly rewards: Table<Schemas['Reward']> = new Map();
  readonly houseRules: Table<Schemas['HouseRule']> = new Map();
  readonly transactions: Table<Schemas['Transaction']> = new Map();
  readonly resultsByChangeId = new Map<string, Schemas['ChangeResult']>();
  private version = 0;
  private familyRow: Row<Schemas['Family']>;

  constructor(family: Schemas['Family']) {
    super();
    this.familyRow = { record: family, version: ++this.version };
  }

  get family(): Schemas['Family'] {
    return this.familyRow.record;
  }

  updateFamily(fields: Partial<Schemas['Family']>): void {
    this.familyRow = { record: { ...this.family, ...fields }, version: ++this.version };
    this.emit('change');
  }

  storeRecord<Value>(table: Table<Value>, id: string, record: Value): void {
    table.set(id, { record: { ...record, familyId: this.family.id }, version: ++this.version });
    this.emit('change');
  }

  /** Stores the other members again, because a pull returns all of them or none. */
  addMember(newMember: Schemas['Member']): void {
    for (const member of [...selectRecords(this.members, () => true), newMember]) {
      this.storeRecord(this.members, member.uid, member);
    }
  }

  readRecords(isSelected: RowFilter): Records {
    return {
      family: isSelected(this.family.id, this.familyRow.version) ? this.family : undefined,
      members: selectRecords(this.members, isSelected),
      children: selectRecords(this.children, isSelected),
      tasks: selectRecords(this.tasks, isSelected),
      rewards: selectRecords(this.rewards, isSelected),
      houseRules: selectRecords(this.houseRules, isSelected),
      transactions: selectRecords(this.transactions, isSelected),
    };
  }

  hasChanges(since: string | null): boolean {
    return since === null || this.version > Date.parse(since);
  }

  readPage(since: string | null): PullResponse {
    const sinceVersion = since === null ? 0 : Date.parse(since);
    const changedRows = [...this.transactions.values()]
      .filter(({ version }) => version > sinceVersion)
      .sort((left, right) => left.version - right.version);
    const pageRows = changedRows.slice(0, PAGE_SIZE);
    const nextRow = changedRows[PAGE_SIZE];

    return {
      records: {
        ...this.readRecords((_id, version) => version > sinceVersion),
        transactions: pageRows.map(({ record }) => record),
      },
      cursor: new Date(nextRow ? nextRow.version - 1 : this.version).toISOString(),
      hasMore: nextRow !== undefined,
      remainingCount: since === null ? changedRows.length - pageRows.length : null,
    };
  }
}

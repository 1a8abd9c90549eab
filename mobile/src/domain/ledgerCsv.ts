import Papa from 'papaparse';
import type { Child, Family, Member, StatusReason, Transaction, TransactionKind } from './entities';
import { createLocalTimeFormatter } from './localTime';
import { capitalizeText } from './text';

/** papaparse's default pattern misses a formula that contains a line break. Numbers are never escaped. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;
const LINE_BREAK = '\r\n';

const KIND_LABELS: Record<TransactionKind, string> = {
  earn: 'Task',
  redeem: 'Reward',
  deduct: 'Deduction',
  adjust: 'Correction',
};

const STATUS_REASON_NOTES: Record<StatusReason, string> = {
  duplicate: 'Already done on another device',
  out_of_stock: 'Out of stock',
  insufficient_balance: 'Balance too low',
  capped: 'Capped at the balance',
  undone: 'Undone',
  withdrawn: 'Withdrawn',
};

export interface LedgerCsvRecords {
  family: Pick<Family, 'currencyName' | 'timeZone'>;
  children: Child[];
  members: Member[];
}

function formatLines(rows: (string | number | null)[][]): string {
  if (rows.length === 0) return '';
  return Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN, newline: LINE_BREAK }) + LINE_BREAK;
}

/** The file is `header` followed by the results of `formatTransactions`, so it can be built in pages. */
export function createLedgerCsvFormatter({ family, children, members }: LedgerCsvRecords) {
  const childNames = new Map(children.map(({ id, name }) => [id, name]));
  const parentNames = new Map<string | null, string>(
    members.map(({ uid, displayName, email }) => [uid, displayName || email]),
  );
  const formatLocalTime = createLocalTimeFormatter(family.timeZone);

  const getChildName = ({ childId }: Transaction) => childNames.get(childId) ?? 'A former child';
  const getParentName = ({ parentUid }: Transaction) => parentNames.get(parentUid) ?? 'A former parent';

  const columns: [heading: string, getCell: (transaction: Transaction) => string | number | null][] = [
    ['Day', ({ localDate }) => localDate],
    ['Child', getChildName],
    ['Type', ({ kind, refId }) => (kind === 'earn' && refId === null ? 'Bonus' : KIND_LABELS[kind])],
    ['Title', ({ title }) => title],
    [`Amount (${family.currencyName})`, ({ amount }) => amount],
    ['Status', ({ status }) => capitalizeText(status)],
    ['Note', (row) => (row.statusReason ? STATUS_REASON_NOTES[row.statusReason] : row.rejectionNote)],
    ['Recorded by', (row) => (row.actor === 'child' ? getChildName(row) : getParentName(row))],
    [`Recorded at (${family.timeZone})`, ({ createdAt }) => formatLocalTime(createdAt)],
  ];

  return {
    /** Without the byte order mark, Excel does not read the file as UTF-8. */
    header: Papa.BYTE_ORDER_MARK + formatLines([columns.map(([heading]) => heading)]),
    formatTransactions: (transactions: Transaction[]) =>
      formatLines(transactions.map((transaction) => columns.map(([, getCell]) => getCell(transaction)))),
  };
}

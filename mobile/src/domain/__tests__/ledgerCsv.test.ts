import Papa from 'papaparse';
import { buildChild, buildFamily, buildMember, buildTransaction } from '../../testing/builders';
import type { Transaction } from '../entities';
import { createLedgerCsvFormatter } from '../ledgerCsv';

const maya = buildChild();
const jo = buildMember();
const unnamedParent = buildMember({ displayName: '', email: 'sam@example.com' });
const { header, formatTransactions } = createLedgerCsvFormatter({
  family: buildFamily({ timeZone: 'America/New_York' }),
  children: [maya],
  members: [jo, unnamedParent],
});

function exportRow(fields: Partial<Transaction>) {
  const csv = header + formatTransactions([buildTransaction(maya, fields)]);
  return Papa.parse<Record<string, string>>(csv, { header: true }).data[0];
}

it('starts with a byte order mark and the headings', () => {
  expect(header).toBe(
    '\uFEFFDay,Child,Type,Title,Amount (stars),Status,Note,Recorded by,Recorded at (America/New_York)\r\n',
  );
});

it("writes names instead of ids, and the time in the family's zone", () => {
  const actual = formatTransactions([buildTransaction(maya, { parentUid: jo.uid })]);

  expect(actual).toBe('2027-01-06,Maya,Bonus,Helped Grandma,5,Approved,,Jo,2027-01-06 03:00:00\r\n');
});

it.each(['Crème brûlée 🍮', 'Tidy, then sweep', 'Say "sorry"', 'Two\nlines'])(
  'preserves the title %j',
  (title) => {
    expect(exportRow({ title })?.Title).toBe(title);
  },
);

it.each(['=1+1', '+44 practice', '-5 minutes', '@home', '=1+1\nsecond line'])('keeps %j as text', (title) => {
  expect(exportRow({ title })?.Title).toBe(`'${title}`);
});

it('keeps a negative amount numeric', () => {
  expect(exportRow({ kind: 'deduct', amount: -1000 })?.['Amount (stars)']).toBe('-1000');
});

it.each<[Partial<Transaction>, Record<string, string>]>([
  [{ kind: 'earn', refId: 'task' }, { Type: 'Task' }],
  [{ kind: 'redeem' }, { Type: 'Reward' }],
  [{ kind: 'adjust' }, { Type: 'Correction' }],
  [
    { status: 'rejected', rejectionNote: 'Not yet' },
    { Status: 'Rejected', Note: 'Not yet' },
  ],
  [{ status: 'rejected', statusReason: 'undone' }, { Note: 'Undone' }],
  [{ actor: 'child' }, { 'Recorded by': 'Maya' }],
  [{ parentUid: null }, { 'Recorded by': 'A former parent' }],
])('writes %j as %j', (fields, expected) => {
  expect(exportRow(fields)).toMatchObject(expected);
});

it('names a parent without a display name by email', () => {
  expect(exportRow({ parentUid: unnamedParent.uid })?.['Recorded by']).toBe('sam@example.com');
});

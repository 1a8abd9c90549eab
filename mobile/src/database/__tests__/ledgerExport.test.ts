import Papa from 'papaparse';
import { giveBonus } from '../../commands/balanceChanges';
import { addDays, formatTimestamp } from '../../domain/calendar';
import { buildChild, buildFamily, buildTransaction } from '../../testing/builders';
import { createCommandContext } from '../../testing/commandContext';
import { buildLedgerCsv } from '../ledgerExport';

const maya = buildChild();
const leo = buildChild({ name: 'Leo', archived: true });
const records = { family: buildFamily(), children: [maya, leo], members: [] };

/** Three pages: 30 transactions on each of 40 days, alternating between the children. */
const transactions = Array.from({ length: 1200 }, (_, index) => {
  const localDate = addDays('2026-01-01', Math.floor(index / 30));
  const createdAt = formatTimestamp(Date.parse(localDate) + index);
  return buildTransaction(index % 2 === 0 ? maya : leo, { title: `Bonus ${index}`, localDate, createdAt });
});

function createContext() {
  return createCommandContext({ children: records.children, transactions: [...transactions].reverse() });
}

it('exports every transaction of every child once, oldest first', async () => {
  const { database } = await createContext();

  const { contents } = await buildLedgerCsv(database, records, jest.fn());

  const { data } = Papa.parse<{ Title: string }>(contents, { header: true, skipEmptyLines: true });
  expect(data.map((row) => row.Title)).toEqual(transactions.map(({ title }) => title));
});

it('reports progress after each page', async () => {
  const { database } = await createContext();
  const actual: number[] = [];

  await buildLedgerCsv(database, records, (percentage) => actual.push(percentage));

  expect(actual).toEqual([33, 66, 100]);
});

it('lets a write finish before the export does', async () => {
  const context = await createContext();
  const onProgress = jest.fn();
  const runningExport = buildLedgerCsv(context.database, records, onProgress);

  await giveBonus(context, { childId: maya.id, amount: 1, reason: 'Tidied up' });

  expect(onProgress).not.toHaveBeenCalledWith(100);
  await runningExport;
});

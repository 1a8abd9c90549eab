import { count } from 'drizzle-orm';
import type { DateRange } from '../domain/calendar';
import { createLedgerCsvFormatter, type LedgerCsvRecords } from '../domain/ledgerCsv';
import type { Database, Executor } from './openDatabase';
import { transactions } from './schema';
import { listTransactionsInRange } from './transactions';

/** A page ends with the day on which it reaches this many rows. */
const PAGE_ROW_COUNT = 500;

interface LedgerPage extends DateRange {
  rowCount: number;
}

/** Pages are ranges of days, because no index orders the whole family's ledger by time. */
async function listPages(executor: Executor): Promise<LedgerPage[]> {
  const days = await executor
    .select({ date: transactions.localDate, rowCount: count() })
    .from(transactions)
    .groupBy(transactions.localDate)
    .orderBy(transactions.localDate);

  const pages: LedgerPage[] = [];
  for (const { date, rowCount } of days) {
    const lastPage = pages.at(-1);
    if (lastPage && lastPage.rowCount < PAGE_ROW_COUNT) {
      lastPage.endDate = date;
      lastPage.rowCount += rowCount;
    } else {
      pages.push({ startDate: date, endDate: date, rowCount });
    }
  }
  return pages;
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** The whole ledger, oldest first. Touches and writes run between pages. `onProgress` receives 0 to 100. */
export async function buildLedgerCsv(
  database: Database,
  records: LedgerCsvRecords,
  onProgress: (percentage: number) => void,
) {
  const { header, formatTransactions } = createLedgerCsvFormatter(records);
  const pages = await database.read(listPages);
  const chunks = [header];
  let rowCount = 0;

  for (const [pageIndex, page] of pages.entries()) {
    const rows = await database.read((executor) => listTransactionsInRange(executor, page));
    chunks.push(formatTransactions(rows));
    rowCount += rows.length;
    onProgress(Math.floor((100 * (pageIndex + 1)) / pages.length));
    await yieldToEventLoop();
  }
  return { contents: chunks.join(''), rowCount };
}

import type { LocalDate } from '@tallyberry/mobile/src/domain/calendar';
import type { Transaction } from '@tallyberry/mobile/src/domain/entities';
import type { Usage } from '@tallyberry/mobile/src/domain/usageLimits';

/** The approved transactions generated so far, with the running state that limits the next one. */
export class SeedLedger {
  readonly transactions: Transaction[] = [];
  usages: Usage[];
  private readonly balances = new Map<string, number>();

  constructor(usages: Usage[]) {
    this.usages = usages;
  }

  append(transaction: Transaction): void {
    this.transactions.push(transaction);
    this.usages.push(transaction);
    this.balances.set(transaction.childId, this.getBalance(transaction.childId) + transaction.amount);
  }

  getBalance(childId: string): number {
    return this.balances.get(childId) ?? 0;
  }

  /** Keeps the generation time linear in the number of days. */
  dropUsagesBefore(date: LocalDate): void {
    this.usages = this.usages.filter(({ localDate }) => localDate >= date);
  }
}

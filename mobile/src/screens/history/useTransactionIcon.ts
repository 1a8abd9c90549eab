import type { CatalogIconName } from '../../catalog/icons';
import type { Transaction, TransactionKind } from '../../domain/entities';
import { useHouseRules } from '../../queries/houseRules';
import { useRewards } from '../../queries/rewards';
import { useTasks } from '../../queries/tasks';

const DEFAULT_ICONS: Record<TransactionKind, CatalogIconName> = {
  earn: 'star',
  redeem: 'gift',
  deduct: 'alert-circle',
  adjust: 'piggy-bank',
};

/** The icon of the task, reward or house rule behind a transaction, or else the icon of its kind. */
export function useTransactionIcon({ kind, refId }: Transaction): string {
  const recordsByKind = { earn: useTasks(), redeem: useRewards(), deduct: useHouseRules(), adjust: [] };
  return recordsByKind[kind].find(({ id }) => id === refId)?.icon ?? DEFAULT_ICONS[kind];
}

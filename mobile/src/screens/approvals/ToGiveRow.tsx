import { Button } from '../../components/controls/Button';
import { IconTile } from '../../components/display/IconTile';
import { ListRow } from '../../components/layout/ListRow';
import { formatDay } from '../../domain/dateText';
import type { Transaction } from '../../domain/entities';
import { useToday } from '../../queries/time';
import { useTransactionIcon } from '../history/useTransactionIcon';

interface ToGiveRowProps {
  transaction: Transaction;
  childName: string;
  onMarkGiven: () => void;
}

export function ToGiveRow({ transaction, childName, onMarkGiven }: ToGiveRowProps) {
  const icon = useTransactionIcon(transaction);
  const day = formatDay(transaction.localDate, useToday());
  return (
    <ListRow
      isTrailingWide
      title={transaction.title}
      subtitle={`${childName} · ${day}`}
      leading={<IconTile icon={icon} />}
      trailing={
        <Button
          label="Mark given"
          accessibilityLabel={`Mark given: ${transaction.title} for ${childName}`}
          variant="secondary"
          size="medium"
          onPress={onMarkGiven}
        />
      }
    />
  );
}

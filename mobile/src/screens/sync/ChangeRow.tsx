import type { IconName } from '../../components/display/Icon';
import { ControlIconTile } from '../../components/display/IconTile';
import { ListRow } from '../../components/layout/ListRow';
import { describeChange, type ChangeDetails } from '../../domain/changeText';
import type { Change, HueName, TransactionKind } from '../../domain/entities';
import { useAllChildren } from '../../queries/children';
import { useFamily } from '../../queries/family';

type ChangeCategory = Exclude<Change['type'], 'createTransaction'> | TransactionKind;

const CATEGORY_TILES: Record<ChangeCategory, { icon: IconName; hue: HueName }> = {
  saveFamily: { icon: 'settings', hue: 'blue' },
  saveChild: { icon: 'person', hue: 'violet' },
  saveTask: { icon: 'checkbox', hue: 'blue' },
  saveReward: { icon: 'gift', hue: 'violet' },
  saveHouseRule: { icon: 'document-text', hue: 'orange' },
  decideTransaction: { icon: 'checkmark-done', hue: 'teal' },
  earn: { icon: 'checkmark-circle', hue: 'green' },
  redeem: { icon: 'gift', hue: 'pink' },
  deduct: { icon: 'remove-circle', hue: 'coral' },
  adjust: { icon: 'swap-vertical', hue: 'gold' },
};

export function ChangeRow({ details, subtitle }: { details: ChangeDetails; subtitle?: string }) {
  const currency = useFamily();
  const children = useAllChildren();
  const { change } = details;
  const category = change.type === 'createTransaction' ? change.record.kind : change.type;

  return (
    <ListRow
      leading={<ControlIconTile {...CATEGORY_TILES[category]} />}
      title={describeChange(details, { children, currency })}
      subtitle={subtitle}
    />
  );
}

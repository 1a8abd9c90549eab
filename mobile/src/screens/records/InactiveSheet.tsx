import { FlatList } from 'react-native';
import { PillButton } from '../../components/controls/PillButton';
import { IconTile } from '../../components/display/IconTile';
import { Divider } from '../../components/layout/Divider';
import { ListRow } from '../../components/layout/ListRow';
import { Sheet } from '../../components/sheets/Sheet';
import { useSnackbar } from '../../components/snackbar/SnackbarContext';
import { formatCredits } from '../../domain/currency';
import { useFamily } from '../../queries/family';
import { createStyles } from '../../theme/createStyles';
import type { RecordNoun, RecordSummary, RecordWrite } from './types';

interface InactiveSheetProps {
  noun: RecordNoun;
  summaries: RecordSummary[];
  restore: RecordWrite<string>;
  onClose: () => void;
}

export function InactiveSheet({ noun, summaries, restore, onClose }: InactiveSheetProps) {
  const styles = useStyles();
  const family = useFamily();
  const { showSnackbar } = useSnackbar();

  const restoreRecord = ({ id, title }: RecordSummary) =>
    restore.mutate(id, {
      onSuccess: () => {
        if (summaries.length <= 1) onClose();
        showSnackbar({ message: `${title} is active again` });
      },
    });

  const renderRow = ({ item }: { item: RecordSummary }) => (
    <ListRow
      title={item.title}
      subtitle={formatCredits(item.amount, family)}
      leading={<IconTile isGreyed icon={item.icon} />}
      trailing={
        <PillButton
          label="Restore"
          variant="tinted"
          accessibilityLabel={`Restore ${item.title}`}
          onPress={() => restoreRecord(item)}
        />
      }
    />
  );

  return (
    <Sheet title={`Inactive ${noun}s`} subtitle="Hidden from children" isScrollable={false} onClose={onClose}>
      <FlatList
        data={summaries}
        renderItem={renderRow}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={styles.list}
      />
    </Sheet>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));

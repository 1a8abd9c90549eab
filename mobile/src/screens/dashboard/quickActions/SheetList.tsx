import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { QueryContent, type QueryState } from '../../../components/feedback/QueryContent';
import { ListSkeleton } from '../../../components/feedback/Skeleton';
import { Divider } from '../../../components/layout/Divider';
import { createStyles } from '../../../theme/createStyles';

/** About five and a half rows. A fixed height keeps the first row within a thumb's reach, and the day picker still. */
const LIST_HEIGHT = 368;

interface SheetListProps<Item> {
  query: QueryState<Item[]>;
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  emptyState: ReactElement;
}

/** A sheet's virtualised rows: the available ones first, each group in the family's order. */
export function SheetList<Item extends { status: string }>({
  query,
  getKey,
  renderRow,
  emptyState,
}: SheetListProps<Item>) {
  const styles = useStyles();
  const isAvailable = (item: Item) => item.status === 'available';

  return (
    <View style={styles.list}>
      <QueryContent query={query} skeleton={<ListSkeleton rowCount={4} />} fallbackStyle={styles.content}>
        {(items) => (
          <FlatList
            data={[...items.filter(isAvailable), ...items.filter((item) => !isAvailable(item))]}
            keyExtractor={getKey}
            renderItem={({ item }) => renderRow(item)}
            ItemSeparatorComponent={Divider}
            ListEmptyComponent={emptyState}
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          />
        )}
      </QueryContent>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  list: { flexShrink: 1, height: LIST_HEIGHT },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
}));

import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { GridCell } from './gridRows';

export interface GridRowProps<Item> {
  cells: GridCell<Item>[];
  style: ViewStyle;
  getKey: (item: Item) => string;
  renderTile: (item: Item) => ReactNode;
}

export function GridRow<Item>({ cells, style, getKey, renderTile }: GridRowProps<Item>) {
  return (
    <>
      {cells.some(({ heading }) => Boolean(heading)) && (
        <View style={[styles.row, style]}>
          {cells.map(({ heading }, index) => (
            <View key={index} style={styles.cell}>
              {heading}
            </View>
          ))}
        </View>
      )}
      <View style={[styles.row, style]}>
        {cells.map(({ item }, index) => (
          <View key={item ? getKey(item) : index} style={styles.cell}>
            {item && renderTile(item)}
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, cell: { flex: 1 } });

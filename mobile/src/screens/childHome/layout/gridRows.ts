import type { ReactNode } from 'react';

/** With fewer columns, sections side by side would read as one. */
const MIN_COLUMNS_FOR_SHARED_ROWS = 3;

export interface GridSection<Item> {
  heading?: ReactNode;
  items: Item[];
}

/** The first cell of a section carries its heading. A cell without an item pads its row. */
export interface GridCell<Item> {
  heading?: ReactNode;
  item?: Item;
}

/** Each section starts a row, unless it fits beside sections that take up only part of one. */
export function buildGridRows<Item>(sections: GridSection<Item>[], columnCount: number): GridCell<Item>[][] {
  const rows: GridCell<Item>[][] = [];

  for (const { heading, items } of sections) {
    const cells = items.map((item, index) => (index === 0 ? { heading, item } : { item }));
    const lastRow = rows.at(-1) ?? [];
    const isLastRowShareable = columnCount >= MIN_COLUMNS_FOR_SHARED_ROWS && Boolean(lastRow[0]?.heading);

    if (isLastRowShareable && lastRow.length + cells.length <= columnCount) {
      lastRow.push(...cells);
    } else {
      while (cells.length > 0) rows.push(cells.splice(0, columnCount));
    }
  }

  return rows.map((row) => Array.from({ length: columnCount }, (_, index) => row[index] ?? {}));
}

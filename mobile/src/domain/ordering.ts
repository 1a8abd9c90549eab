interface Sortable {
  id: string;
  sortIndex: number;
}

export function getNextSortIndex(records: Sortable[]): number {
  return Math.max(-1, ...records.map((record) => record.sortIndex)) + 1;
}

/**
 * Returns every id of `allIds` after the visible ones were rearranged into `visibleIds`.
 * Hidden records, such as inactive or filtered ones, keep their indexes.
 */
export function mergeOrder(allIds: string[], visibleIds: string[]): string[] {
  const remainingIds = visibleIds.filter((id) => allIds.includes(id));
  return allIds.map((id) => (visibleIds.includes(id) ? (remainingIds.shift() ?? id) : id));
}

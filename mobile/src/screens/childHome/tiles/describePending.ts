import type { TileStatus } from './tileProps';

/** No status for a `pendingCount` of 0; otherwise "pending" or "3 pending". */
export function describePending(pendingCount: number): TileStatus[] {
  if (pendingCount === 0) return [];
  return [
    { text: pendingCount === 1 ? 'pending' : `${pendingCount} pending`, icon: 'time', color: 'warning' },
  ];
}

import type { Usage } from '../../../domain/usageLimits';
import { useCanChildUndo } from '../../../queries/time';
import { TileButton } from './TileButton';
import { useUndoUsage } from './useUndoUsage';

export function UndoButton({ title, usage }: { title: string; usage: Usage }) {
  const undoUsage = useUndoUsage();
  const canUndo = useCanChildUndo(usage);
  if (!canUndo) return null;

  return (
    <TileButton
      icon="arrow-undo"
      accessibilityLabel={`${usage.status === 'pending' ? 'Withdraw' : 'Undo'} ${title}`}
      onPress={() => undoUsage(usage.id)}
    />
  );
}

import { PillButton } from '../../components/controls/PillButton';
import { PageHeader } from '../../components/layout/PageHeader';
import { capitalizeText } from '../../domain/text';
import { useIsCompact } from '../../theme/useIsCompact';
import type { RecordNoun } from './types';

interface RecordListHeaderProps {
  noun: RecordNoun;
  activeCount: number;
  onOpenTemplates: () => void;
}

export function RecordListHeader({ noun, activeCount, onOpenTemplates }: RecordListHeaderProps) {
  const hasDragHint = !useIsCompact() && activeCount > 1;
  const countText = activeCount === 0 ? 'None active' : `${activeCount} active`;

  return (
    <PageHeader
      title={`${capitalizeText(noun)}s`}
      subtitle={hasDragHint ? `${countText} · drag to reorder` : countText}
      action={<PillButton label="From template" icon="sparkles" onPress={onOpenTemplates} />}
    />
  );
}

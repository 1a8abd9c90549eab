import { isSuggestedForAge } from '../../catalog/suggestions';
import { ChildFilter } from '../../components/controls/ChildFilter';
import { CoinAmount } from '../../components/display/CoinAmount';
import { IconTile } from '../../components/display/IconTile';
import { StatusPill } from '../../components/display/StatusPill';
import { ListRow } from '../../components/layout/ListRow';
import { RowGroup } from '../../components/layout/RowGroup';
import { Sheet } from '../../components/sheets/Sheet';
import { getAge } from '../../domain/age';
import { findActiveCopy } from '../../domain/templateCopies';
import { useToday } from '../../queries/time';
import type { AssignableRecord, EditorSource, RecordSummary } from './types';
import { useChildFilter } from './useChildFilter';

export interface TemplateSummary extends RecordSummary {
  ageMin: number;
  ageMax: number;
}

interface TemplateSheetProps {
  templates: TemplateSummary[];
  /** The family's records: a template that already has a copy opens that copy. */
  records: AssignableRecord[];
  initialChildId: string | null;
  onChoose: (source: EditorSource) => void;
  onClose: () => void;
}

export function TemplateSheet({ templates, records, initialChildId, onChoose, onClose }: TemplateSheetProps) {
  const today = useToday();
  const { selectedChild, filterProps } = useChildFilter(initialChildId);
  const age = selectedChild && getAge(selectedChild, today);

  const options = templates
    .filter((template) => age === undefined || isSuggestedForAge(template, age))
    .map((template) => ({ template, copy: findCopy(records, template.id) }));
  const orderedOptions = [...options.filter(({ copy }) => !copy), ...options.filter(({ copy }) => copy)];

  return (
    <Sheet
      title="From template"
      subtitle={age === undefined ? 'Pick one, then make it your own' : `Ideas for age ${age}`}
      toolbar={filterProps.profiles.length > 0 && <ChildFilter {...filterProps} />}
      isFullHeight
      onClose={onClose}
    >
      <RowGroup>
        {orderedOptions.map(({ template, copy }) => (
          <ListRow
            key={template.id}
            title={template.title}
            subtitle={`${template.description} · Ages ${template.ageMin}–${template.ageMax}`}
            leading={<IconTile icon={template.icon} />}
            trailing={copy ? <CopyStatus isActive={copy.active} /> : <CoinAmount amount={template.amount} />}
            onPress={() => onChoose(copy ? { recordId: copy.id } : { templateId: template.id })}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

function CopyStatus({ isActive }: { isActive: boolean }) {
  return isActive ? (
    <StatusPill label="Added" tone="success" icon="checkmark" />
  ) : (
    <StatusPill label="Inactive" tone="neutral" />
  );
}

/** Two offline devices can each copy a template, so an active copy takes precedence. */
function findCopy(records: AssignableRecord[], templateId: string): AssignableRecord | undefined {
  return findActiveCopy(records, templateId) ?? records.find((record) => record.templateId === templateId);
}

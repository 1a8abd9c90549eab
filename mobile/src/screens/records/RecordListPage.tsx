import { useMemo, useState } from 'react';
import { Button } from '../../components/controls/Button';
import { ChildFilter } from '../../components/controls/ChildFilter';
import { FloatingButton } from '../../components/controls/FloatingButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ListRow } from '../../components/layout/ListRow';
import { Page } from '../../components/layout/Page';
import { ReorderableList } from '../../components/layout/ReorderableList';
import { RowCard } from '../../components/layout/RowCard';
import { usePageContentStyle } from '../../components/layout/usePageContentStyle';
import type { Child } from '../../domain/entities';
import { useSyncNow } from '../../queries/sync';
import { useServices } from '../../services/ServicesContext';
import { InactiveSheet } from './InactiveSheet';
import { RecordListHeader } from './RecordListHeader';
import { RecordRow } from './RecordRow';
import { TemplateSheet, type TemplateSummary } from './TemplateSheet';
import type { AssignableRecord, EditorSource, RecordNoun, RecordSummary, RecordWrite } from './types';
import { useChildFilter } from './useChildFilter';

interface RecordListPageProps<Entity> {
  noun: RecordNoun;
  /** Inactive records included. */
  records: Entity[];
  templates: TemplateSummary[];
  emptyMessage: string;
  summarizeRecord: (record: Entity) => RecordSummary;
  /** Must keep its identity between renders. */
  isAssignedTo: (record: Entity, child: Child) => boolean;
  onOpenEditor: (source: EditorSource) => void;
  reorder: RecordWrite<string[]>;
  restore: RecordWrite<string>;
}

/** The Tasks or Rewards tab. */
export function RecordListPage<Entity extends AssignableRecord>({
  noun,
  records,
  templates,
  emptyMessage,
  summarizeRecord,
  isAssignedTo,
  onOpenEditor,
  reorder,
  restore,
}: RecordListPageProps<Entity>) {
  const { playHaptic } = useServices();
  const syncNow = useSyncNow();
  const contentStyle = usePageContentStyle({ hasFloatingAction: true });
  const { selectedChild, filterProps } = useChildFilter();
  const [openSheet, setOpenSheet] = useState<'templates' | 'inactive' | null>(null);

  const visibleRecords = useMemo(
    () =>
      records.filter((record) => record.active && (!selectedChild || isAssignedTo(record, selectedChild))),
    [records, selectedChild, isAssignedTo],
  );
  const inactiveSummaries = records.filter((record) => !record.active).map(summarizeRecord);
  const openTemplates = () => setOpenSheet('templates');
  const closeSheet = () => setOpenSheet(null);

  const header = (
    <>
      <RecordListHeader noun={noun} activeCount={visibleRecords.length} onOpenTemplates={openTemplates} />
      {(filterProps.profiles.length > 1 || selectedChild) && <ChildFilter {...filterProps} />}
    </>
  );

  const inactiveLink = (
    <RowCard>
      <ListRow
        hasChevron
        title={`Inactive ${noun}s`}
        value={String(inactiveSummaries.length)}
        onPress={() => setOpenSheet('inactive')}
      />
    </RowCard>
  );

  return (
    <Page
      isScrollable={false}
      header={header}
      floatingAction={<FloatingButton label={`New ${noun}`} onPress={() => onOpenEditor({})} />}
    >
      <ReorderableList
        items={visibleRecords}
        renderRow={(record, moveActionProps) => (
          <RecordRow
            summary={summarizeRecord(record)}
            assignees={filterProps.profiles.filter((child) => isAssignedTo(record, child))}
            onPress={() => onOpenEditor({ recordId: record.id })}
            {...moveActionProps}
          />
        )}
        onReorder={reorder.mutate}
        onDragStep={() => playHaptic('selection')}
        onRefresh={syncNow.mutateAsync}
        emptyState={
          <EmptyState
            title={selectedChild ? `No ${noun}s for ${selectedChild.name}` : `No ${noun}s yet`}
            message={emptyMessage}
          >
            <Button label="Browse ideas" variant="tinted" icon="sparkles" onPress={openTemplates} />
          </EmptyState>
        }
        footer={inactiveSummaries.length > 0 ? inactiveLink : null}
        contentContainerStyle={contentStyle}
      />
      {openSheet === 'templates' && (
        <TemplateSheet
          templates={templates}
          records={records}
          initialChildId={filterProps.selectedChildId}
          onChoose={(source) => {
            closeSheet();
            onOpenEditor(source);
          }}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'inactive' && (
        <InactiveSheet noun={noun} summaries={inactiveSummaries} restore={restore} onClose={closeSheet} />
      )}
    </Page>
  );
}

import { FloatingButton } from '../../components/controls/FloatingButton';
import { Page } from '../../components/layout/Page';
import { PageHeader } from '../../components/layout/PageHeader';
import { RowCard } from '../../components/layout/RowCard';
import { SectionHeading } from '../../components/layout/SectionHeading';
import type { ParentScreenProps } from '../../navigation/types';
import { useActiveChildren, useAllChildren } from '../../queries/children';
import { useSyncNow } from '../../queries/sync';
import { ActiveChildren } from './ActiveChildren';
import { ChildRow } from './ChildRow';
import { NoChildrenState } from './NoChildrenState';
import { useChildStatusActions } from './useChildStatusActions';

export function ChildrenScreen({ navigation }: ParentScreenProps<'Children'>) {
  const activeChildren = useActiveChildren();
  const archivedChildren = useAllChildren().filter((child) => child.archived);
  const { restoreChild } = useChildStatusActions();
  const syncNow = useSyncNow();
  const hasActiveChildren = activeChildren.length > 0;

  return (
    <Page
      header={<PageHeader title="Children" onBack={() => navigation.goBack()} />}
      floatingAction={
        hasActiveChildren && (
          <FloatingButton label="Add child" onPress={() => navigation.navigate('ChildEditor', {})} />
        )
      }
      onRefresh={syncNow.mutateAsync}
    >
      {hasActiveChildren ? (
        <ActiveChildren profiles={activeChildren} />
      ) : (
        <NoChildrenState isCompact={archivedChildren.length > 0} />
      )}
      {archivedChildren.length > 0 && (
        <>
          <SectionHeading title="Archived" />
          <RowCard>
            {archivedChildren.map((child) => (
              <ChildRow
                key={child.id}
                child={child}
                actionLabel="Restore"
                onAction={() => restoreChild(child)}
              />
            ))}
          </RowCard>
        </>
      )}
    </Page>
  );
}

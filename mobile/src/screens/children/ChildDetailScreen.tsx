import { useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { Page } from '../../components/layout/Page';
import { PageHeader } from '../../components/layout/PageHeader';
import { usePageContentStyle } from '../../components/layout/usePageContentStyle';
import { useRefreshControl } from '../../components/layout/useRefreshControl';
import { SheetFrame } from '../../components/sheets/SheetFrame';
import type { Child } from '../../domain/entities';
import { useParentNavigation, type ParentScreenProps } from '../../navigation/types';
import { useChild } from '../../queries/children';
import { useSyncNow } from '../../queries/sync';
import { createStyles } from '../../theme/createStyles';
import { HistoryList } from '../history/HistoryList';
import { useUndoSnackbar } from '../history/useUndoSnackbar';
import { BonusContent } from './detail/BonusContent';
import { ChildOverview } from './detail/ChildOverview';
import { MoreOptionsContent } from './detail/MoreOptionsContent';
import { RemovedChildPage } from './RemovedChildPage';

/** The scroll offset at which the large name has left the screen. */
const NAME_SCROLL_OFFSET = 110;

export function ChildDetailScreen({ route }: ParentScreenProps<'ChildDetail'>) {
  const child = useChild(route.params.childId);
  return child ? <ChildDetail child={child} /> : <RemovedChildPage />;
}

function ChildDetail({ child }: { child: Child }) {
  const styles = useStyles();
  const navigation = useParentNavigation();
  const contentStyle = usePageContentStyle();
  const refreshControl = useRefreshControl(useSyncNow().mutateAsync);
  const showUndoSnackbar = useUndoSnackbar();
  const [openSheet, setOpenSheet] = useState<'bonus' | 'moreOptions' | null>(null);
  const [isNameHidden, setIsNameHidden] = useState(false);
  const SheetStep = openSheet === 'bonus' ? BonusContent : MoreOptionsContent;

  const actions = !child.archived && (
    <View style={styles.actions}>
      <IconButton
        icon="ellipsis-horizontal"
        accessibilityLabel="More options"
        onPress={() => setOpenSheet('moreOptions')}
      />
      <IconButton
        icon="create-outline"
        accessibilityLabel={`Edit ${child.name}`}
        onPress={() => navigation.navigate('ChildEditor', { childId: child.id })}
      />
    </View>
  );

  return (
    <Page
      isScrollable={false}
      header={
        <PageHeader
          title={isNameHidden ? child.name : undefined}
          action={actions}
          onBack={() => navigation.goBack()}
        />
      }
    >
      <HistoryList
        child={child}
        audience="parent"
        header={<ChildOverview child={child} onGiveBonus={() => setOpenSheet('bonus')} />}
        contentContainerStyle={contentStyle}
        refreshControl={refreshControl}
        onReview={() => navigation.navigate('Approvals')}
        onScroll={({ nativeEvent }) => setIsNameHidden(nativeEvent.contentOffset.y > NAME_SCROLL_OFFSET)}
      />
      {openSheet && (
        <SheetFrame onClose={() => setOpenSheet(null)}>
          <SheetStep child={child} onSaved={(transaction) => showUndoSnackbar(transaction, child)} />
        </SheetFrame>
      )}
    </Page>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  actions: { flexDirection: 'row', gap: spacing.sm },
}));

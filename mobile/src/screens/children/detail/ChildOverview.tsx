import { View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { ChildAvatar } from '../../../components/display/ChildAvatar';
import { Text } from '../../../components/display/Text';
import { NoticeBanner } from '../../../components/feedback/NoticeBanner';
import type { Child } from '../../../domain/entities';
import { useSetChildMode } from '../../../queries/childMode';
import { useToday } from '../../../queries/time';
import { createStyles } from '../../../theme/createStyles';
import { describePause } from '../pauseText';
import { useChildStatusActions } from '../useChildStatusActions';
import { ChildFigures } from './ChildFigures';

interface ChildOverviewProps {
  child: Child;
  onGiveBonus: () => void;
}

/** Everything above the history on a child's page. */
export function ChildOverview({ child, onGiveBonus }: ChildOverviewProps) {
  const styles = useStyles();
  const pauseText = describePause(child, useToday());
  const setChildMode = useSetChildMode();
  const { resumeChildren, restoreChild } = useChildStatusActions();

  return (
    <View style={styles.overview}>
      <View style={styles.identity}>
        <ChildAvatar child={child} size={84} />
        <Text role="heading" variant="screenTitle" align="center">
          {child.name}
        </Text>
      </View>
      {!child.archived && pauseText !== null && (
        <NoticeBanner
          tone="primary"
          icon="pause-circle"
          message={pauseText}
          detail="Resume"
          onPress={() => resumeChildren([child])}
        />
      )}
      <ChildFigures child={child} />
      {child.archived ? (
        <NoticeBanner
          tone="primary"
          icon="archive"
          message="This profile is archived"
          detail="Restore"
          onPress={() => restoreChild(child)}
        />
      ) : (
        <View style={styles.actions}>
          <Button
            label="Give bonus"
            icon="sparkles"
            variant="secondary"
            size="medium"
            onPress={onGiveBonus}
            style={styles.action}
          />
          <Button
            label={`Hand to ${child.name}`}
            icon="phone-portrait-outline"
            size="medium"
            onPress={() => setChildMode.mutate({ type: 'handOver', childId: child.id })}
            style={styles.action}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  overview: { gap: spacing.md },
  identity: { alignItems: 'center', gap: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, flexShrink: 1, minWidth: '42%' },
}));

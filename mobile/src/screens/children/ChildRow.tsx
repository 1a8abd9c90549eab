import { View } from 'react-native';
import { PillButton } from '../../components/controls/PillButton';
import { ChildAvatar } from '../../components/display/ChildAvatar';
import { ListRow } from '../../components/layout/ListRow';
import { getAge } from '../../domain/age';
import type { Child } from '../../domain/entities';
import { useParentNavigation } from '../../navigation/types';
import { useToday } from '../../queries/time';
import { createStyles } from '../../theme/createStyles';
import { describePause } from './pauseText';

interface ChildRowProps {
  child: Child;
  actionLabel: string;
  onAction: () => void;
}

/** A row that opens the child's page, with one action beside it. */
export function ChildRow({ child, actionLabel, onAction }: ChildRowProps) {
  const styles = useStyles();
  const navigation = useParentNavigation();
  const today = useToday();
  const pauseText = child.archived ? null : describePause(child, today);

  return (
    <View style={styles.row}>
      <View style={styles.profile}>
        <ListRow
          title={child.name}
          subtitle={pauseText ?? `Age ${getAge(child, today)}`}
          leading={<ChildAvatar child={child} />}
          onPress={() => navigation.navigate('ChildDetail', { childId: child.id })}
        />
      </View>
      <PillButton
        label={actionLabel}
        accessibilityLabel={`${actionLabel} ${child.name}`}
        onPress={onAction}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  profile: { flex: 1 },
}));

import { useWindowDimensions, View } from 'react-native';
import { AvatarStack } from '../../components/display/AvatarStack';
import { CoinAmount } from '../../components/display/CoinAmount';
import { IconTile } from '../../components/display/IconTile';
import { ListRow } from '../../components/layout/ListRow';
import type { MoveActionProps } from '../../components/layout/ReorderableList';
import { formatCredits } from '../../domain/currency';
import type { Child } from '../../domain/entities';
import { formatList } from '../../domain/text';
import { useFamily } from '../../queries/family';
import { createStyles } from '../../theme/createStyles';
import type { RecordSummary } from './types';

/** Below this width, in points at the default font scale, the avatars move under the amount. */
const MIN_INLINE_AVATARS_WIDTH = 430;

interface RecordRowProps extends MoveActionProps {
  summary: RecordSummary;
  assignees: Child[];
  onPress: () => void;
}

export function RecordRow({ summary, assignees, ...rowProps }: RecordRowProps) {
  const styles = useStyles();
  const family = useFamily();
  const { width, fontScale } = useWindowDimensions();
  const { title, icon, amount } = summary;
  const description = assignees.length > 0 ? summary.description : 'Not shown to anyone yet';
  const names = formatList(assignees.map((child) => child.name));

  return (
    <ListRow
      title={title}
      subtitle={description}
      accessibilityLabel={[title, formatCredits(amount, family), description, names]
        .filter(Boolean)
        .join(', ')}
      leading={<IconTile icon={icon} />}
      trailing={
        <View style={width / fontScale < MIN_INLINE_AVATARS_WIDTH ? styles.stacked : styles.inline}>
          <AvatarStack profiles={assignees} />
          <CoinAmount amount={amount} />
        </View>
      }
      {...rowProps}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stacked: { flexDirection: 'column-reverse', alignItems: 'flex-end', marginVertical: -spacing.xs },
}));

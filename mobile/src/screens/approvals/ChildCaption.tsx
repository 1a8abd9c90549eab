import { View } from 'react-native';
import { ChildAvatar } from '../../components/display/ChildAvatar';
import { Text } from '../../components/display/Text';
import { useChild } from '../../queries/children';
import { createStyles } from '../../theme/createStyles';

interface ChildCaptionProps {
  childId: string;
  detail: string;
}

/** A small avatar with "Maya · 12 min ago". */
export function ChildCaption({ childId, detail }: ChildCaptionProps) {
  const styles = useStyles();
  const child = useChild(childId);
  return (
    <View style={styles.row}>
      {child && <ChildAvatar child={child} size={20} />}
      <Text variant="footnote" color="textSecondary" style={styles.text}>
        {child ? `${child.name} · ${detail}` : detail}
      </Text>
    </View>
  );
}

const useStyles = createStyles(() => ({
  row: { flexDirection: 'row', gap: 6 },
  text: { flex: 1, minWidth: 0 },
}));

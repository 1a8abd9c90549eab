import { View } from 'react-native';
import { SkeletonBlock } from '../../components/feedback/Skeleton';
import { Card } from '../../components/layout/Card';
import { createStyles } from '../../theme/createStyles';

export function ChildCardSkeleton() {
  const styles = useStyles();
  return (
    <Card>
      <View style={styles.row}>
        <SkeletonBlock width={52} height={52} borderRadius={26} />
        <View style={styles.lines}>
          <SkeletonBlock width="40%" height={18} />
          <SkeletonBlock width="60%" height={12} />
        </View>
      </View>
      <SkeletonBlock height={8} />
      <SkeletonBlock height={52} />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
}));

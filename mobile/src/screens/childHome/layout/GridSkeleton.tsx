import { View } from 'react-native';
import { Skeleton, SkeletonBlock } from '../../../components/feedback/Skeleton';
import type { DisplayMode } from '../../../domain/entities';
import { createStyles } from '../../../theme/createStyles';
import { useTheme } from '../../../theme/ThemeProvider';
import { useChildHome } from '../ChildHomeProvider';

const TILE_HEIGHTS: Record<DisplayMode, number> = { preReader: 128, standard: 152, teen: 64 };
const ROW_COUNT = 3;

export function GridSkeleton({ columnCount }: { columnCount: number }) {
  const styles = useStyles();
  const { radius } = useTheme();
  const { displayMode } = useChildHome();
  const blocks = Array.from({ length: columnCount }, (_, index) => (
    <View key={index} style={styles.cell}>
      <SkeletonBlock height={TILE_HEIGHTS[displayMode]} borderRadius={radius.childTile} />
    </View>
  ));

  return (
    <Skeleton>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.row}>
          {blocks}
        </View>
      ))}
    </Skeleton>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  cell: { flex: 1 },
}));

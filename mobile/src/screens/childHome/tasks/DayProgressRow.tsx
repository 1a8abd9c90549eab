import { View } from 'react-native';
import { Icon } from '../../../components/display/Icon';
import { ProgressBar } from '../../../components/display/ProgressBar';
import { Text } from '../../../components/display/Text';
import { isDayFinished, type DayProgress } from '../../../domain/taskItems';
import { createStyles } from '../../../theme/createStyles';
import { useTheme } from '../../../theme/ThemeProvider';
import { useChildHome } from '../ChildHomeProvider';

export function DayProgressRow({ progress }: { progress: DayProgress }) {
  const styles = useStyles();
  const { colors, getHue } = useTheme();
  const isTeen = useChildHome().displayMode === 'teen';
  const { doneCount, totalCount } = progress;
  const titleVariant = isTeen ? 'label' : 'cardTitle';

  if (isDayFinished(progress)) {
    return (
      <View style={[styles.row, styles.finishedRow]}>
        <Icon name="checkmark-circle" size={22} color="success" />
        <Text role="heading" variant={titleVariant} color="success" style={styles.finishedTitle}>
          {isTeen ? 'All done for today' : 'All done for today. Brilliant!'}
        </Text>
      </View>
    );
  }

  return (
    <View style={styles.row}>
      <Text role="heading" variant={titleVariant} maxFontSizeMultiplier={1.5}>
        Today
      </Text>
      <View style={styles.bar}>
        <ProgressBar
          progress={doneCount / totalCount}
          height={isTeen ? 4 : 12}
          color={isTeen ? colors.primary : getHue('green').solid}
          trackColor={colors.border}
          accessibilityLabel="Today's progress"
        />
      </View>
      <Text variant="footnote" color="textSecondary" maxFontSizeMultiplier={1.5}>
        {`${doneCount} of ${totalCount} done`}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  // Both states have the same height, so that finishing the day does not move the tiles.
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 36, paddingHorizontal: 2 },
  finishedRow: {
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.successTint,
  },
  finishedTitle: { flexShrink: 1 },
  bar: { flex: 1 },
}));

import { View } from 'react-native';
import { Text } from '../../../components/display/Text';
import { createStyles } from '../../../theme/createStyles';
import { useHasSidebar } from '../layout/useGridLayout';
import { AnimatedMascot } from './AnimatedMascot';
import { HeaderFrame } from './HeaderFrame';
import { HeaderSummary, type HeaderSummaryProps } from './HeaderSummary';

interface TabHeaderProps {
  title: string;
  summary?: HeaderSummaryProps;
  hasMascot?: boolean;
}

/** A short header. Beside the sidebar, which has the scene, it is a plain title. */
export function TabHeader({ title, summary, hasMascot = true }: TabHeaderProps) {
  const styles = useStyles();
  const hasSidebar = useHasSidebar();

  if (hasSidebar) {
    return (
      <View style={styles.plainHeader}>
        <Text role="heading" variant="screenTitle">
          {title}
        </Text>
        {summary && <HeaderSummary {...summary} color="text" />}
      </View>
    );
  }

  return (
    <HeaderFrame
      title={title}
      mascot={
        hasMascot && (
          <View style={styles.mascot}>
            <AnimatedMascot pose="cheer" size={80} />
          </View>
        )
      }
    >
      <View style={styles.summary}>{summary && <HeaderSummary {...summary} />}</View>
    </HeaderFrame>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  plainHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xl,
  },
  summary: { flexGrow: 1, justifyContent: 'center', minHeight: 34 },
  mascot: { marginTop: spacing.sm },
}));

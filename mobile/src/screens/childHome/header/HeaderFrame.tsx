import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SceneBackground } from '../../../components/art/SceneBackground';
import { Text } from '../../../components/display/Text';
import { createStyles } from '../../../theme/createStyles';
import { useIsTablet } from '../../../theme/useIsTablet';
import { useChildHome } from '../ChildHomeProvider';
import { useHasSidebar } from '../layout/useGridLayout';
import { ExitButton } from './ExitButton';
import { TeenBackground } from './TeenBackground';

const OVERSCROLL_HEIGHT = 600;
const MAX_SHORT_TITLE_LENGTH = 14;

interface HeaderFrameProps {
  leading?: ReactNode;
  title: string;
  /** Not rendered in the teen display. */
  mascot: ReactNode;
  children: ReactNode;
}

export function HeaderFrame({ leading, title, mascot, children }: HeaderFrameProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const hasSidebar = useHasSidebar();
  const isTeen = useChildHome().displayMode === 'teen';

  return (
    <View>
      <View style={styles.overscrollBackground} />
      <View style={[styles.frame, isTablet && !hasSidebar && styles.wideFrame, { paddingTop: insets.top }]}>
        {isTeen ? <TeenBackground /> : <SceneBackground />}
        <View style={styles.titleRow}>
          {leading}
          <HeaderTitle title={title} isTeen={isTeen} />
          <ExitButton />
        </View>
        <View style={[styles.body, isTablet && !isTeen && styles.tabletBody]}>
          <View style={styles.content}>{children}</View>
          {!isTeen && <View style={styles.mascot}>{mascot}</View>}
        </View>
      </View>
    </View>
  );
}

function HeaderTitle({ title, isTeen }: { title: string; isTeen: boolean }) {
  const styles = useStyles();
  return (
    <Text
      role="heading"
      variant={title.length > MAX_SHORT_TITLE_LENGTH ? 'amount' : 'sheetTitle'}
      color="onScene"
      numberOfLines={2}
      maxFontSizeMultiplier={1.3}
      style={[styles.title, isTeen && styles.teenTitle]}
    >
      {title}
    </Text>
  );
}

const useStyles = createStyles(({ gradient, radius, spacing, textStyles }) => ({
  overscrollBackground: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    width: '100%',
    height: OVERSCROLL_HEIGHT,
    backgroundColor: gradient[0],
  },
  frame: {
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    backgroundColor: gradient[0],
    overflow: 'hidden',
  },
  wideFrame: { paddingHorizontal: spacing.sm },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  title: { flex: 1, minWidth: 0 },
  teenTitle: { fontFamily: textStyles.label.fontFamily },
  body: { flexDirection: 'row', paddingLeft: spacing.lg, paddingRight: spacing.md },
  tabletBody: { minHeight: 200, paddingTop: spacing.sm },
  content: {
    flex: 1,
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
  mascot: { alignSelf: 'flex-end', paddingBottom: spacing.sm },
}));

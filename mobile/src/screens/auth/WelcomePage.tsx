import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Mascot } from '../../components/art/Mascot';
import { SceneBackground } from '../../components/art/SceneBackground';
import { createStyles } from '../../theme/createStyles';

const COLUMN_MAX_WIDTH = 480;
const MASCOT_HEIGHT_RATIO = 0.46;
const MIN_MASCOT_SIZE = 96;
/** Keeps the focused field's error and the button below it above the keyboard. */
const FOCUSED_INPUT_CLEARANCE = 120;

interface WelcomePageProps {
  /** The text over the scene. */
  header: ReactNode;
  headerHeight: number;
  children: ReactNode;
}

/** The frame of the screens before a family exists: the theme's scene and the mascot above a form. */
export function WelcomePage({ header, headerHeight, children }: WelcomePageProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <View style={styles.page}>
      {isFocused && <StatusBar style="light" />}
      <View style={[styles.statusBarBackground, { height: insets.top }]} />
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={FOCUSED_INPUT_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <View style={styles.scene}>
          <SceneBackground />
          <View style={[styles.column, styles.header, { minHeight: headerHeight }]}>
            <View style={styles.mascot}>
              <Mascot pose="wave" size={Math.max(headerHeight * MASCOT_HEIGHT_RATIO, MIN_MASCOT_SIZE)} />
            </View>
            {header}
          </View>
        </View>
        <View style={[styles.column, styles.content]}>{children}</View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors, gradient, spacing }) => ({
  page: { flex: 1, backgroundColor: colors.background },
  statusBarBackground: { backgroundColor: gradient[0] },
  scene: { borderBottomLeftRadius: spacing.xxl, borderBottomRightRadius: spacing.xxl, overflow: 'hidden' },
  column: { alignSelf: 'center', width: '100%', maxWidth: COLUMN_MAX_WIDTH, padding: spacing.xl },
  header: { justifyContent: 'center', gap: spacing.xs, paddingBottom: spacing.xxxl },
  mascot: { position: 'absolute', right: spacing.xl, bottom: spacing.md },
  content: { gap: spacing.lg },
}));

import { StatusBar } from 'expo-status-bar';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn, useReducedMotion, ZoomIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import screenConfetti from '../../../../assets/animations/screen-confetti.json';
import { Mascot } from '../../../components/art/Mascot';
import { Medal } from '../../../components/art/medals/Medal';
import { SceneBackground } from '../../../components/art/SceneBackground';
import { Coin } from '../../../components/display/Coin';
import { Text } from '../../../components/display/Text';
import { Card } from '../../../components/layout/Card';
import { SnackbarOutlet } from '../../../components/snackbar/SnackbarOutlet';
import { formatSignedNumber } from '../../../domain/currency';
import { useHardwareBack } from '../../../navigation/useHardwareBack';
import { useServices } from '../../../services/ServicesContext';
import { createStyles } from '../../../theme/createStyles';
import { THEME_COLORS } from '../../../theme/palette';
import { CelebrationLineRow } from './CelebrationLineRow';
import {
  formatCelebrationMessage,
  type CelebrationMessage,
  type CelebrationViewProps,
} from './celebrationMessage';

const SCREEN_ENTRY = FadeIn.duration(200);
const PICTURE_ENTRY = ZoomIn.springify(600).dampingRatio(0.55);
const MAX_DISC_SIZE = 260;
const MIN_DISC_SIZE = 96;
/** The approximate heights of the texts with the snackbar, and of one line. The picture gets the rest. */
const TEXTS_HEIGHT = 400;
const LINE_HEIGHT = 60;

export function FullScreenCelebration({ message, onDismiss }: CelebrationViewProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { AnimationPlayer } = useServices();
  const isMotionReduced = useReducedMotion();
  useHardwareBack(onDismiss);

  return (
    <Animated.View accessibilityViewIsModal entering={SCREEN_ENTRY} style={styles.screen}>
      <StatusBar style="light" />
      <SceneBackground />
      {!isMotionReduced && (
        <AnimationPlayer source={screenConfetti} resizeMode="cover" style={StyleSheet.absoluteFill} />
      )}
      <Pressable
        role="button"
        aria-label={formatCelebrationMessage(message)}
        accessibilityHint="Closes the celebration"
        testID="celebration"
        onPress={() => onDismiss()}
        style={[styles.content, { paddingTop: insets.top }]}
      >
        <CelebrationPicture message={message} />
        <CelebrationTexts message={message} />
      </Pressable>
      {/* Keeps Undo reachable while the celebration covers the screen. */}
      <View pointerEvents="box-none" style={[styles.snackbar, { marginBottom: insets.bottom }]}>
        <SnackbarOutlet />
      </View>
    </Animated.View>
  );
}

function CelebrationPicture({ message }: { message: CelebrationMessage }) {
  const styles = useStyles();
  const freeHeight = useWindowDimensions().height - TEXTS_HEIGHT - message.lines.length * LINE_HEIGHT;
  const size = Math.min(MAX_DISC_SIZE, freeHeight);
  if (size < MIN_DISC_SIZE) return null;

  return (
    <Animated.View entering={PICTURE_ENTRY} style={[styles.disc, { width: size, height: size }]}>
      {message.featuredBadgeId ? (
        <Medal badgeId={message.featuredBadgeId} size={size * 0.78} />
      ) : (
        <Mascot pose="cheer" size={size * 0.8} />
      )}
    </Animated.View>
  );
}

function CelebrationTexts({ message }: { message: CelebrationMessage }) {
  const styles = useStyles();
  const { title, amount, subtitle, lines } = message;
  return (
    <>
      <Text variant="display" color="onScene" align="center" numberOfLines={2}>
        {title}
      </Text>
      {amount > 0 && (
        <View style={styles.amount}>
          <Coin size={50} />
          <Text variant="balance" color="onScene">
            {formatSignedNumber(amount)}
          </Text>
        </View>
      )}
      <Text variant="button" color="onScene" align="center" numberOfLines={2} maxFontSizeMultiplier={1.3}>
        {subtitle}
      </Text>
      {lines.length > 0 && (
        <Card style={styles.lines}>
          {lines.map((line) => (
            <CelebrationLineRow key={line.key} line={line} iconSize={40} />
          ))}
        </Card>
      )}
    </>
  );
}

const useStyles = createStyles(({ gradient, name, radius, spacing }) => ({
  screen: { position: 'absolute', inset: 0, backgroundColor: gradient[0] },
  content: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingBottom: 72,
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: spacing.xl,
    borderRadius: radius.full,
    backgroundColor: THEME_COLORS[name].light.primaryTint,
    boxShadow: '0 0 0 16px rgba(255, 255, 255, 0.14)',
  },
  amount: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  lines: {
    minWidth: 240,
    maxWidth: '100%',
    marginTop: spacing.sm,
    borderWidth: 0,
    borderRadius: radius.childTile,
  },
  snackbar: { position: 'absolute', left: spacing.lg, right: spacing.lg, bottom: spacing.lg },
}));

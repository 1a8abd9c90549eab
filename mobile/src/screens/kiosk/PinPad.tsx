import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/controls/IconButton';
import { Text } from '../../components/display/Text';
import { formatCount } from '../../domain/text';
import { LOCKOUT_SECONDS } from '../../kiosk/pinLockout';
import { useLockoutSeconds } from '../../queries/pins';
import { createStyles } from '../../theme/createStyles';
import { CountdownRing } from './CountdownRing';
import { Keypad } from './Keypad';
import { PinDots } from './PinDots';
import { ScenePage } from './ScenePage';
import { usePinEntry, type PinEntryOptions } from './usePinEntry';
import { usePinPadMetrics } from './usePinPadMetrics';
import { useShakeAnimation } from './useShakeAnimation';

interface PinPadProps extends PinEntryOptions {
  title: string;
  hint?: string;
  renderAvatar: (size: number) => ReactNode;
  hasPictures?: boolean;
  /** A button below the keys. */
  action?: ReactNode;
  onBack?: () => void;
}

export function PinPad({
  title,
  hint,
  renderAvatar,
  hasPictures = false,
  action,
  onBack,
  ...entryOptions
}: PinPadProps) {
  const { profile, pinLength } = entryOptions;
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { avatarSize, titleVariant, isLandscape } = usePinPadMetrics();
  const { shakeStyle, startShake } = useShakeAnimation();
  const entry = usePinEntry(entryOptions, startShake);
  const lockoutSeconds = useLockoutSeconds(profile.id);

  const isLocked = lockoutSeconds > 0;
  const lockoutMessage = `Too many tries.\nTry again in ${formatCount(lockoutSeconds, 'second')}.`;

  return (
    <ScenePage>
      {onBack && (
        <View style={styles.backButton}>
          <IconButton icon="chevron-back" variant="onScene" accessibilityLabel="Back" onPress={onBack} />
        </View>
      )}
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.page, { paddingBottom: bottom }]}
      >
        <View style={[styles.layout, isLandscape && styles.landscapeLayout]}>
          <View style={styles.prompt}>
            <View style={styles.avatarRing}>{renderAvatar(avatarSize)}</View>
            <Text role="heading" variant={titleVariant} color="onScene" align="center" numberOfLines={2}>
              {title}
            </Text>
            <Animated.View style={shakeStyle}>
              <PinDots filledCount={entry.digitCount} minCount={pinLength.min} />
            </Animated.View>
            <Text variant="label" color="onScene" align="center" style={styles.message}>
              {isLocked ? lockoutMessage : (entry.error ?? hint)}
            </Text>
          </View>
          <View style={styles.controls}>
            <View>
              <Keypad
                hasPictures={hasPictures}
                isDisabled={isLocked}
                onDigit={entry.appendDigit}
                onDelete={entry.deleteDigit}
                onConfirm={pinLength.min < pinLength.max ? entry.submitPin : undefined}
              />
              {isLocked && (
                <View style={styles.countdown}>
                  <CountdownRing remainingSeconds={lockoutSeconds} totalSeconds={LOCKOUT_SECONDS} />
                </View>
              )}
            </View>
            {action}
          </View>
        </View>
      </ScrollView>
    </ScenePage>
  );
}

const useStyles = createStyles(({ colors, radius, spacing, textStyles }) => ({
  backButton: { position: 'absolute', top: spacing.sm, left: spacing.lg, zIndex: 1 },
  page: { flexGrow: 1, justifyContent: 'center' },
  layout: {
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  landscapeLayout: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xxxl },
  prompt: { flexShrink: 1, alignItems: 'center', gap: spacing.md - 2, width: '100%', maxWidth: 400 },
  avatarRing: { padding: spacing.xs, borderRadius: radius.full, backgroundColor: colors.onScene },
  // Two lines are reserved, so that the keys stay in position when the message changes.
  message: { minHeight: 2 * textStyles.label.lineHeight },
  controls: { alignItems: 'center', gap: spacing.lg + spacing.xs },
  countdown: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
}));

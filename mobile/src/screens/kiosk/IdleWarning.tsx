import { Pressable, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Text } from '../../components/display/Text';
import { formatCount } from '../../domain/text';
import { IDLE_WARNING_SECONDS } from '../../kiosk/idleTimer';
import { createStyles } from '../../theme/createStyles';
import { CountdownRing } from './CountdownRing';

interface IdleWarningProps {
  title: string;
  remainingSeconds: number;
  onDismiss: () => void;
}

/** Not a `Modal`, because iOS cannot present one above an open sheet. A tap anywhere dismisses it. */
export function IdleWarning({ title, remainingSeconds, onDismiss }: IdleWarningProps) {
  const styles = useStyles();
  return (
    <Pressable
      accessible={false}
      accessibilityViewIsModal
      tabIndex={-1}
      onPress={onDismiss}
      style={styles.backdrop}
    >
      <View role="alertdialog" aria-label={title} style={styles.card}>
        <CountdownRing remainingSeconds={remainingSeconds} totalSeconds={IDLE_WARNING_SECONDS} />
        <Text role="heading" variant="screenTitle" align="center" numberOfLines={2}>
          {title}
        </Text>
        <Text color="textSecondary" align="center" maxFontSizeMultiplier={1.5}>
          This screen locks in {formatCount(remainingSeconds, 'second')}.
        </Text>
        <Button label="I'm still here" icon="hand-left" onPress={onDismiss} style={styles.button} />
      </View>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, radius, shadows, spacing, touchSize }) => ({
  backdrop: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    backgroundColor: colors.backdrop,
  },
  card: {
    alignItems: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: 340,
    padding: spacing.lg + spacing.xs,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  button: { alignSelf: 'stretch', minHeight: touchSize.child, marginTop: spacing.md },
}));

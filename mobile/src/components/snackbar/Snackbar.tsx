import Animated, { FadeInDown } from 'react-native-reanimated';
import { createStyles } from '../../theme/createStyles';
import { ThemeProvider, useTheme } from '../../theme/ThemeProvider';
import { TONE_COLORS } from '../../theme/tones';
import { PillButton } from '../controls/PillButton';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { useSnackbar, type SnackbarOptions } from './SnackbarContext';

const ENTRY_ANIMATION = FadeInDown.duration(180);

const TONE_ICONS = {
  success: 'checkmark-circle',
  warning: 'alert-circle',
  danger: 'alert-circle',
  neutral: 'information-circle',
} as const;

/** Dark in both colour schemes. */
export function Snackbar(options: SnackbarOptions) {
  const { name } = useTheme();
  return (
    <ThemeProvider name={name} colorScheme="dark">
      <SnackbarContent {...options} />
    </ThemeProvider>
  );
}

function SnackbarContent({ message, tone = 'success', action }: SnackbarOptions) {
  const styles = useStyles();
  const { hideSnackbar } = useSnackbar();

  const handleAction = () => {
    hideSnackbar();
    action?.onPress();
  };

  return (
    <Animated.View role="status" entering={ENTRY_ANIMATION} style={styles.snackbar}>
      <Icon name={TONE_ICONS[tone]} size={24} color={TONE_COLORS[tone].foreground} />
      <Text variant="label" maxFontSizeMultiplier={1.5} style={styles.message}>
        {message}
      </Text>
      {action && <PillButton label={action.label} variant="text" onPress={handleAction} />}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, layout, radius, shadows, spacing }) => ({
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.md,
    width: '100%',
    maxWidth: layout.formMaxWidth,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.surfaceRaised,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceVariant,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: spacing.md },
}));

import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { createStyles } from '../../theme/createStyles';
import { ThemeProvider, useTheme } from '../../theme/ThemeProvider';
import { TONE_COLORS } from '../../theme/tones';
import { PillButton } from '../controls/PillButton';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { useSnackbar, type SnackbarOptions } from './SnackbarContext';
import { SwipeToDismiss } from './SwipeToDismiss';

const ENTRY_ANIMATION = FadeInDown.duration(180);

const TONE_ICONS = {
  success: 'checkmark-circle',
  warning: 'alert-circle',
  danger: 'alert-circle',
  neutral: 'information-circle',
} as const;

/** Dark in both colour schemes. */
export function Snackbar(options: SnackbarOptions) {
  const styles = useStyles();
  const { name } = useTheme();
  const { hideSnackbar } = useSnackbar();

  return (
    <Animated.View entering={ENTRY_ANIMATION} style={styles.column}>
      <SwipeToDismiss onDismiss={hideSnackbar} style={styles.shadow}>
        <ThemeProvider name={name} colorScheme="dark">
          <SnackbarContent {...options} />
        </ThemeProvider>
      </SwipeToDismiss>
    </Animated.View>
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
    <View role="status" style={styles.snackbar}>
      <Icon name={TONE_ICONS[tone]} size={24} color={TONE_COLORS[tone].foreground} />
      <Text variant="label" maxFontSizeMultiplier={1.5} style={styles.message}>
        {message}
      </Text>
      {action && <PillButton label={action.label} variant="text" onPress={handleAction} />}
    </View>
  );
}

const useStyles = createStyles(({ colors, layout, radius, shadows, spacing }) => ({
  column: { alignSelf: 'center', width: '100%', maxWidth: layout.formMaxWidth },
  shadow: { borderRadius: radius.card, boxShadow: shadows.floating },
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.surfaceRaised,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceVariant,
  },
  message: { flex: 1, paddingVertical: spacing.md },
}));

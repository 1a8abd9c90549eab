import { View } from 'react-native';
import { Touchable } from '../../components/controls/Touchable';
import { Icon, type IconName } from '../../components/display/Icon';
import { Text } from '../../components/display/Text';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { TONE_COLORS, type Tone } from '../../theme/tones';
import { useIsCompact } from '../../theme/useIsCompact';
import type { QuickAction } from './quickActions/types';

interface ActionButton {
  action: QuickAction;
  label: string;
  /** Precedes the child's name for screen readers. */
  spokenLabel: string;
  icon: IconName;
  tone: Tone;
}

const BUTTONS: ActionButton[] = [
  {
    action: 'complete',
    label: 'Complete task…',
    spokenLabel: 'Complete task for',
    icon: 'checkmark-circle',
    tone: 'success',
  },
  { action: 'redeem', label: 'Redeem…', spokenLabel: 'Redeem for', icon: 'gift', tone: 'primary' },
  { action: 'deduct', label: 'Deduct…', spokenLabel: 'Deduct from', icon: 'remove-circle', tone: 'warning' },
];

interface QuickActionButtonsProps {
  childName: string;
  onPress: (action: QuickAction) => void;
}

export function QuickActionButtons({ childName, onPress }: QuickActionButtonsProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelVariant = useIsCompact() ? 'caption' : 'smallLabel';

  return (
    <View style={styles.row}>
      {BUTTONS.map(({ action, label, spokenLabel, icon, tone }) => {
        const { foreground, background } = TONE_COLORS[tone];
        return (
          <Touchable
            key={action}
            aria-label={`${spokenLabel} ${childName}`}
            onPress={() => onPress(action)}
            style={[styles.button, { backgroundColor: colors[background] }]}
          >
            <Icon name={icon} color={foreground} />
            <Text variant={labelVariant} color={foreground}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ radius, spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 52,
    paddingHorizontal: 2,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
}));

import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { View } from 'react-native';
import { isDigit, PIN_PICTURES, type Digit } from '../../catalog/pinPictures';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { Text } from './Text';

export function PinPicture({ digit, size }: { digit: Digit; size: number }) {
  const { icon, hue } = PIN_PICTURES[digit];
  const { solid } = useTheme().getHue(hue);
  return <MaterialCommunityIcons aria-hidden name={icon} size={size} color={solid} />;
}

/** The keys that a pre-reader presses for `pin`, in order, so that a parent can teach them. */
export function PinPictures({ pin }: { pin: string }) {
  const styles = useStyles();
  const digits = Array.from(pin).filter(isDigit);
  if (digits.length === 0) return null;

  const labels = digits.map((digit) => PIN_PICTURES[digit].label);
  return (
    <View accessible role="img" aria-label={`PIN in pictures: ${labels.join(', ')}`} style={styles.row}>
      {digits.map((digit, index) => (
        <View key={index} style={styles.picture}>
          <PinPicture digit={digit} size={32} />
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2}>
            {labels[index]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  picture: {
    flex: 1,
    alignItems: 'center',
    maxWidth: 72,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
}));

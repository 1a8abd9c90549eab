import { View } from 'react-native';
import { formatNumber, formatSignedNumber } from '../../domain/currency';
import type { ColorName } from '../../theme/buildTheme';
import { createStyles } from '../../theme/createStyles';
import { Coin } from './Coin';
import { Text } from './Text';

const SIZES = {
  small: { coinSize: 18, variant: 'amount' },
  medium: { coinSize: 24, variant: 'sheetTitle' },
  large: { coinSize: 28, variant: 'screenTitle' },
} as const;

interface CoinAmountProps {
  amount: number;
  size?: keyof typeof SIZES;
  isSigned?: boolean;
  color?: ColorName;
  /** Replaces the bare number for screen readers, for example "5 stars". */
  accessibilityLabel?: string;
}

export function CoinAmount({
  amount,
  size = 'small',
  isSigned = false,
  color,
  accessibilityLabel,
}: CoinAmountProps) {
  const styles = useStyles();
  const { coinSize, variant } = SIZES[size];
  return (
    <View style={styles.row}>
      <Coin size={coinSize} />
      <Text variant={variant} color={color} aria-label={accessibilityLabel}>
        {isSigned ? formatSignedNumber(amount) : formatNumber(amount)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));

import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Touchable } from '../../../components/controls/Touchable';
import { Coin } from '../../../components/display/Coin';
import { Text } from '../../../components/display/Text';
import { formatCredits, getCurrencyUnit } from '../../../domain/currency';
import { useChildNavigation } from '../../../navigation/types';
import { createStyles } from '../../../theme/createStyles';
import { useLatestBurstId } from '../celebration/useBursts';
import { useChildHome } from '../ChildHomeProvider';
import { CountUpText } from './CountUpText';
import { usePulse } from './usePulse';

const MIN_LONG_AMOUNT = 1000;

export function BalanceButton({ amount }: { amount: number }) {
  const styles = useStyles();
  const navigation = useChildNavigation();
  const { currency, displayMode } = useChildHome();
  const pulse = usePulse(useLatestBurstId());
  const coinStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 + 0.25 * pulse.get() }, { rotate: `${-18 * pulse.get()}deg` }],
  }));
  const isTeen = displayMode === 'teen';
  const isLong = amount >= MIN_LONG_AMOUNT;

  return (
    <Touchable
      aria-label={`Balance: ${formatCredits(amount, currency)}`}
      accessibilityHint="Opens your history"
      onPress={() => navigation.navigate('ChildHistory')}
      style={styles.balance}
    >
      {!isTeen && (
        <Animated.View style={coinStyle}>
          <Coin size={isLong ? 40 : 50} />
        </Animated.View>
      )}
      <View style={styles.texts}>
        <CountUpText
          value={amount}
          variant="balance"
          color="onScene"
          style={[isLong && styles.longAmount, isTeen && styles.teenAmount]}
        />
        <Text variant={isTeen ? 'label' : 'amount'} color="onScene" maxFontSizeMultiplier={1.3}>
          {getCurrencyUnit(amount, currency)}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ spacing, textStyles }) => ({
  balance: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.sm,
    maxWidth: '100%',
  },
  texts: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  longAmount: { fontSize: 42, lineHeight: 48 },
  teenAmount: { fontFamily: textStyles.label.fontFamily, fontSize: 52, lineHeight: 64, letterSpacing: -1 },
}));

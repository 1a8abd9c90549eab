import { View } from 'react-native';
import { Coin } from '../../../components/display/Coin';
import { Text } from '../../../components/display/Text';
import { formatNumber } from '../../../domain/currency';
import { createStyles } from '../../../theme/createStyles';
import { useIsNarrowPhone } from '../layout/useGridLayout';
import { TileDetails } from './TileDetails';
import { TileFrame } from './TileFrame';
import { TileIcon } from './TileIcon';
import type { TileLayoutProps } from './tileProps';

const MIN_LONG_AMOUNT = 1000;

export function StandardTile(props: TileLayoutProps) {
  const styles = useStyles();
  const isNarrow = useIsNarrowPhone();
  const { icon, title, amount, appearance, secondaryButtons } = props;
  const textColor = appearance === 'available' ? 'text' : 'textSecondary';
  const isLongAmount = amount >= MIN_LONG_AMOUNT;

  return (
    <View style={styles.container}>
      <TileFrame {...props} faceStyle={styles.face}>
        <View style={styles.pictureRow}>
          <TileIcon icon={icon} appearance={appearance} size={isNarrow ? 52 : 62} />
          <View style={styles.amount}>
            <Coin size={isLongAmount ? 14 : 18} />
            <Text variant={isLongAmount ? 'caption' : 'amount'} color={textColor} maxFontSizeMultiplier={1.2}>
              {formatNumber(amount)}
            </Text>
          </View>
        </View>
        <Text variant="cardTitle" color={textColor} style={styles.title}>
          {title}
        </Text>
        <TileDetails {...props} />
      </TileFrame>
      <View style={styles.secondaryButtons}>{secondaryButtons}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  container: { flexGrow: 1 },
  face: { gap: 6 },
  pictureRow: { alignItems: 'flex-start', height: 64 },
  amount: {
    position: 'absolute',
    top: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: 6,
    paddingRight: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
  title: { flexGrow: 1 },
  secondaryButtons: { position: 'absolute', top: 42, right: 7 },
}));

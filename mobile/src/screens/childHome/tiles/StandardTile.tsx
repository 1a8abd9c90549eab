import { View } from 'react-native';
import { Coin } from '../../../components/display/Coin';
import { Text } from '../../../components/display/Text';
import { formatNumber } from '../../../domain/currency';
import { createStyles } from '../../../theme/createStyles';
import { useIsCompact } from '../../../theme/useIsCompact';
import { TileDetails } from './TileDetails';
import { TileFrame } from './TileFrame';
import { TileIcon } from './TileIcon';
import { getTileTextColor, type TileLayoutProps } from './tileProps';

/** From these amounts on, the figure is drawn smaller, to stay clear of the picture. */
const MIN_LONG_AMOUNTS = { compact: 100, standard: 1000 };

export function StandardTile(props: TileLayoutProps) {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const { icon, title, amount, appearance, secondaryButtons } = props;
  const textColor = getTileTextColor(appearance);
  const isLongAmount = amount >= (isCompact ? MIN_LONG_AMOUNTS.compact : MIN_LONG_AMOUNTS.standard);

  return (
    <View style={styles.container}>
      <TileFrame {...props} faceStyle={styles.face}>
        <View style={styles.pictureRow}>
          <TileIcon icon={icon} appearance={appearance} size={isCompact ? 50 : 62} />
          <View style={[styles.amount, isLongAmount && styles.longAmount]}>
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
  longAmount: { right: -5, gap: 2, paddingLeft: 3, paddingRight: spacing.xs },
  title: { flexGrow: 1 },
  secondaryButtons: { position: 'absolute', top: 42, right: 7 },
}));

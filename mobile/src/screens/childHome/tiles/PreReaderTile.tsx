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

/** An amount up to this is drawn as that many coins, for a child who counts but does not read digits. */
const MAX_COIN_COUNT = 5;
const MAX_SHORT_TITLE_LENGTH = 16;

export function PreReaderTile(props: TileLayoutProps) {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const { icon, title, amount, appearance, secondaryButtons } = props;
  const textColor = getTileTextColor(appearance);
  const coinCount = amount <= MAX_COIN_COUNT ? amount : 1;

  return (
    <View style={styles.container}>
      <TileFrame {...props} faceStyle={styles.face}>
        <TileIcon icon={icon} appearance={appearance} size={isCompact ? 72 : 104} />
        <View style={styles.texts}>
          <Text
            variant={isCompact && title.length > MAX_SHORT_TITLE_LENGTH ? 'amount' : 'sheetTitle'}
            color={textColor}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </Text>
          <View style={styles.coins}>
            {Array.from({ length: coinCount }, (_, index) => (
              <Coin key={index} size={isCompact ? 19 : 24} />
            ))}
            <Text variant="amount" color={textColor} maxFontSizeMultiplier={1.3} style={styles.amount}>
              {formatNumber(amount)}
            </Text>
          </View>
          <TileDetails {...props} />
        </View>
      </TileFrame>
      <View style={styles.secondaryButtons}>{secondaryButtons}</View>
    </View>
  );
}

const useStyles = createStyles(({ spacing, touchSize }) => ({
  container: { flexGrow: 1 },
  face: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  texts: { flex: 1, justifyContent: 'center', gap: 6, minHeight: 104, marginRight: touchSize.control },
  coins: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  amount: { marginLeft: spacing.xs },
  secondaryButtons: { position: 'absolute', top: spacing.xs, right: spacing.xs },
}));

import { View } from 'react-native';
import { Medal } from '../../../components/art/medals/Medal';
import { CoinAmount } from '../../../components/display/CoinAmount';
import { ControlIconTile } from '../../../components/display/IconTile';
import { Text } from '../../../components/display/Text';
import { createStyles } from '../../../theme/createStyles';
import { ChildIconTile } from '../tiles/ChildIconTile';
import type { CelebrationLine } from './celebrationMessage';

interface CelebrationLineRowProps {
  line: CelebrationLine;
  iconSize: number;
}

export function CelebrationLineRow({ line, iconSize }: CelebrationLineRowProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <LineIcon line={line} iconSize={iconSize} />
      <Text variant="label" numberOfLines={3} maxFontSizeMultiplier={1.3} style={styles.text}>
        {line.text}
      </Text>
      {line.type === 'earning' && <CoinAmount isSigned amount={line.amount} />}
    </View>
  );
}

function LineIcon({ line, iconSize }: CelebrationLineRowProps) {
  const styles = useStyles();
  switch (line.type) {
    case 'day':
      return <ControlIconTile icon="sunny" hue="gold" size={iconSize} />;
    case 'earning':
      return <ControlIconTile icon="checkmark" hue="green" size={iconSize} />;
    case 'goal':
      return <ChildIconTile icon={line.icon} size={iconSize} />;
    case 'badges':
      return (
        <View style={styles.medals}>
          {line.badgeIds.map((badgeId) => (
            <View key={badgeId} style={{ margin: -iconSize * 0.15 }}>
              <Medal badgeId={badgeId} size={iconSize * 1.3} />
            </View>
          ))}
        </View>
      );
  }
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flexGrow: 1, flexShrink: 1 },
  medals: { flexDirection: 'row' },
}));

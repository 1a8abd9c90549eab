import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { Text } from '../display/Text';

export interface LegendEntry {
  text: string;
  color: string;
}

export function LegendItem({ text, color }: LegendEntry) {
  const styles = useStyles();
  return (
    <View style={styles.item}>
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <Text variant="footnote" color="textSecondary" maxFontSizeMultiplier={1.3} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 1 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  text: { flexShrink: 1 },
}));

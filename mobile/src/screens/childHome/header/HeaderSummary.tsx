import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/display/Text';
import { formatNumber } from '../../../domain/currency';
import type { ColorName } from '../../../theme/buildTheme';
import { createStyles } from '../../../theme/createStyles';
import { CountUpText } from './CountUpText';

export interface HeaderSummaryProps {
  icon: ReactNode;
  value: number;
  /** Follows the value, such as "stars to spend". */
  caption: string;
  color?: ColorName;
}

export function HeaderSummary({ icon, value, caption, color = 'onScene' }: HeaderSummaryProps) {
  const styles = useStyles();
  return (
    <View accessible role="group" aria-label={`${formatNumber(value)} ${caption}`} style={styles.row}>
      <View>{icon}</View>
      <View style={styles.texts}>
        <CountUpText value={value} variant="screenTitle" color={color} maxFontSizeMultiplier={1.2} />
        <Text variant="label" color={color} maxFontSizeMultiplier={1.2} style={styles.caption}>
          {caption}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  caption: { flexShrink: 1 },
}));

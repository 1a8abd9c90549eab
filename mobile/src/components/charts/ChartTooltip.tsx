import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { Text } from '../display/Text';
import type { ChartLayout } from './chartLayout';
import { LegendItem, type LegendEntry } from './LegendItem';

export interface TooltipContent {
  title: string;
  entries: LegendEntry[];
}

interface ChartTooltipProps extends TooltipContent {
  layout: ChartLayout;
  columnIndex: number;
}

/** Appears beside its column, on the side with more room, where the finger does not cover it. */
export function ChartTooltip({ title, entries, layout, columnIndex }: ChartTooltipProps) {
  const styles = useStyles();
  const { spacing } = useTheme();
  const x = layout.getX(columnIndex);
  const offset = Math.min(x, layout.width - x) + layout.columnWidth / 2 + spacing.xs;

  return (
    <View style={[styles.row, x > layout.width / 2 && styles.reversedRow]}>
      <View style={[styles.spacer, { width: offset }]} />
      <View style={styles.tooltip}>
        <Text variant="smallLabel" maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        {entries.map((entry) => (
          <LegendItem key={entry.color} {...entry} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, shadows, spacing }) => ({
  row: { position: 'absolute', inset: 0, flexDirection: 'row', alignItems: 'flex-start' },
  reversedRow: { flexDirection: 'row-reverse' },
  // Shrinks when the tooltip would otherwise leave a narrow chart.
  spacer: { flexShrink: 1 },
  tooltip: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.floating,
  },
}));

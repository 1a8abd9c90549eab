import { View } from 'react-native';
import { getCatalogIcon } from '../../catalog/icons';
import { IconTile } from '../../components/display/IconTile';
import { ProgressBar } from '../../components/display/ProgressBar';
import { Text } from '../../components/display/Text';
import type { RankedItem } from '../../domain/analytics';
import { formatNumber } from '../../domain/currency';
import { formatCount } from '../../domain/text';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { AnalyticsCard } from './AnalyticsCard';

interface RankingCardProps {
  title: string;
  items: RankedItem[];
  emptyMessage: string;
}

export function RankingCard({ title, items, emptyMessage }: RankingCardProps) {
  const styles = useStyles();
  const maxUseCount = Math.max(...items.map(({ useCount }) => useCount));

  return (
    <AnalyticsCard type="ranking" title={title}>
      {items.length === 0 ? (
        <Text color="textSecondary">{emptyMessage}</Text>
      ) : (
        <View role="list" aria-label={title} style={styles.list}>
          {items.map((item) => (
            <RankingRow key={item.id} item={item} maxUseCount={maxUseCount} />
          ))}
        </View>
      )}
    </AnalyticsCard>
  );
}

function RankingRow({
  item: { title, icon, useCount },
  maxUseCount,
}: {
  item: RankedItem;
  maxUseCount: number;
}) {
  const styles = useStyles();
  const { solid } = useTheme().getHue(getCatalogIcon(icon).hue);

  return (
    <View
      accessible
      role="listitem"
      aria-label={`${title}, ${formatCount(useCount, 'time')}`}
      style={styles.row}
    >
      <IconTile icon={icon} size={36} />
      <View aria-hidden style={styles.details}>
        <View style={styles.row}>
          <Text variant="label" style={styles.title}>
            {title}
          </Text>
          <Text variant="label">{formatNumber(useCount)}</Text>
        </View>
        <ProgressBar progress={useCount / maxUseCount} accessibilityLabel={title} color={solid} height={6} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flex: 1, gap: spacing.xs },
  title: { flex: 1, minWidth: 0 },
}));

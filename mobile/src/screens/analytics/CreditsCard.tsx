import { View } from 'react-native';
import { LegendItem } from '../../components/charts/LegendItem';
import { StackedBarChart } from '../../components/charts/StackedBarChart';
import { groupByWeek, sumActivity, type ActivityTotals, type PeriodTotals } from '../../domain/analytics';
import { formatNumber } from '../../domain/currency';
import { capitalizeText } from '../../domain/text';
import { useFamily } from '../../queries/family';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { AnalyticsCard } from './AnalyticsCard';
import { formatColumnLabel, formatPeriod, summarizeCredits } from './analyticsText';

const MAX_DAILY_BAR_COUNT = 30;

const SERIES = [
  { field: 'earned', label: 'Earned', hue: 'green' },
  { field: 'spent', label: 'Spent', hue: 'violet' },
  { field: 'deducted', label: 'Deducted', hue: 'coral' },
] as const;

export function CreditsCard({ days }: { days: PeriodTotals[] }) {
  const styles = useStyles();
  const { getHue } = useTheme();
  const family = useFamily();
  const isWeekly = days.length > MAX_DAILY_BAR_COUNT;
  const periods = isWeekly ? groupByWeek(days) : days;

  const listSegments = (totals: ActivityTotals) =>
    SERIES.map(({ field, label, hue }) => ({
      value: totals[field],
      text: `${label} ${formatNumber(totals[field])}`,
      color: getHue(hue).solid,
    }));

  const bars = periods.map((period) => {
    const segments = listSegments(period);
    const label = formatColumnLabel(period, periods.length);
    return { segments, label, tooltip: { title: formatPeriod(period), entries: segments } };
  });

  return (
    <AnalyticsCard
      type="chart"
      title={`${capitalizeText(family.currencyName)} in and out`}
      detail={isWeekly ? 'by week' : undefined}
    >
      <StackedBarChart summary={summarizeCredits(days, family)} bars={bars} />
      <View style={styles.legend}>
        {listSegments(sumActivity(days)).map(({ text, color }) => (
          <LegendItem key={color} text={text} color={color} />
        ))}
      </View>
    </AnalyticsCard>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
}));

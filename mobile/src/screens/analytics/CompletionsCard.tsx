import { LineChart } from '../../components/charts/LineChart';
import { sumActivity, type PeriodTotals } from '../../domain/analytics';
import { useTheme } from '../../theme/ThemeProvider';
import { AnalyticsCard } from './AnalyticsCard';
import {
  describeCompletionRate,
  formatColumnLabel,
  formatCompletionCount,
  formatPeriod,
  summarizeCompletions,
} from './analyticsText';

export function CompletionsCard({ days }: { days: PeriodTotals[] }) {
  const { colors } = useTheme();
  const points = days.map((day) => ({
    value: day.completionCount,
    label: formatColumnLabel(day, days.length),
    tooltip: {
      title: formatPeriod(day),
      entries: [{ text: formatCompletionCount(day.completionCount), color: colors.primary }],
    },
  }));

  return (
    <AnalyticsCard
      type="chart"
      title={formatCompletionCount(sumActivity(days).completionCount)}
      detail={describeCompletionRate(days)}
    >
      <LineChart summary={summarizeCompletions(days)} points={points} />
    </AnalyticsCard>
  );
}

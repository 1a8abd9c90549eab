import { View } from 'react-native';
import { Touchable } from '../../components/controls/Touchable';
import { ChildAvatar } from '../../components/display/ChildAvatar';
import { CoinAmount } from '../../components/display/CoinAmount';
import { ProgressBar } from '../../components/display/ProgressBar';
import { StatusPill } from '../../components/display/StatusPill';
import { Text } from '../../components/display/Text';
import { Card } from '../../components/layout/Card';
import { formatCredits, formatNumber, getCurrencyUnit } from '../../domain/currency';
import type { Child } from '../../domain/entities';
import { isDayFinished, type DayProgress } from '../../domain/taskItems';
import { useParentNavigation } from '../../navigation/types';
import type { ChildSummary } from '../../queries/children';
import { useFamily } from '../../queries/family';
import { useToday } from '../../queries/time';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeProvider';
import type { Tone } from '../../theme/tones';
import { describePause } from '../children/pauseText';
import { QuickActionButtons } from './QuickActionButtons';
import type { QuickAction } from './quickActions/types';

/** A higher balance gets a smaller font, so that it leaves room for the name. */
const MAX_LARGE_BALANCE = 999;

interface ChildCardProps {
  summary: ChildSummary;
  /** Gives the name a line of its own, with the balance and the day's status below it. */
  isStacked: boolean;
  onAction: (action: QuickAction) => void;
}

interface SummaryProps {
  child: Child;
  balance: number;
  dayText: string;
  status: { label: string; tone: Tone } | null;
}

function describeProgress({ doneCount, totalCount }: DayProgress): string {
  return totalCount === 0 ? 'Nothing due today' : `${doneCount} of ${totalCount} done today`;
}

function getStatus({ pendingCount, progress }: ChildSummary): SummaryProps['status'] {
  if (pendingCount > 0) return { label: `${formatNumber(pendingCount)} pending`, tone: 'warning' };
  return isDayFinished(progress) ? { label: 'All done', tone: 'success' } : null;
}

export function ChildCard({ summary, isStacked, onAction }: ChildCardProps) {
  const { child, balance, progress } = summary;
  const styles = useStyles();
  const { getHue } = useTheme();
  const navigation = useParentNavigation();
  const credits = formatCredits(balance.current, useFamily());
  const dayText = describePause(child, useToday()) ?? describeProgress(progress);
  const status = getStatus(summary);
  const Summary = isStacked ? StackedSummary : InlineSummary;

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={[child.name, credits, dayText, status?.label].filter(Boolean).join(', ')}
        accessibilityHint="Opens their history"
        feedback="fade"
        onPress={() => navigation.navigate('ChildDetail', { childId: child.id })}
        style={styles.summary}
      >
        <Summary child={child} balance={balance.current} dayText={dayText} status={status} />
      </Touchable>
      {progress.totalCount > 0 && (
        <ProgressBar
          accessibilityLabel={`${child.name}'s tasks today`}
          progress={progress.doneCount / progress.totalCount}
          color={getHue(child.color).solid}
        />
      )}
      <QuickActionButtons childName={child.name} onPress={onAction} />
    </Card>
  );
}

function InlineSummary({ child, balance, dayText, status }: SummaryProps) {
  const styles = useStyles();
  const currencyUnit = getCurrencyUnit(balance, useFamily());

  return (
    <View style={styles.row}>
      <ChildAvatar child={child} size={52} />
      <View style={styles.texts}>
        <View style={styles.wrappingRow}>
          <Text variant="sheetTitle">{child.name}</Text>
          {status && <StatusPill {...status} />}
        </View>
        <Text variant="footnote" color="textSecondary">
          {dayText}
        </Text>
      </View>
      <View style={styles.balance}>
        <CoinAmount amount={balance} size={balance <= MAX_LARGE_BALANCE ? 'large' : 'small'} />
        <Text variant="footnote" color="textSecondary">
          {currencyUnit}
        </Text>
      </View>
    </View>
  );
}

function StackedSummary({ child, balance, dayText, status }: SummaryProps) {
  const styles = useStyles();
  const currencyUnit = getCurrencyUnit(balance, useFamily());

  return (
    <>
      <View style={styles.row}>
        <ChildAvatar child={child} size={52} />
        <View style={styles.texts}>
          <Text variant="cardTitle" numberOfLines={2}>
            {child.name}
          </Text>
          <View style={styles.wrappingRow}>
            <CoinAmount amount={balance} size="medium" />
            <Text variant="footnote" color="textSecondary">
              {currencyUnit}
            </Text>
          </View>
        </View>
      </View>
      <View style={styles.wrappingRow}>
        <Text variant="footnote" color="textSecondary" style={styles.dayText}>
          {dayText}
        </Text>
        {status && <StatusPill {...status} />}
      </View>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { flexGrow: 1 },
  summary: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  texts: { flex: 1 },
  dayText: { flexGrow: 1, flexShrink: 1 },
  balance: { alignItems: 'flex-end' },
}));

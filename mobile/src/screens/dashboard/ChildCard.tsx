import { View } from 'react-native';
import { Touchable } from '../../components/controls/Touchable';
import { ChildAvatar } from '../../components/display/ChildAvatar';
import { CoinAmount } from '../../components/display/CoinAmount';
import { ProgressBar } from '../../components/display/ProgressBar';
import { StatusPill } from '../../components/display/StatusPill';
import { Text } from '../../components/display/Text';
import { Card } from '../../components/layout/Card';
import { formatCredits, formatNumber, getCurrencyUnit } from '../../domain/currency';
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

interface ChildCardProps {
  summary: ChildSummary;
  onAction: (action: QuickAction) => void;
}

function describeProgress({ doneCount, totalCount }: DayProgress): string {
  return totalCount === 0 ? 'Nothing due today' : `${doneCount} of ${totalCount} done today`;
}

function getStatus({ pendingCount, progress }: ChildSummary): { label: string; tone: Tone } | null {
  if (pendingCount > 0) return { label: `${formatNumber(pendingCount)} pending`, tone: 'warning' };
  return isDayFinished(progress) ? { label: 'All done', tone: 'success' } : null;
}

export function ChildCard({ summary, onAction }: ChildCardProps) {
  const { child, balance, progress } = summary;
  const styles = useStyles();
  const { getHue } = useTheme();
  const navigation = useParentNavigation();
  const family = useFamily();
  const dayText = describePause(child, useToday()) ?? describeProgress(progress);
  const status = getStatus(summary);
  const label = [child.name, formatCredits(balance.current, family), dayText, status?.label]
    .filter(Boolean)
    .join(', ');

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={label}
        accessibilityHint="Opens their history"
        feedback="fade"
        onPress={() => navigation.navigate('ChildDetail', { childId: child.id })}
        style={styles.summary}
      >
        <ChildAvatar child={child} size={52} />
        <View style={styles.texts}>
          <View style={styles.nameRow}>
            <Text variant="sheetTitle" numberOfLines={2} style={styles.name}>
              {child.name}
            </Text>
            {status && <StatusPill {...status} />}
          </View>
          <Text variant="footnote" color="textSecondary">
            {dayText}
          </Text>
        </View>
        <View style={styles.balance}>
          <CoinAmount amount={balance.current} size={balance.current < 1000 ? 'large' : 'small'} />
          <Text variant="footnote" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {getCurrencyUnit(balance.current, family)}
          </Text>
        </View>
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

const useStyles = createStyles(({ spacing }) => ({
  card: { flexGrow: 1, justifyContent: 'space-between' },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { flexShrink: 1 },
  balance: { alignItems: 'flex-end' },
}));

import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Text } from '../../components/display/Text';
import { Card } from '../../components/layout/Card';
import { canRetryFailure, describeFailure } from '../../domain/changeText';
import { formatElapsedTime } from '../../domain/dateText';
import { useFamily } from '../../queries/family';
import { useDismissFailedChange, useRetryFailedChange, type FailedChangeDetails } from '../../queries/sync';
import { useCurrentMinute } from '../../queries/time';
import { createStyles } from '../../theme/createStyles';
import { ChangeRow } from './ChangeRow';

export function FailedChangeCard({ failure }: { failure: FailedChangeDetails }) {
  const styles = useStyles();
  const family = useFamily();
  const now = useCurrentMinute();
  const retryChange = useRetryFailedChange();
  const dismissChange = useDismissFailedChange();

  return (
    <Card style={styles.card}>
      <View>
        <ChangeRow details={failure} subtitle={formatElapsedTime(failure.failedAt, now, family.timeZone)} />
        <Text color="textSecondary">{describeFailure(failure.code, family)}</Text>
      </View>
      <View style={styles.actions}>
        <Button
          label="Dismiss"
          variant="secondary"
          size="medium"
          onPress={() => dismissChange.mutate(failure.changeId)}
          style={styles.action}
        />
        {canRetryFailure(failure.code) && (
          <Button
            label="Retry"
            icon="refresh"
            variant="tinted"
            size="medium"
            onPress={() => retryChange.mutate(failure.changeId)}
            style={styles.action}
          />
        )}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { paddingTop: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
}));

import { View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Text } from '../../../components/display/Text';
import { useRetryFailedQueries } from '../../../queries/queryClient';
import { createStyles } from '../../../theme/createStyles';

/** Has no mascot, because the header has one. It also retries the header's queries, which show no error. */
export function GridError() {
  const styles = useStyles();
  const retryFailedQueries = useRetryFailedQueries();
  return (
    <View style={styles.container}>
      <Text role="heading" variant="sheetTitle" align="center">
        That didn't load
      </Text>
      <Text color="textSecondary" align="center">
        If it happens again, tell a parent.
      </Text>
      <Button label="Try again" icon="refresh" onPress={retryFailedQueries} style={styles.button} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.lg },
  button: { marginTop: spacing.md },
}));

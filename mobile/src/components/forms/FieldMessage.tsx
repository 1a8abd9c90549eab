import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

interface FieldMessageProps {
  error?: string;
  hint?: string;
}

/** The line below a field: its error, otherwise its hint. */
export function FieldMessage({ error, hint }: FieldMessageProps) {
  const styles = useStyles();

  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  if (error) {
    return (
      <View style={styles.error}>
        <Icon name="alert-circle" size={18} color="danger" />
        <Text role="alert" variant="footnote" color="danger" style={styles.errorText}>
          {error}
        </Text>
      </View>
    );
  }
  if (!hint) return null;
  return (
    <Text variant="footnote" color="textSecondary">
      {hint}
    </Text>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  error: { flexDirection: 'row', gap: spacing.xs },
  errorText: { flexShrink: 1 },
}));

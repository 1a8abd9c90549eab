import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/display/Text';
import { Card } from '../../components/layout/Card';
import { createStyles } from '../../theme/createStyles';

interface AnalyticsCardProps {
  title: string;
  detail?: string;
  /** Two cards share a row when each has at least the width of its type. */
  type: 'chart' | 'ranking';
  children: ReactNode;
}

export function AnalyticsCard({ title, detail, type, children }: AnalyticsCardProps) {
  const styles = useStyles();
  return (
    <Card style={[styles.card, styles[type]]}>
      <View style={styles.header}>
        <Text role="heading" variant="cardTitle">
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="footnote" color="textSecondary">
            {detail}
          </Text>
        )}
      </View>
      {children}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { flexGrow: 1, maxWidth: '100%' },
  chart: { flexBasis: 480 },
  ranking: { flexBasis: 320 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));

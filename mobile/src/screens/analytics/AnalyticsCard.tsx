import type { ReactNode } from 'react';
import { Card } from '../../components/layout/Card';
import { SectionHeading } from '../../components/layout/SectionHeading';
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
      <SectionHeading title={title} detail={detail} />
      {children}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { flexGrow: 1, flexShrink: 1, paddingTop: spacing.md },
  chart: { flexBasis: 480 },
  ranking: { flexBasis: 320 },
}));

import type { ReactNode } from 'react';
import { createStyles } from '../../theme/createStyles';
import { Card } from './Card';
import { RowGroup } from './RowGroup';

interface RowCardProps {
  children: ReactNode;
}

export function RowCard({ children }: RowCardProps) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <RowGroup>{children}</RowGroup>
    </Card>
  );
}

const useStyles = createStyles(() => ({
  card: { paddingVertical: 0 },
}));

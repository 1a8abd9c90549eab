import type { ReactNode } from 'react';
import { Text } from '../../components/display/Text';
import { Card } from '../../components/layout/Card';

interface FieldCardProps {
  title: string;
  children: ReactNode;
}

export function FieldCard({ title, children }: FieldCardProps) {
  return (
    <Card>
      <Text role="heading" variant="label">
        {title}
      </Text>
      {children}
    </Card>
  );
}

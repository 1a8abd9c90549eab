import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { HueName } from '../../domain/entities';
import { createStyles } from '../../theme/createStyles';
import type { IconName } from '../display/Icon';
import { ControlIconTile } from '../display/IconTile';
import { Text } from '../display/Text';
import { Card } from './Card';

export interface InfoCardProps {
  icon: IconName;
  hue: HueName;
  title: string;
  paragraphs: string[];
  children?: ReactNode;
}

export function InfoCard({ icon, hue, title, paragraphs, children }: InfoCardProps) {
  const styles = useStyles();
  return (
    <Card>
      <View style={styles.header}>
        <ControlIconTile icon={icon} hue={hue} />
        <Text role="heading" variant="cardTitle" style={styles.title}>
          {title}
        </Text>
      </View>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} color="textSecondary">
          {paragraph}
        </Text>
      ))}
      {children}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
}));

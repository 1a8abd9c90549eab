import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { Text } from '../display/Text';

interface SectionHeadingProps {
  title: string;
  /** A count or a short summary at the right edge. */
  detail?: string | number;
  leading?: ReactNode;
}

export function SectionHeading({ title, detail, leading }: SectionHeadingProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {leading}
      <Text role="heading" variant="cardTitle" style={styles.title}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="footnote" color="textSecondary">
          {detail}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingHorizontal: 2,
  },
  title: { flex: 1 },
}));

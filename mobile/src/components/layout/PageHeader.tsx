import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { IconButton } from '../controls/IconButton';
import { Text } from '../display/Text';

interface PageHeaderProps {
  title?: string;
  subtitle?: string;
  action?: ReactNode;
  onBack?: () => void;
  onClose?: () => void;
}

/** Has a large title on a tab, and a smaller one beside a Back or Close button. */
export function PageHeader({ title, subtitle, action, onBack, onClose }: PageHeaderProps) {
  const styles = useStyles();
  const isTopLevel = !onBack && !onClose;

  return (
    <View style={styles.header}>
      {onBack && <IconButton icon="chevron-back" accessibilityLabel="Back" onPress={onBack} />}
      {onClose && <IconButton icon="close" accessibilityLabel="Close" onPress={onClose} />}
      <View style={styles.texts}>
        {title !== undefined && (
          <Text role="heading" variant={isTopLevel ? 'screenTitle' : 'sheetTitle'} numberOfLines={2}>
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text variant="footnote" color="textSecondary" numberOfLines={2} maxFontSizeMultiplier={1.5}>
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const useStyles = createStyles(({ spacing, touchSize }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: touchSize.icon },
  texts: { flex: 1 },
  action: { maxWidth: '55%' },
}));

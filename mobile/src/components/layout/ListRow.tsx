import type { ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';
import type { ColorName } from '../../theme/buildTheme';
import { createStyles } from '../../theme/createStyles';
import { useIsCompact } from '../../theme/useIsCompact';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

interface ListRowProps extends Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  title: string;
  titleColor?: ColorName;
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** The current value of a setting, shown before the chevron. */
  value?: string;
  trailing?: ReactNode;
  /** Moves `trailing` below the texts in a compact window, where it would leave them no room. */
  isTrailingWide?: boolean;
  hasChevron?: boolean;
  onPress?: () => void;
  isDisabled?: boolean;
  /** Replaces the label that a pressable row takes from its text. */
  accessibilityLabel?: string;
}

/** Has no horizontal padding: its card or sheet supplies that. */
export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  value,
  trailing,
  isTrailingWide = false,
  hasChevron = false,
  onPress,
  isDisabled = false,
  accessibilityLabel,
  ...accessibilityProps
}: ListRowProps) {
  const styles = useStyles();
  const isStacked = useIsCompact() && isTrailingWide;
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text variant="label" color={titleColor}>
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text variant="footnote" color="textSecondary">
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
        {isStacked && <View style={styles.stackedTrailing}>{trailing}</View>}
      </View>
      {value !== undefined && (
        <Text variant="footnote" color="textSecondary" align="right" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      )}
      {!isStacked && trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      feedback="fade"
      onPress={() => onPress()}
      style={styles.row}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStyles(({ spacing, touchSize }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: touchSize.primaryAction,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  stackedTrailing: { alignItems: 'flex-start', marginTop: spacing.xs },
  value: { maxWidth: '45%' },
}));

import { createStyles } from '../../theme/createStyles';
import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';
import { useButtonColors, type ButtonVariant } from './buttonVariants';
import { Touchable } from './Touchable';

interface PillButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

/** The compact action of a header or row. Text variants have no padding, so they align with the page edge. */
export function PillButton({
  label,
  onPress,
  variant = 'secondary',
  icon,
  trailingIcon,
  accessibilityLabel = label,
}: PillButtonProps) {
  const styles = useStyles();
  const { foreground, backgroundColor } = useButtonColors(variant);
  const isFilled = backgroundColor !== undefined;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.pill, isFilled && styles.filled, { backgroundColor }]}
    >
      {icon && <Icon name={icon} color={variant === 'secondary' ? 'primary' : foreground} />}
      <Text
        variant={isFilled ? 'smallLabel' : 'label'}
        color={foreground}
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={foreground} />}
    </Touchable>
  );
}

const useStyles = createStyles(({ radius, spacing, touchSize }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: touchSize.icon,
    maxWidth: '100%',
    minHeight: touchSize.icon,
    borderRadius: radius.full,
  },
  filled: { paddingHorizontal: spacing.md + 2 },
  label: { flexShrink: 1 },
}));

import { createStyles } from '../../theme/createStyles';
import { Icon, type IconName } from '../display/Icon';
import { useButtonColors, type ButtonVariant } from './buttonVariants';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: ButtonVariant;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'secondary',
  isDisabled = false,
}: IconButtonProps) {
  const styles = useStyles();
  const { foreground, backgroundColor } = useButtonColors(variant);

  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor }]}
    >
      <Icon name={icon} size={22} color={isDisabled ? 'disabled' : foreground} />
    </Touchable>
  );
}

const useStyles = createStyles(({ radius, touchSize }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: touchSize.icon,
    height: touchSize.icon,
    borderRadius: radius.full,
  },
}));

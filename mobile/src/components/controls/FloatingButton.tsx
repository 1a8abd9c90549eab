import { createStyles } from '../../theme/createStyles';
import { Button } from './Button';

/** The bottom padding with which the end of a list scrolls clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 96;

interface FloatingButtonProps {
  label: string;
  onPress: () => void;
}

/** The "add" action of a list, for the `floatingAction` of a `Page`. */
export function FloatingButton({ label, onPress }: FloatingButtonProps) {
  const styles = useStyles();
  return <Button label={label} icon="add" onPress={onPress} style={styles.button} />;
}

const useStyles = createStyles(({ radius, shadows, spacing }) => ({
  button: {
    alignSelf: 'flex-end',
    paddingRight: spacing.xl,
    borderRadius: radius.full,
    boxShadow: shadows.floating,
  },
}));

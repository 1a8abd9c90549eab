import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../../theme/createStyles';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** `scale` suits buttons and cards; `fade` suits full-width rows. */
  feedback?: 'scale' | 'fade';
}

/** The base of every control: a button by default, with a visible pressed state. */
export function Touchable({ style, feedback = 'scale', role = 'button', ...pressableProps }: TouchableProps) {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && styles[feedback]]}
      {...pressableProps}
    />
  );
}

const useStyles = createStyles(() => ({
  scale: { opacity: 0.8, transform: [{ scale: 0.97 }] },
  fade: { opacity: 0.55 },
}));

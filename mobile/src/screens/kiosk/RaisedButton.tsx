import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../../theme/createStyles';

const EDGE_HEIGHT = 5;

interface RaisedButtonProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A thick button on a scene, which moves down while it is pressed. */
export function RaisedButton({ style, ...pressableProps }: RaisedButtonProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.button, style, pressed ? styles.pressed : styles.raised]}
      {...pressableProps}
    />
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.childTile,
    backgroundColor: colors.surface,
  },
  raised: { boxShadow: `0 ${EDGE_HEIGHT}px 0 ${colors.sceneControl}` },
  pressed: { transform: [{ translateY: EDGE_HEIGHT }] },
}));

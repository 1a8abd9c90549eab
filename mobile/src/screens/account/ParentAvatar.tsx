import { View } from 'react-native';
import { Text } from '../../components/display/Text';
import { createStyles } from '../../theme/createStyles';

const INITIAL_SCALE = 0.46;

/** A disc with the first character of `name`. */
export function ParentAvatar({ name, size }: { name: string; size: number }) {
  const styles = useStyles();
  const [initial] = name.toUpperCase();

  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      <Text
        allowFontScaling={false}
        variant="display"
        color="primary"
        style={{ fontSize: size * INITIAL_SCALE, lineHeight: size * INITIAL_SCALE * 1.25 }}
      >
        {initial}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.primaryTint,
  },
}));

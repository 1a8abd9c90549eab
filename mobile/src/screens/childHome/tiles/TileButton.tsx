import { View } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import { Icon, type IconName } from '../../../components/display/Icon';
import { createStyles } from '../../../theme/createStyles';
import { useChildHome } from '../ChildHomeProvider';

interface TileButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
}

/** A round button on a tile. The touch target is larger than the visible circle. */
export function TileButton({ icon, accessibilityLabel, onPress }: TileButtonProps) {
  const styles = useStyles();
  const isLarge = useChildHome().displayMode === 'preReader';
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.target}>
      <View style={[styles.circle, isLarge && styles.largeCircle]}>
        <Icon name={icon} size={isLarge ? 26 : 18} color="primary" />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, touchSize }) => ({
  target: { padding: 6 },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 32,
    height: 32,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
  largeCircle: { width: touchSize.control, height: touchSize.control },
}));

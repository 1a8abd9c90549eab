import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '../../components/display/Text';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeProvider';

const SIZE = 136;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: 52, strokeWidth: 10, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

interface CountdownRingProps {
  remainingSeconds: number;
  totalSeconds: number;
}

/** Shows a wait to a child who cannot read yet. The text beside it serves screen readers. */
export function CountdownRing({ remainingSeconds, totalSeconds }: CountdownRingProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const arcLength = (CIRCUMFERENCE * remainingSeconds) / totalSeconds;

  return (
    <View aria-hidden style={styles.disc}>
      <View style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING} stroke={colors.primaryTint} />
          <Circle
            {...RING}
            stroke={colors.primary}
            strokeDasharray={[arcLength, CIRCUMFERENCE]}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <Text variant="display">{remainingSeconds}</Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE,
    height: SIZE,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
  ring: { position: 'absolute', inset: 0, transform: [{ rotate: '-90deg' }] },
}));

import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider';

const STAR_PATH = 'M12 5.6l1.75 3.75 4.1.5-3.03 2.82.8 4.06L12 14.72l-3.62 2.01.8-4.06-3.03-2.82 4.1-.5z';

interface CoinProps {
  size?: number;
}

export function Coin({ size = 18 }: CoinProps) {
  const { coin, colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Circle cx={12} cy={12.3} r={11.7} fill={coin.edge} />
      <Circle cx={12} cy={11.3} r={11.3} fill={coin.fill} />
      <Path d={STAR_PATH} fill={colors.onScene} stroke={colors.onScene} strokeLinejoin="round" />
    </Svg>
  );
}

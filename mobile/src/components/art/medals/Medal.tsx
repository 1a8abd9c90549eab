import { memo } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import type { BadgeId } from '../../../domain/badges';
import type { Theme } from '../../../theme/buildTheme';
import { useTheme } from '../../../theme/ThemeProvider';
import { EMBLEM_COLORS } from './emblems';
import { MEDAL_DESIGNS } from './medalDesigns';

const RIBBONS_PATH = 'M-22 24-34 54-22 52-15 62-2 32ZM22 24 34 54 22 52 15 62 2 32Z';
const SPARKLE_PATH = 'M49-49q0 8 8 8-8 0-8 8 0-8-8-8 8 0 8-8ZM-50 30q0 6 6 6-6 0-6 6 0-6-6-6 6 0 6-6Z';

function getLockedColors({ colors }: Theme) {
  const { disabled, inputBorder, border, surfaceVariant } = colors;
  return {
    rim: border,
    edge: border,
    ribbon: border,
    face: surfaceVariant,
    emblem: {
      white: disabled,
      gold: disabled,
      darkGold: inputBorder,
      green: disabled,
      paleBlue: disabled,
      blue: inputBorder,
      pink: inputBorder,
      dark: surfaceVariant,
    },
  };
}

interface MedalProps {
  badgeId: BadgeId;
  size: number;
  isLocked?: boolean;
}

export const Medal = memo(function Medal({ badgeId, size, isLocked = false }: MedalProps) {
  const theme = useTheme();
  const { shape, metal, hue, Emblem } = MEDAL_DESIGNS[badgeId];
  const { solid } = theme.getHue(hue);
  const colors = isLocked
    ? getLockedColors(theme)
    : { ...metal, ribbon: solid, face: solid, emblem: EMBLEM_COLORS };

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-58 -50 116 116">
        <G strokeLinecap="round" strokeLinejoin="round">
          <Path d={RIBBONS_PATH} fill={colors.ribbon} stroke={colors.ribbon} strokeWidth={4} />
          <Path
            d={shape.outerPath}
            transform="translate(0 3.5)"
            fill={colors.edge}
            stroke={colors.edge}
            strokeWidth={6}
          />
          <Path d={shape.outerPath} fill={colors.rim} stroke={colors.rim} strokeWidth={6} />
          <Path
            d={shape.innerPath}
            transform="scale(0.85)"
            fill={colors.face}
            stroke={colors.edge}
            strokeWidth={3}
          />
          <Emblem colors={colors.emblem} />
          {!isLocked && <Path d={SPARKLE_PATH} fill={EMBLEM_COLORS.gold} />}
        </G>
      </Svg>
    </View>
  );
});

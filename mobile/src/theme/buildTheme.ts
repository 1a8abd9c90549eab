import type { HueName, ThemeName } from '../domain/entities';
import { LAYOUT, RADIUS, SPACING, TOUCH_SIZE } from './metrics';
import {
  COIN_COLORS,
  HUE_COLORS,
  NEUTRAL_COLORS,
  SCENE_COLORS,
  SHADOWS,
  STATUS_COLORS,
  THEME_COLORS,
} from './palette';
import { TEXT_STYLES } from './typography';

export type ColorScheme = 'light' | 'dark';

export const DEFAULT_THEME_NAME: ThemeName = 'berry';

export function buildTheme(name: ThemeName, colorScheme: ColorScheme) {
  return {
    name,
    colorScheme,
    colors: {
      ...NEUTRAL_COLORS[colorScheme],
      ...STATUS_COLORS[colorScheme],
      ...THEME_COLORS[name][colorScheme],
      onScene: SCENE_COLORS.text,
      sceneControl: SCENE_COLORS.control,
    },
    gradient: THEME_COLORS[name].headerGradient,
    coin: COIN_COLORS,
    shadows: SHADOWS[colorScheme],
    getHue: (hueName: HueName) => ({ solid: HUE_COLORS[hueName].solid, ...HUE_COLORS[hueName][colorScheme] }),
    spacing: SPACING,
    radius: RADIUS,
    touchSize: TOUCH_SIZE,
    layout: LAYOUT,
    textStyles: TEXT_STYLES,
  };
}

export type Theme = ReturnType<typeof buildTheme>;
export type ColorName = keyof Theme['colors'];

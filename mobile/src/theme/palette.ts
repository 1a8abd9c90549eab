export const NEUTRAL_COLORS = {
  light: {
    background: '#FBF7F4',
    surface: '#FFFFFF',
    surfaceVariant: '#F4EDE9',
    border: '#EADFDA',
    inputBorder: '#94858A',
    text: '#2B2226',
    textSecondary: '#6A5C61',
    surfaceRaised: '#FFFFFF',
    disabled: '#B0AAA8',
    backdrop: 'rgba(43, 34, 38, 0.52)',
  },
  dark: {
    background: '#181315',
    surface: '#251E21',
    surfaceVariant: '#31282C',
    border: '#3E3338',
    inputBorder: '#87787E',
    text: '#F8F0F2',
    textSecondary: '#C0B0B6',
    surfaceRaised: '#493C42',
    disabled: '#5E5458',
    backdrop: 'rgba(0, 0, 0, 0.64)',
  },
};

export const STATUS_COLORS = {
  light: {
    success: '#17753A',
    successTint: '#E3F5E9',
    warning: '#9A4D06',
    warningTint: '#FDF0DC',
    danger: '#C22626',
    dangerTint: '#FDEAEA',
    onDanger: '#FFFFFF',
  },
  dark: {
    success: '#63DB8E',
    successTint: '#16321F',
    warning: '#FBC450',
    warningTint: '#3A2C10',
    danger: '#FA8A8A',
    dangerTint: '#3D1C1C',
    onDanger: '#360C0C',
  },
};

export const THEME_COLORS = {
  berry: {
    light: { primary: '#A3245A', primaryTint: '#FBE4ED', onPrimary: '#FFFFFF' },
    dark: { primary: '#F59BBF', primaryTint: '#43202F', onPrimary: '#33101F' },
    headerGradient: ['#8A1F5C', '#CC3069'],
  },
  ocean: {
    light: { primary: '#0B6694', primaryTint: '#DDF0FA', onPrimary: '#FFFFFF' },
    dark: { primary: '#7FCDF5', primaryTint: '#16303F', onPrimary: '#072433' },
    headerGradient: ['#0A4A85', '#0B7AAD'],
  },
  forest: {
    light: { primary: '#22703F', primaryTint: '#E0F3E4', onPrimary: '#FFFFFF' },
    dark: { primary: '#8ADBA3', primaryTint: '#1B3524', onPrimary: '#0C2915' },
    headerGradient: ['#14543F', '#268246'],
  },
  sunset: {
    light: { primary: '#AD420D', primaryTint: '#FDE9DB', onPrimary: '#FFFFFF' },
    dark: { primary: '#FDB285', primaryTint: '#412617', onPrimary: '#361505' },
    headerGradient: ['#A12645', '#C94A14'],
  },
  space: {
    light: { primary: '#4B3FC4', primaryTint: '#E9E7FC', onPrimary: '#FFFFFF' },
    dark: { primary: '#B5AEFB', primaryTint: '#2A2650', onPrimary: '#191447' },
    headerGradient: ['#1C1657', '#4B3FC4'],
  },
  candy: {
    light: { primary: '#8A35B8', primaryTint: '#F4E5FC', onPrimary: '#FFFFFF' },
    dark: { primary: '#DDAAF8', primaryTint: '#382247', onPrimary: '#2B0E3B' },
    headerGradient: ['#7A35C4', '#C0369B'],
  },
} as const;

export const HUE_COLORS = {
  coral: {
    solid: '#E84D4D',
    light: { tint: '#FFE7E4', text: '#B3262B' },
    dark: { tint: '#42201F', text: '#FFA9A3' },
  },
  orange: {
    solid: '#E2680F',
    light: { tint: '#FFEAD6', text: '#A04408' },
    dark: { tint: '#402713', text: '#FFBA80' },
  },
  gold: {
    solid: '#BF8300',
    light: { tint: '#FFF2C9', text: '#805600' },
    dark: { tint: '#3A2E10', text: '#F8D36B' },
  },
  green: {
    solid: '#2F9E4F',
    light: { tint: '#DFF5DF', text: '#1C6E35' },
    dark: { tint: '#1A3420', text: '#93E0A5' },
  },
  teal: {
    solid: '#0E9C9C',
    light: { tint: '#D7F4F1', text: '#0A6A6B' },
    dark: { tint: '#133434', text: '#7FE0DA' },
  },
  blue: {
    solid: '#2E86E6',
    light: { tint: '#DFEDFF', text: '#195CAD' },
    dark: { tint: '#1A2C45', text: '#9CC8FF' },
  },
  violet: {
    solid: '#8560EA',
    light: { tint: '#ECE5FF', text: '#5E3BC0' },
    dark: { tint: '#2D2449', text: '#C6B3FF' },
  },
  pink: {
    solid: '#E04C97',
    light: { tint: '#FFE3F1', text: '#AD1F69' },
    dark: { tint: '#421F32', text: '#FFA6D1' },
  },
};

export const COIN_COLORS = { fill: '#FFC838', edge: '#E59A00', text: '#4A2E00' };

/** Colours drawn over a theme's gradient or a solid hue, the same in light and dark. */
export const SCENE_COLORS = { text: '#FFFFFF', control: 'rgba(0, 0, 0, 0.24)' };

/** `boxShadow` values. In dark, borders separate resting surfaces instead. */
export const SHADOWS = {
  light: {
    card: '0 2px 8px rgba(74, 40, 52, 0.05)',
    thumb: '0 1px 3px rgba(43, 34, 38, 0.18)',
    floating: '0 6px 16px rgba(43, 34, 38, 0.24)',
  },
  dark: { card: undefined, thumb: undefined, floating: '0 6px 16px rgba(0, 0, 0, 0.5)' },
};

export const THEME_NAMES = Object.keys(THEME_COLORS) as (keyof typeof THEME_COLORS)[];
export const HUE_NAMES = Object.keys(HUE_COLORS) as (keyof typeof HUE_COLORS)[];

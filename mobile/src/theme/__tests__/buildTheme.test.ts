import { buildTheme, type ColorName } from '../buildTheme';
import { THEME_NAMES } from '../palette';
import { TONE_COLORS } from '../tones';

// Font files cannot be imported outside a React Native preset.
jest.mock('../typography', () => ({ TEXT_STYLES: {} }));

const MIN_TEXT_CONTRAST = 4.5;

const TEXT_PAIRS: { foreground: ColorName; background: ColorName }[] = [
  ...Object.values(TONE_COLORS),
  { foreground: 'textSecondary', background: 'background' },
  { foreground: 'textSecondary', background: 'border' },
  { foreground: 'primary', background: 'background' },
  { foreground: 'primary', background: 'surfaceRaised' },
  { foreground: 'danger', background: 'background' },
  { foreground: 'onPrimary', background: 'primary' },
  { foreground: 'onDanger', background: 'danger' },
];

/** Returns the WCAG relative luminance of a `#RRGGBB` colour. */
function computeLuminance(color: string): number {
  const readChannel = (offset: number) => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * readChannel(1) + 0.7152 * readChannel(3) + 0.0722 * readChannel(5);
}

function computeContrast(foreground: string, background: string): number {
  const luminances = [foreground, background].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'] as const)('buildTheme in %s', (colorScheme) => {
  it.each(THEME_NAMES)('gives text in the %s theme WCAG AA contrast', (themeName) => {
    const { colors } = buildTheme(themeName, colorScheme);

    const failingPairs = TEXT_PAIRS.filter(
      ({ foreground, background }) =>
        computeContrast(colors[foreground], colors[background]) < MIN_TEXT_CONTRAST,
    );

    expect(failingPairs).toEqual([]);
  });
});

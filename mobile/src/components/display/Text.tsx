import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import type { ColorName } from '../../theme/buildTheme';
import { useTheme } from '../../theme/ThemeProvider';
import type { TextVariant } from '../../theme/typography';

const DEFAULT_MAX_FONT_SCALE = 2;

/** Display sizes are already large, so they follow the system font scale less far. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  balance: 1.1,
  display: 1.2,
  screenTitle: 1.4,
  sheetTitle: 1.6,
};

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function Text({ variant = 'body', color = 'text', align, style, ...textProps }: TextProps) {
  const { colors, textStyles } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[textStyles[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}

import { Fredoka_500Medium } from '@expo-google-fonts/fredoka/500Medium';
import { Fredoka_600SemiBold } from '@expo-google-fonts/fredoka/600SemiBold';
import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';

export const FONT_SOURCES = {
  Fredoka_500Medium,
  Fredoka_600SemiBold,
  Nunito_500Medium,
  Nunito_600SemiBold,
  Nunito_700Bold,
};

function defineTextStyle(fontFamily: keyof typeof FONT_SOURCES, fontSize: number, lineHeight: number) {
  return { fontFamily, fontSize, lineHeight };
}

export const TEXT_STYLES = {
  balance: defineTextStyle('Fredoka_600SemiBold', 64, 68),
  display: defineTextStyle('Fredoka_600SemiBold', 36, 42),
  screenTitle: defineTextStyle('Fredoka_600SemiBold', 28, 34),
  sheetTitle: defineTextStyle('Fredoka_600SemiBold', 22, 28),
  cardTitle: defineTextStyle('Fredoka_500Medium', 18, 24),
  amount: defineTextStyle('Fredoka_600SemiBold', 18, 24),
  button: defineTextStyle('Nunito_700Bold', 17, 23),
  body: defineTextStyle('Nunito_500Medium', 16, 22),
  label: defineTextStyle('Nunito_700Bold', 16, 22),
  footnote: defineTextStyle('Nunito_600SemiBold', 14, 19),
  smallLabel: defineTextStyle('Nunito_700Bold', 14, 19),
  caption: defineTextStyle('Nunito_700Bold', 13, 18),
};

export type TextVariant = keyof typeof TEXT_STYLES;

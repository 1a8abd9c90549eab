import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { FONT_SOURCES } from './typography';

/** Loads the text and icon fonts, and returns whether loading has ended. After a failure, text uses the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({ ...FONT_SOURCES, ...Ionicons.font, ...MaterialCommunityIcons.font });
  return isLoaded || error !== null;
}

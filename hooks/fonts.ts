// Each font is imported by its own path, so that the bundle contains only the ones in use.
import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Outfit_500Medium } from '@expo-google-fonts/outfit/500Medium';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { Outfit_700Bold } from '@expo-google-fonts/outfit/700Bold';
import { useFonts } from 'expo-font';

import { fonts } from '@/constants/typography';

const FONT_SOURCES = {
  [fonts.regular]: Outfit_400Regular,
  [fonts.medium]: Outfit_500Medium,
  [fonts.semiBold]: Outfit_600SemiBold,
  [fonts.bold]: Outfit_700Bold,
};

/** Also true after a failure, when text falls back to the system font. */
export function useAreFontsReady(): boolean {
  const [isLoaded, error] = useFonts(FONT_SOURCES);

  return isLoaded || error !== null;
}

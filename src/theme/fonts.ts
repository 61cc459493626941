import { Cinzel_700Bold } from '@expo-google-fonts/cinzel/700Bold';
import { CrimsonPro_500Medium } from '@expo-google-fonts/crimson-pro/500Medium';
import { CrimsonPro_700Bold } from '@expo-google-fonts/crimson-pro/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { MaterialSymbols_400Regular } from '@expo-google-fonts/material-symbols/400Regular';

/** Imported by weight, so that the bundle carries only these files. */
export const FONT_FILES = {
  Cinzel_700Bold,
  CrimsonPro_500Medium,
  CrimsonPro_700Bold,
  Inter_400Regular,
  Inter_600SemiBold,
  MaterialSymbols_400Regular,
};

export type FontName = keyof typeof FONT_FILES;

export const ICON_FONT: FontName = 'MaterialSymbols_400Regular';

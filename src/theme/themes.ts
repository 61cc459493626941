import type { ThemeName } from '@domain/settings';
import { ADVENTURER_COLORS, TRADER_COLORS, type Colors } from './colors';
import { typeScale, type TypeScale } from './typography';

export interface Theme {
  scheme: 'dark' | 'light';
  colors: Colors;
  type: TypeScale;
  radius: { card: number; control: number };
  hasDoubleRule: boolean;
  /** A `boxShadow` that darkens the page's edges. */
  pageShade?: string;
}

export const THEMES: Record<ThemeName, Theme> = {
  trader: {
    scheme: 'dark',
    colors: TRADER_COLORS,
    type: typeScale({
      regular: 'Inter_400Regular',
      bold: 'Inter_600SemiBold',
      heading: 'Inter_600SemiBold',
      textScale: 1,
    }),
    radius: { card: 16, control: 12 },
    hasDoubleRule: false,
  },
  adventurer: {
    scheme: 'light',
    colors: ADVENTURER_COLORS,
    type: typeScale({
      regular: 'CrimsonPro_500Medium',
      bold: 'CrimsonPro_700Bold',
      heading: 'Cinzel_700Bold',
      textScale: 1.12,
    }),
    radius: { card: 6, control: 4 },
    hasDoubleRule: true,
    pageShade: 'inset 0 0 56px rgba(150, 108, 40, 0.38)',
  },
};

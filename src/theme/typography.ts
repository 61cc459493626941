import type { TextStyle } from 'react-native';
import type { FontName } from './fonts';

interface Typefaces {
  regular: FontName;
  bold: FontName;
  heading: FontName;
  /** Evens out a text face whose letters are small for their size. */
  textScale: number;
}

export function typeScale({ regular, bold, heading, textScale }: Typefaces) {
  const text = (fontFamily: FontName, size: number, lineHeight: number) =>
    ({ fontFamily, fontSize: Math.round(size * textScale), lineHeight }) satisfies TextStyle;
  const figures = (size: number, lineHeight: number) =>
    ({ ...text(bold, size, lineHeight), fontVariant: ['tabular-nums'] }) satisfies TextStyle;

  return {
    display: figures(36, 44),
    figure: figures(18, 24),
    amount: figures(15, 20),
    title: { fontFamily: heading, fontSize: 22, lineHeight: 30 },
    heading: { fontFamily: heading, fontSize: 16, lineHeight: 22 },
    overline: {
      fontFamily: heading,
      fontSize: 12,
      lineHeight: 16,
      letterSpacing: 0.8,
      textTransform: 'uppercase',
    },
    body: text(regular, 15, 21),
    strong: text(bold, 15, 20),
    label: text(bold, 13, 18),
    caption: text(regular, 12.4, 17),
    tiny: text(bold, 11, 14),
  } satisfies Record<string, TextStyle>;
}

export type TypeScale = ReturnType<typeof typeScale>;
export type TextVariant = keyof TypeScale;

import { Text } from 'react-native';
import { ICON_FONT, useTheme, type Tone } from '@/theme';
import { GLYPHS, type IconName } from './glyphs';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration only: whatever holds an icon carries the label. */
export function Icon({ name, size = 24, tone = 'muted' }: IconProps) {
  const color = useTheme().colors[tone];
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={{
        fontFamily: ICON_FONT,
        fontSize: size,
        lineHeight: size,
        width: size,
        color,
        userSelect: 'none',
      }}
    >
      {String.fromCharCode(GLYPHS[name])}
    </Text>
  );
}

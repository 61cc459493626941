import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/theme';

/** A tick whose long arm is a quill. */
export function Logo({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Path d="M90 8C62 11 44 29 44 58l4 4c14-1 24-7 30-17l-10-1 15-8c4-8 6-17 7-28Z" fill={colors.primary} />
      <Path d="M46 62 72 27" stroke={colors.background} strokeWidth={2.5} strokeLinecap="round" />
      <Path
        d="M11 66l17 20 17-23"
        fill="none"
        stroke={colors.gain}
        strokeWidth={8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

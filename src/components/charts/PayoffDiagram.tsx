import { View } from 'react-native';
import Svg, { Line, Polygon, Polyline, Text as SvgText } from 'react-native-svg';
import { max, min, ONE, plotAmount, unitsText, type Units } from '@domain/money/decimal';
import { valueAtExpiry, type Payoff, type Position } from '@domain/options/payoff';
import { useWidth } from '@/hooks/useWidth';
import { asTyped, formatPrice } from '@/lib/numbers';
import { useTheme } from '@/theme';

interface PayoffDiagramProps {
  position: Position;
  payoff: Payoff;
  label: string;
}

const PLOT_HEIGHT = 76;
const MARGIN = 3;
const AXIS_HEIGHT = 20;
const CHARACTER_WIDTH = 8;

/** The payoff is straight between strikes and breakevens, so joining those points draws it exactly. */
export function PayoffDiagram({ position, payoff: { strikes, breakevens }, label }: PayoffDiagramProps) {
  const { colors, type } = useTheme();
  const { width, onLayout } = useWidth();

  const marks = [...strikes, ...breakevens];
  const [lowest, highest] = marks.length > 0 ? [marks.reduce(min), marks.reduce(max)] : [0n, 0n];
  const reach = max((highest - lowest) / 3n, highest === lowest ? highest / 10n : 0n) || ONE;
  const [left, right] = [max(lowest - reach, 0n), highest + reach];
  const corners = [left, ...marks, right]
    .sort((a, b) => Number(a - b))
    .map((price) => ({ price, value: plotAmount(valueAtExpiry(position, price)) }));

  const top = Math.max(0, ...corners.map(({ value }) => value));
  const bottom = Math.min(0, ...corners.map(({ value }) => value));
  const x = (price: Units) => (Number(price - left) / Number(right - left)) * width;
  const y = (value: number) => MARGIN + ((top - value) / (top - bottom || 1)) * PLOT_HEIGHT;
  const outline = (clamp: (value: number) => number) =>
    corners.map(({ price, value }) => `${x(price)},${y(clamp(value))}`).join(' ');
  const area = (side: typeof Math.max) => `0,${y(0)} ${outline((value) => side(value, 0))} ${width},${y(0)}`;

  const ticks =
    strikes.length > 0
      ? strikes.map((strike) => ({ at: x(strike), text: asTyped(unitsText(strike)) }))
      : breakevens.map((price) => ({ at: x(price), text: formatPrice(price, 2) }));

  return (
    <View accessible role="img" aria-label={label} onLayout={onLayout}>
      <Svg width={width} height={PLOT_HEIGHT + MARGIN + AXIS_HEIGHT}>
        <Polygon points={area(Math.max)} fill={colors.gain} fillOpacity={0.22} />
        <Polygon points={area(Math.min)} fill={colors.loss} fillOpacity={0.18} />
        <Line
          x1={0}
          x2={width}
          y1={y(0)}
          y2={y(0)}
          stroke={colors.muted}
          strokeOpacity={0.5}
          strokeDasharray={[3, 3]}
        />
        <Polyline
          points={outline(Number)}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        {spreadApart(ticks, width).map(({ at, text }) => (
          <SvgText
            key={text}
            x={at}
            y={PLOT_HEIGHT + AXIS_HEIGHT}
            textAnchor="middle"
            fill={colors.muted}
            fontFamily={type.caption.fontFamily}
            fontSize={type.caption.fontSize}
          >
            {text}
          </SvgText>
        ))}
      </Svg>
    </View>
  );
}

/** Nudges a label that would touch its neighbour, and leaves out one that would have to move too far. */
function spreadApart(ticks: { at: number; text: string }[], width: number) {
  let taken = 0;
  return ticks.flatMap(({ at, text }) => {
    const half = (text.length * CHARACTER_WIDTH) / 2 + 2;
    const placed = Math.max(at, taken + half);
    if (placed - at > half || placed + half > width) return [];
    taken = placed + half;
    return { at: placed, text };
  });
}

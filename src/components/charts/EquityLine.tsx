import { memo, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { LinearGradient, Stop } from 'react-native-svg';
import { equityCurve } from '@domain/insights/overview';
import { max, min, plotAmount } from '@domain/money/decimal';
import type { Entry } from '@domain/trades/entry';
import { Column, Row, Text } from '@/components/common';
import { useMoney } from '@/hooks/useMoney';
import { useWidth } from '@/hooks/useWidth';
import { themedStyles, useTheme } from '@/theme';
import { BARE_CHART } from './bareChart';
import { thinOut } from './thinOut';

interface EquityLineProps {
  entries: readonly Entry[];
  height: number;
  showsRange?: boolean;
}

const MAX_POINTS = 120;
const SCALE = 100;
const TOP_PADDING = 10;

/** Cumulative P&L from zero, a point per closed trade. Draws nothing without one. */
export const EquityLine = memo(function EquityLine({ entries, height, showsRange }: EquityLineProps) {
  const { t } = useTranslation();
  const { pnl } = useMoney();
  const { colors } = useTheme();
  const styles = useStyles();
  const { width, onLayout } = useWidth();
  const gradientId = useId();

  const { values } = equityCurve(entries);
  if (values.length < 2) return null;
  const points = thinOut(values, MAX_POINTS);
  const [low, high, end] = [points.reduce(min), points.reduce(max), points.at(-1) ?? 0n];
  const scaleValue = (value: bigint) => (plotAmount(value - low) / (plotAmount(high - low) || 1)) * SCALE;
  const color = end < 0n ? colors.loss : colors.gain;
  const trades = t('common.tradeCount', { count: values.length - 1 });

  return (
    <Column gap="xs">
      <View
        accessible
        role="img"
        aria-label={t('charts.curve', { trades, low: pnl(low), high: pnl(high), end: pnl(end) })}
        onLayout={onLayout}
        style={[styles.frame, { height: height + TOP_PADDING + 2 }]}
      >
        <View style={[styles.zero, { top: TOP_PADDING + height * (1 - scaleValue(0n) / SCALE) }]} />
        {width > 0 && (
          <LineChart
            {...BARE_CHART}
            areaChart
            hideDataPoints
            data={points.map((point) => ({ value: scaleValue(point) }))}
            width={width}
            height={height}
            maxValue={SCALE}
            spacing={(width - 2) / (points.length - 1)}
            initialSpacing={1}
            thickness={2}
            color={color}
            yAxisExtraHeight={TOP_PADDING}
            areaGradientId={gradientId}
            areaGradientComponent={() => (
              <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
                <Stop offset={0} stopColor={color} stopOpacity={0.2} />
                <Stop offset={1} stopColor={color} stopOpacity={0.06} />
              </LinearGradient>
            )}
          />
        )}
      </View>
      {showsRange && (
        <Row spreads wraps>
          <Text variant="caption">{t('charts.low', { amount: pnl(low) })}</Text>
          <Text variant="caption">{t('charts.high', { amount: pnl(high) })}</Text>
        </Row>
      )}
    </Column>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
  zero: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.outline },
}));

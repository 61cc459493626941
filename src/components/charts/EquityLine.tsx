import { memo, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { LinearGradient, Stop } from 'react-native-svg';
import { equityCurve } from '@domain/insights/overview';
import { max, min, plotAmount } from '@domain/money/decimal';
import type { Entry } from '@domain/trades/entry';
import { Column, Row, Text } from '@/components/common';
import { useMoney } from '@/hooks/useMoney';
import { useWidth } from '@/hooks/useWidth';
import { useTheme } from '@/theme';
import { BARE_CHART } from './bareChart';
import { createSignedAxis } from './signedAxis';
import { thinOut } from './thinOut';

interface EquityLineProps {
  entries: readonly Entry[];
  height: number;
  showsRange?: boolean;
}

const MAX_POINTS = 80;
const TOP_PADDING = 10;

/** Cumulative P&L from zero, a point per closed trade. Draws nothing without one. */
export const EquityLine = memo(function EquityLine({ entries, height, showsRange }: EquityLineProps) {
  const { t } = useTranslation();
  const { pnl } = useMoney();
  const { colors } = useTheme();
  const { width, onLayout } = useWidth();
  const gradientId = useId();

  const { values } = equityCurve(entries);
  if (values.length < 2) return null;
  const points = thinOut(values, MAX_POINTS);
  const [low, high, end] = [points.reduce(min), points.reduce(max), points.at(-1) ?? 0n];
  const { scaledValues, axisProps } = createSignedAxis(points.map(plotAmount), height);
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
        {width > 0 && (
          <LineChart
            {...BARE_CHART}
            {...axisProps}
            areaChart
            hideDataPoints
            data={scaledValues.map((value) => ({ value }))}
            width={width}
            xAxisColor={colors.outline}
            spacing={(width - 2) / (points.length - 1)}
            initialSpacing={1}
            thickness={2}
            color={color}
            yAxisExtraHeight={TOP_PADDING}
            areaGradientId={gradientId}
            areaGradientComponent={() => (
              <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
                <Stop offset={0} stopColor={color} stopOpacity={0.22} />
                <Stop offset={1} stopColor={color} stopOpacity={0.1} />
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

const styles = StyleSheet.create({ frame: { overflow: 'hidden', pointerEvents: 'none' } });

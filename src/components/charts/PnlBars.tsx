import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { plotAmount, type Amount } from '@domain/money/decimal';
import { Text } from '@/components/common';
import { useMoney } from '@/hooks/useMoney';
import { useWidth } from '@/hooks/useWidth';
import { SPACE, useTheme } from '@/theme';
import { BARE_CHART } from './bareChart';

interface Bar {
  name: string;
  /** Two or three letters, for under the bar. */
  code: string;
  amount: Amount;
}

const STEPS = 20;
const STEP_HEIGHT = 6;

/** Gains above a zero line and losses below it. */
export function PnlBars({ bars }: { bars: readonly Bar[] }) {
  const { pnl } = useMoney();
  const { colors } = useTheme();
  const { width, onLayout } = useWidth();

  const values = bars.map(({ amount }) => plotAmount(amount));
  const step = (Math.max(...values, 0) - Math.min(...values, 0) || 1) / STEPS;
  const positiveStepCount = Math.max(Math.ceil(Math.max(...values) / step), 1);
  const negativeStepCount = Math.max(Math.ceil(-Math.min(...values) / step), 0);
  const columnWidth = width / bars.length;
  const barWidth = Math.min(columnWidth * 0.6, 40);

  return (
    <View
      accessible
      role="img"
      aria-label={bars.map(({ name, amount }) => `${name} ${pnl(amount)}`).join(', ')}
      onLayout={onLayout}
    >
      <View
        style={[
          styles.plot,
          {
            height: (positiveStepCount + negativeStepCount) * STEP_HEIGHT + SPACE.md + SPACE.sm,
            paddingLeft: (columnWidth - barWidth) / 2,
          },
        ]}
      >
        {width > 0 && (
          <BarChart
            {...BARE_CHART}
            disablePress
            data={values.map((value) => ({
              value: value / step,
              frontColor: value < 0 ? colors.loss : colors.gain,
            }))}
            width={width}
            barWidth={barWidth}
            spacing={columnWidth - barWidth}
            initialSpacing={0}
            yAxisExtraHeight={SPACE.md}
            xAxisLength={width - (columnWidth - barWidth)}
            barBorderTopLeftRadius={3}
            barBorderTopRightRadius={3}
            stepValue={1}
            stepHeight={STEP_HEIGHT}
            maxValue={positiveStepCount}
            noOfSections={positiveStepCount}
            mostNegativeValue={-negativeStepCount}
            noOfSectionsBelowXAxis={negativeStepCount}
            xAxisThickness={1}
            xAxisColor={colors.outline}
          />
        )}
      </View>
      <View style={styles.names}>
        {bars.map(({ name, code }) => (
          <Text
            key={name}
            variant="tiny"
            tone="muted"
            align="center"
            allowFontScaling={false}
            style={styles.name}
          >
            {code}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { overflow: 'hidden', pointerEvents: 'none' },
  names: { flexDirection: 'row', marginBottom: SPACE.sm },
  name: { flex: 1 },
});

import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { plotAmount, type Amount } from '@domain/money/decimal';
import { Text } from '@/components/common';
import { useMoney } from '@/hooks/useMoney';
import { useWidth } from '@/hooks/useWidth';
import { SPACE, useTheme } from '@/theme';
import { BARE_CHART } from './bareChart';
import { createSignedAxis } from './signedAxis';

interface Bar {
  name: string;
  /** Two or three letters, for under the bar. */
  code: string;
  amount: Amount;
}

const PLOT_HEIGHT = 120;

/** Gains above a zero line and losses below it. */
export function PnlBars({ bars }: { bars: readonly Bar[] }) {
  const { pnl } = useMoney();
  const { colors } = useTheme();
  const { width, onLayout } = useWidth();

  const values = bars.map(({ amount }) => plotAmount(amount));
  const { scaledValues, axisProps } = createSignedAxis(values, PLOT_HEIGHT);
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
            height: PLOT_HEIGHT + SPACE.md + SPACE.sm,
            paddingLeft: (columnWidth - barWidth) / 2,
          },
        ]}
      >
        {width > 0 && (
          <BarChart
            {...BARE_CHART}
            {...axisProps}
            disablePress
            data={scaledValues.map((value) => ({
              value,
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

const STEP_COUNT = 24;

/** Scales `values` for a chart `height` points tall, with the x-axis at zero. The library can't derive this range. */
export function createSignedAxis(values: readonly number[], height: number) {
  const maxValue = Math.max(...values, 0);
  const minValue = Math.min(...values, 0);
  const valuePerStep = (maxValue - minValue || 1) / STEP_COUNT;
  const positiveStepCount = Math.max(Math.ceil(maxValue / valuePerStep), 1);
  const negativeStepCount = Math.ceil(-minValue / valuePerStep);
  const stepHeight = height / (positiveStepCount + negativeStepCount);

  return {
    scaledValues: values.map((value) => value / valuePerStep),
    axisProps: {
      stepValue: 1,
      stepHeight,
      maxValue: positiveStepCount,
      noOfSections: positiveStepCount,
      mostNegativeValue: -negativeStepCount,
      noOfSectionsBelowXAxis: negativeStepCount,
      xAxisThickness: 1,
    },
  };
}

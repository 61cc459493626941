/** Takes the library's axes, rules and scrolling away, leaving only the shape. */
export const BARE_CHART = {
  disableScroll: true,
  hideRules: true,
  hideYAxisText: true,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  xAxisThickness: 0,
  endSpacing: 0,
};

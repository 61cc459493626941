/** Chart props that turn off the y-axis, the grid lines and scrolling. */
export const BARE_CHART = {
  disableScroll: true,
  hideRules: true,
  hideYAxisText: true,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  endSpacing: 0,
};

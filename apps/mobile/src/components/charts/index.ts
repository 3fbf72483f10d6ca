export { type AxisLabel, AxisLabels } from "./AxisLabels";
export { type Bar, BarSeries } from "./BarSeries";
export { ChartFrame } from "./ChartFrame";
export { type ChartScale, createChartScale } from "./chartScale";
export { GridLines } from "./GridLines";
export { LineSeries } from "./LineSeries";

export {
  buildChartModel,
  computeAxisWidth,
  formatLegendValue,
  type ChartModel,
  type PaneModel,
} from './chartModel';
export { LegendEntry } from './LegendEntry';
export { MiniChart } from './MiniChart';
export { PriceLineChart } from './PriceLineChart';

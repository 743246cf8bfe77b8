export { FullScreenChartScreen } from './FullScreenChartScreen';

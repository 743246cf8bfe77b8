export { HeatmapScreen } from './HeatmapScreen';
export { SectorScreen } from './SectorScreen';

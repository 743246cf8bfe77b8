export { HeatmapScreen as default } from '@/src/features/heatmap';

export { LayersScreen } from './LayersScreen';

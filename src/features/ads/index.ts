export { AdBanner } from './AdBanner';
export { HouseAdModal } from './HouseAdModal';

export { FavoritesScreen } from './FavoritesScreen';
export { HomeTabs } from './HomeTabs';
export { MarketScreen } from './MarketScreen';

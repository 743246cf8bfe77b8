export { FavoritesScreen as default } from '@/src/features/home';

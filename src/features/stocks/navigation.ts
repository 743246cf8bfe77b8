import { router } from 'expo-router';

export function openStock(code: string): void {
  router.navigate(`/stock/${code}`);
}

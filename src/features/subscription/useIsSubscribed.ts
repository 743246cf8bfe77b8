import { isSubscribed } from '@/src/domain';
import { useCurrentTime } from '@/src/hooks';
import { useAppStore } from '@/src/store';

export function useIsSubscribed(): boolean {
  const entitlement = useAppStore((state) => state.entitlement);
  return isSubscribed(entitlement, useCurrentTime());
}

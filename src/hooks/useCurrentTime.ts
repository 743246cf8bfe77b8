import { useEffect, useReducer } from 'react';
import { useServices } from '@/src/store';

const RENDER_INTERVAL_MS = 10_000;

/** Returns the clock's time and renders again periodically, so that expiry and midnight show. */
export function useCurrentTime(): Date {
  const { clock } = useServices();
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(forceRender, RENDER_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return clock.getTime();
}

import { useCallback, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

interface Size {
  width: number;
  height: number;
}

/** Tracks the size of the view that gets `onLayout`. It starts as `initialSize`, or the window's. */
export function useLayoutSize(
  initialSize?: Size,
): Size & { onLayout(event: LayoutChangeEvent): void } {
  const windowSize = useWindowDimensions();
  const [{ width, height }, setSize] = useState<Size>(initialSize ?? windowSize);
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A hidden view has a width of 0.
    if (layout.width > 0) setSize(layout);
  }, []);
  return { width, height, onLayout };
}

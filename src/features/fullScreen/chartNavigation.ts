import {
  createTimeScale,
  panViewport,
  zoomViewport,
  type Viewport,
  type ViewportBounds,
} from '@/src/components/chart/viewport';

export interface NavigationState {
  viewport: Viewport;
  /** The number of candles after the one under the crosshair; null without a crosshair. */
  crosshairOffset: number | null;
}

/** Distances and positions are in dp, from the left edge of the plot. */
export type NavigationAction =
  | { type: 'pan'; distance: number }
  | { type: 'zoom'; scale: number; focalX: number }
  | { type: 'moveCrosshair'; x: number }
  | { type: 'stepCrosshair'; step: 1 | -1 }
  | { type: 'hideCrosshair' };

export function getCrosshairIndex(
  { crosshairOffset }: NavigationState,
  candleCount: number,
): number | null {
  return crosshairOffset === null ? null : Math.max(0, candleCount - 1 - crosshairOffset);
}

function setCrosshairOffset(
  state: NavigationState,
  crosshairOffset: number | null,
): NavigationState {
  return crosshairOffset === state.crosshairOffset ? state : { ...state, crosshairOffset };
}

function moveCrosshair(state: NavigationState, bounds: ViewportBounds, x: number): NavigationState {
  const index = createTimeScale(state.viewport, bounds).findCandleIndex(x);
  return setCrosshairOffset(state, bounds.candleCount - 1 - index);
}

/** Returns the state after a gesture or an accessibility action. */
export function reduceNavigation(
  state: NavigationState,
  action: NavigationAction,
  bounds: ViewportBounds,
): NavigationState {
  switch (action.type) {
    case 'pan':
      return {
        viewport: panViewport(state.viewport, bounds, action.distance),
        crosshairOffset: null,
      };
    case 'zoom':
      return {
        viewport: zoomViewport(state.viewport, bounds, action.scale, action.focalX),
        crosshairOffset: null,
      };
    case 'moveCrosshair':
      return moveCrosshair(state, bounds, action.x);
    case 'stepCrosshair': {
      const index = getCrosshairIndex(state, bounds.candleCount);
      const { getX } = createTimeScale(state.viewport, bounds);
      return moveCrosshair(
        state,
        bounds,
        index === null ? bounds.plotWidth : getX(index + action.step),
      );
    }
    case 'hideCrosshair':
      return setCrosshairOffset(state, null);
  }
}

import { useMemo, type Dispatch } from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  type ComposedGesture,
  type PanGesture,
  type PanGestureConfig,
  type PinchGestureConfig,
} from 'react-native-gesture-handler';
import {
  cancelAnimation,
  useAnimatedReaction,
  useSharedValue,
  withDecay,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { NavigationAction } from './chartNavigation';

const LONG_PRESS_DURATION_MS = 300;
const PAN_ACTIVATION_DISTANCE = 10;
const PAN_FAILURE_DISTANCE = 20;
const FLING_DECELERATION = 0.995;

interface GestureConfigs {
  pan: PanGestureConfig;
  pinch: PinchGestureConfig;
  longPress: PanGestureConfig;
}

interface NavigationGestures {
  composedGesture: ComposedGesture;
  longPressGesture: PanGesture;
}

function createGestureConfigs(
  dispatch: Dispatch<NavigationAction>,
  flingPosition: SharedValue<number>,
): GestureConfigs {
  const moveCrosshair = ({ x }: { x: number }): void => dispatch({ type: 'moveCrosshair', x });
  return {
    pan: {
      testID: 'chart-pan',
      runOnJS: true,
      averageTouches: true,
      activeOffsetX: [-PAN_ACTIVATION_DISTANCE, PAN_ACTIVATION_DISTANCE],
      // On Android a scrolling ScrollView does not cancel this gesture, which would then stop it.
      failOffsetY: [-PAN_FAILURE_DISTANCE, PAN_FAILURE_DISTANCE],
      onBegin: () => {
        cancelAnimation(flingPosition);
        dispatch({ type: 'hideCrosshair' });
      },
      onUpdate: ({ changeX }) => dispatch({ type: 'pan', distance: changeX }),
      onDeactivate: ({ velocityX, canceled }) => {
        if (!canceled)
          flingPosition.set(withDecay({ velocity: velocityX, deceleration: FLING_DECELERATION }));
      },
    },
    pinch: {
      testID: 'chart-pinch',
      runOnJS: true,
      onUpdate: ({ scaleChange, focalX }) => dispatch({ type: 'zoom', scale: scaleChange, focalX }),
    },
    longPress: {
      testID: 'chart-long-press',
      runOnJS: true,
      maxPointers: 1,
      activateAfterLongPress: LONG_PRESS_DURATION_MS,
      onActivate: moveCrosshair,
      onUpdate: moveCrosshair,
    },
  };
}

/** Drag pans with inertia, pinch zooms, and a long press shows the crosshair until the next touch. */
export function useNavigationGestures(dispatch: Dispatch<NavigationAction>): NavigationGestures {
  const flingPosition = useSharedValue(0);
  useAnimatedReaction(
    () => flingPosition.get(),
    (position, previousPosition) => {
      const distance = position - (previousPosition ?? position);
      if (distance !== 0) scheduleOnRN(dispatch, { type: 'pan', distance });
    },
  );
  // A new config is sent to the native handler, which must not happen in every frame of a pan.
  const configs = useMemo(
    () => createGestureConfigs(dispatch, flingPosition),
    [dispatch, flingPosition],
  );
  const longPressGesture = usePanGesture(configs.longPress);
  const viewportGesture = useSimultaneousGestures(
    usePanGesture(configs.pan),
    usePinchGesture(configs.pinch),
  );
  return {
    composedGesture: useCompetingGestures(longPressGesture, viewportGesture),
    longPressGesture,
  };
}

import { pairs } from 'd3-array';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import Svg, { G, Path } from 'react-native-svg';
import { createActionProps } from '@/src/components/chart';
import { buildPolylinePath } from '@/src/components/chart/shapes';
import {
  listIndicatorConflicts,
  TIMEFRAMES,
  type Analysis,
  type CandleSet,
  type IndicatorConflict,
} from '@/src/domain';
import { useTranslator } from '@/src/i18n';
import { useColors } from '@/src/theme';
import {
  getLayerTransform,
  getSceneViewBox,
  INITIAL_CAMERA,
  projectPoint,
  rotateCamera,
  zoomCamera,
  type Camera,
} from './camera';
import { CELL_SIZE, describeLayer, getCellCenter, Layer } from './Layer';

const BACK_TO_FRONT = [...TIMEFRAMES].reverse();
const ACTION_DRAG_DISTANCE = 40;
const ACTION_ZOOM_SCALE = 1.25;

/** Links the cells of each conflicting indicator from layer to layer, clear of their text. */
function buildConflictPath(
  { timeframes, indicatorIds }: IndicatorConflict,
  camera: Camera,
): string {
  const [frontIndex, backIndex] = timeframes.map((timeframe) => TIMEFRAMES.indexOf(timeframe));
  return pairs(TIMEFRAMES.slice(frontIndex, backIndex + 1))
    .flatMap(([front, back]) =>
      indicatorIds
        .map(getCellCenter)
        .map(({ x, y }) =>
          buildPolylinePath([
            projectPoint({ x, y: y - 1.4 * CELL_SIZE }, front, camera),
            projectPoint({ x, y: y + 0.5 * CELL_SIZE }, back, camera),
          ]),
        ),
    )
    .join('');
}

export function LayerScene({
  analysis,
  candleSet,
}: {
  analysis: Analysis;
  candleSet: CandleSet;
}): ReactNode {
  const translator = useTranslator();
  const colors = useColors();
  const [camera, setCamera] = useState(INITIAL_CAMERA);
  const rotateScene = (distanceX: number, distanceY: number): void =>
    setCamera((previous) => rotateCamera(previous, distanceX, distanceY));
  const zoomScene = (scale: number): void => setCamera((previous) => zoomCamera(previous, scale));

  const gesture = useSimultaneousGestures(
    usePanGesture({
      testID: 'layers-drag',
      runOnJS: true,
      averageTouches: true,
      onUpdate: ({ changeX, changeY }) => rotateScene(changeX, changeY),
    }),
    usePinchGesture({
      testID: 'layers-pinch',
      runOnJS: true,
      onUpdate: ({ scaleChange }) => zoomScene(scaleChange),
    }),
  );
  const actions = {
    rotateLeft: () => rotateScene(-ACTION_DRAG_DISTANCE, 0),
    rotateRight: () => rotateScene(ACTION_DRAG_DISTANCE, 0),
    rotateUp: () => rotateScene(0, -ACTION_DRAG_DISTANCE),
    rotateDown: () => rotateScene(0, ACTION_DRAG_DISTANCE),
    zoomIn: () => zoomScene(ACTION_ZOOM_SCALE),
    zoomOut: () => zoomScene(1 / ACTION_ZOOM_SCALE),
  };
  const conflictPath = listIndicatorConflicts(analysis)
    .map((conflict) => buildConflictPath(conflict, camera))
    .join('');

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={TIMEFRAMES.map((timeframe) =>
          describeLayer(analysis, timeframe, translator),
        ).join(', ')}
        testID="layer-scene"
        {...createActionProps(actions, translator)}
        style={{ width: '100%', height: '100%' }}
      >
        <Svg
          aria-hidden
          width="100%"
          height="100%"
          viewBox={getSceneViewBox(camera)}
          style={{ pointerEvents: 'none' }}
        >
          {BACK_TO_FRONT.map((timeframe) => (
            <G
              key={timeframe}
              testID={`layer-${timeframe}`}
              transform={getLayerTransform(timeframe, camera)}
            >
              <Layer analysis={analysis} timeframe={timeframe} candles={candleSet[timeframe]} />
            </G>
          ))}
          {conflictPath !== '' && (
            <Path
              testID="conflict-lines"
              d={conflictPath}
              stroke={colors.warning}
              strokeOpacity={0.6}
              strokeDasharray={[3, 3]}
            />
          )}
        </Svg>
      </View>
    </GestureDetector>
  );
}

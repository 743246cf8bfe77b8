import { useEffect, useMemo, useReducer, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { DATE_AXIS_HEIGHT, DateAxis, useChartFontSize } from '@/src/components/chart';
import { createLatestViewport, createTimeScale } from '@/src/components/chart/viewport';
import type { CandleSet } from '@/src/domain';
import { buildChartModel, computeAxisWidth } from '@/src/features/charts';
import { useTranslator } from '@/src/i18n';
import {
  getCrosshairIndex,
  reduceNavigation,
  type NavigationAction,
  type NavigationState,
} from './chartNavigation';
import type { ChartSelection } from './chartParams';
import { Crosshair } from './Crosshair';
import { HistoryStatus } from './HistoryStatus';
import { SharedLayoutContext } from './InteractivePane';
import { PREFETCH_CANDLE_COUNT, STATUS_CANDLE_COUNT } from './olderHistory';
import { PaneStack, type PaneArrangement } from './PaneStack';
import { useCandleHistory } from './useCandleHistory';
import { useNavigationGestures } from './useNavigationGestures';

interface InteractiveChartProps extends ChartSelection {
  code: string;
  candleSet: CandleSet;
  width: number;
  height: number;
  arrangement: PaneArrangement;
  onArrange(arrangement: PaneArrangement): void;
}

/** The panes of one timeframe on a shared x-axis, with the viewport and the crosshair. */
export function InteractiveChart({
  code,
  candleSet,
  timeframe,
  indicatorIds,
  width,
  height,
  arrangement,
  onArrange,
}: InteractiveChartProps): ReactNode {
  const translator = useTranslator();
  const fontSize = useChartFontSize();
  const history = useCandleHistory(code, candleSet, timeframe);
  const { candles, requestHistory } = history;
  const { panes, legend, futureCount, slotCount } = useMemo(
    () => buildChartModel(indicatorIds, { ...translator, candles, timeframe }),
    [indicatorIds, translator, candles, timeframe],
  );
  // Monthly candles cover the whole history, so the axis keeps its width when older candles load.
  const axisWidth = useMemo(() => computeAxisWidth(candleSet.M, fontSize), [candleSet, fontSize]);

  const bounds = { candleCount: candles.length, futureCount, plotWidth: width - axisWidth };
  const [navigation, dispatch] = useReducer(
    (state: NavigationState, action: NavigationAction) => reduceNavigation(state, action, bounds),
    { viewport: createLatestViewport(slotCount), crosshairOffset: null },
  );
  const { composedGesture, longPressGesture } = useNavigationGestures(dispatch);
  const crosshairIndex = getCrosshairIndex(navigation, candles.length);
  const scale = createTimeScale(navigation.viewport, bounds);
  const layout = { scale, axisWidth, fontSize, crosshairIndex };
  const panesHeight = height - DATE_AXIS_HEIGHT;

  const needsHistory = scale.firstIndex < PREFETCH_CANDLE_COUNT;
  useEffect(() => {
    if (needsHistory) requestHistory();
  }, [needsHistory, requestHistory]);

  return (
    <>
      <GestureDetector gesture={composedGesture}>
        <View collapsable={false}>
          <SharedLayoutContext value={layout}>
            <PaneStack
              panes={panes}
              height={panesHeight}
              plotWidth={bounds.plotWidth}
              arrangement={arrangement}
              onArrange={onArrange}
              onNavigate={dispatch}
              longPressGesture={longPressGesture}
            />
          </SharedLayoutContext>
          <DateAxis candles={candles} timeframe={timeframe} {...layout} />
        </View>
      </GestureDetector>
      {scale.firstIndex < STATUS_CANDLE_COUNT && <HistoryStatus history={history} />}
      {crosshairIndex !== null && (
        <Crosshair
          candle={candles[crosshairIndex]}
          index={crosshairIndex}
          legend={legend}
          height={panesHeight}
          {...layout}
        />
      )}
    </>
  );
}

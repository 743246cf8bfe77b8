import { View } from '@tamagui/core';
import { memo, type ReactNode } from 'react';
import type { PanGesture } from 'react-native-gesture-handler';
import type { ActionHandlers } from '@/src/components/chart';
import type { PaneModel } from '@/src/features/charts';
import { MIN_TOUCH_SIZE } from '@/src/theme';
import type { NavigationAction } from './chartNavigation';
import { Divider } from './Divider';
import { DoubleTapArea, ScrollingDoubleTapArea } from './DoubleTapArea';
import { InteractivePane } from './InteractivePane';
import { computePaneHeights, DIVIDER_HEIGHT, findPaneIndex } from './paneLayout';

const ACTION_ZOOM_SCALE = 1.5;

export interface PaneArrangement {
  splitPercent: number;
  maximizedPaneId: PaneModel['id'] | null;
}

interface PaneStackProps {
  panes: PaneModel[];
  height: number;
  plotWidth: number;
  arrangement: PaneArrangement;
  longPressGesture: PanGesture;
  onArrange(arrangement: PaneArrangement): void;
  onNavigate(action: NavigationAction): void;
}

/** The price pane over the divider and the indicator panes, or one pane alone. */
export const PaneStack = memo(function PaneStack({
  panes,
  height,
  plotWidth,
  arrangement,
  longPressGesture,
  onArrange,
  onNavigate,
}: PaneStackProps): ReactNode {
  const { splitPercent, maximizedPaneId } = arrangement;
  const navigationActions: ActionHandlers = {
    panBackward: () => onNavigate({ type: 'pan', distance: plotWidth / 2 }),
    panForward: () => onNavigate({ type: 'pan', distance: -plotWidth / 2 }),
    zoomIn: () => onNavigate({ type: 'zoom', scale: ACTION_ZOOM_SCALE, focalX: plotWidth }),
    zoomOut: () => onNavigate({ type: 'zoom', scale: 1 / ACTION_ZOOM_SCALE, focalX: plotWidth }),
    previousCandle: () => onNavigate({ type: 'stepCrosshair', step: -1 }),
    nextCandle: () => onNavigate({ type: 'stepCrosshair', step: 1 }),
  };

  function toggleMaximized({ id }: PaneModel): void {
    onArrange({ splitPercent, maximizedPaneId: id === maximizedPaneId ? null : id });
  }

  function renderPane(pane: PaneModel, paneHeight: number): ReactNode {
    return (
      <InteractivePane
        key={pane.id}
        pane={pane}
        height={paneHeight}
        isMaximized={pane.id === maximizedPaneId}
        navigationActions={navigationActions}
        onToggleMaximized={() => toggleMaximized(pane)}
      />
    );
  }

  const maximizedPane = panes.find(({ id }) => id === maximizedPaneId);
  const [topPane, ...lowerPanes] = maximizedPane ? [maximizedPane] : panes;
  const { topHeight, lowerHeight } = computePaneHeights(height, splitPercent, lowerPanes.length);
  // The divider's touch area overlaps both panes. A very low top pane stays above it, to be tappable.
  const topZIndex = topHeight < 1.5 * MIN_TOUCH_SIZE ? 2 : 0;
  return (
    <View height={height}>
      <View zIndex={topZIndex}>
        <DoubleTapArea
          gestureTestID={`${topPane.id}-pane-double-tap`}
          onDoubleTap={() => toggleMaximized(topPane)}
        >
          {renderPane(topPane, topHeight)}
        </DoubleTapArea>
      </View>
      {lowerPanes.length > 0 && (
        <>
          <View zIndex={1} marginVertical={(DIVIDER_HEIGHT - MIN_TOUCH_SIZE) / 2}>
            <Divider
              splitPercent={splitPercent}
              chartHeight={height}
              blockedGesture={longPressGesture}
              onChange={(percent) => onArrange({ splitPercent: percent, maximizedPaneId: null })}
            />
          </View>
          <ScrollingDoubleTapArea
            gestureTestID="lower-panes-double-tap"
            onDoubleTap={(y) =>
              toggleMaximized(lowerPanes[findPaneIndex(y, lowerHeight, lowerPanes.length)])
            }
          >
            {lowerPanes.map((pane) => renderPane(pane, lowerHeight))}
          </ScrollingDoubleTapArea>
        </>
      )}
    </View>
  );
});

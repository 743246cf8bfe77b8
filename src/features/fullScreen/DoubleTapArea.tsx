import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';

const MAX_TAP_DISTANCE = 24;

interface DoubleTapAreaProps extends PropsWithChildren {
  gestureTestID: string;
  /** `y` is measured from the top of `children`. */
  onDoubleTap(y: number): void;
}

export function DoubleTapArea({
  gestureTestID,
  onDoubleTap,
  style,
  children,
}: DoubleTapAreaProps & { style?: ViewStyle }): ReactNode {
  const gesture = useTapGesture({
    testID: gestureTestID,
    runOnJS: true,
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ y }) => onDoubleTap(y),
  });
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={style}>
        {children}
      </View>
    </GestureDetector>
  );
}

/** Fills the remaining height and scrolls vertically. */
export function ScrollingDoubleTapArea({
  gestureTestID,
  onDoubleTap,
  children,
}: DoubleTapAreaProps): ReactNode {
  const scrollOffset = useRef(0);
  return (
    <DoubleTapArea
      gestureTestID={gestureTestID}
      onDoubleTap={(y) => onDoubleTap(y + scrollOffset.current)}
      style={{ flex: 1 }}
    >
      <ScrollView
        testID="pane-scroll-view"
        persistentScrollbar
        bounces={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => {
          scrollOffset.current = nativeEvent.contentOffset.y;
        }}
      >
        {children}
      </ScrollView>
    </DoubleTapArea>
  );
}

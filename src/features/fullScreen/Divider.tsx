import { View } from '@tamagui/core';
import { useState, type ReactNode } from 'react';
import { View as NativeView, StyleSheet } from 'react-native';
import { GestureDetector, usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { createActionProps } from '@/src/components/chart';
import { useTranslator } from '@/src/i18n';
import { MIN_TOUCH_SIZE } from '@/src/theme';
import { clampSplit, moveSplit, SPLIT_PERCENT } from './paneLayout';

const ACTIVATION_DISTANCE = 4;

interface DividerProps {
  splitPercent: number;
  chartHeight: number;
  /** A gesture of an ancestor that must not start while a finger rests on the divider. */
  blockedGesture: PanGesture;
  onChange(splitPercent: number): void;
}

export function Divider({
  splitPercent,
  chartHeight,
  blockedGesture,
  onChange,
}: DividerProps): ReactNode {
  const translator = useTranslator();
  const [dragStartPercent, setDragStartPercent] = useState<number | null>(null);
  const dragGesture = usePanGesture({
    testID: 'divider-drag',
    runOnJS: true,
    block: blockedGesture,
    activeOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onBegin: () => setDragStartPercent(splitPercent),
    onUpdate: ({ translationY }) =>
      onChange(moveSplit(dragStartPercent ?? splitPercent, translationY, chartHeight)),
    onFinalize: () => setDragStartPercent(null),
  });
  const actions = {
    increment: () => onChange(clampSplit(splitPercent + SPLIT_PERCENT.step)),
    decrement: () => onChange(clampSplit(splitPercent - SPLIT_PERCENT.step)),
  };
  const isPressed = dragStartPercent !== null;

  return (
    <GestureDetector gesture={dragGesture}>
      <NativeView
        accessible
        // On iOS, role="slider" does not set the adjustable trait.
        accessibilityRole="adjustable"
        aria-label={translator.translate('chart.divider')}
        aria-valuemin={SPLIT_PERCENT.min}
        aria-valuemax={SPLIT_PERCENT.max}
        aria-valuenow={Math.round(splitPercent)}
        aria-valuetext={`${Math.round(splitPercent)}%`}
        {...createActionProps(actions, translator)}
        style={styles.touchArea}
      >
        <View flex={1} height={1} backgroundColor={isPressed ? 'accent' : 'hairline'} />
        <View
          width={44}
          height={6}
          borderRadius="pill"
          backgroundColor={isPressed ? 'accent' : 'outline'}
        />
        <View flex={1} height={1} backgroundColor={isPressed ? 'accent' : 'hairline'} />
      </NativeView>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  touchArea: { flexDirection: 'row', alignItems: 'center', height: MIN_TOUCH_SIZE },
});

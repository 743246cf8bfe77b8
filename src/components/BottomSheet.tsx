import { View } from '@tamagui/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useTranslator } from '@/src/i18n';
import { ANIMATION_DURATION_MS, RADIUS, SPACE, useColors } from '@/src/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';

const DISMISS_DRAG_DISTANCE = 96;

interface BottomSheetProps extends PropsWithChildren {
  title: string;
  /** Called on Close, Android Back, a tap on the scrim or a drag down. */
  onClose(): void;
}

/** A sheet that holds one task. It is open for as long as it is mounted. */
export function BottomSheet({ title, onClose, children }: BottomSheetProps): ReactNode {
  const { translate } = useTranslator();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const dragDistance = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragDistance.get() }] }));
  const dragGesture = usePanGesture({
    activeOffsetY: SPACE.sm,
    onUpdate: (event) => dragDistance.set(Math.max(0, event.translationY)),
    onDeactivate: () => {
      if (dragDistance.get() > DISMISS_DRAG_DISTANCE) scheduleOnRN(onClose);
      else dragDistance.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
    },
  });
  const panelStyle = {
    backgroundColor: colors.card,
    paddingBottom: insets.bottom,
    marginLeft: insets.left,
    marginRight: insets.right,
  };

  return (
    <Modal
      transparent
      animationType={isMotionReduced ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView style={[styles.root, { backgroundColor: colors.scrim }]}>
        <Pressable aria-hidden style={StyleSheet.absoluteFill} onPress={onClose} />
        <Animated.View style={[styles.panel, panelStyle, dragStyle]}>
          <GestureDetector gesture={dragGesture}>
            <View paddingTop="sm" paddingLeft="lg" paddingRight="xs">
              <View
                alignSelf="center"
                width={32}
                height={4}
                borderRadius="pill"
                backgroundColor="outline"
              />
              <Row>
                <AppText role="heading" variant="title" weight="bold" flex={1}>
                  {title}
                </AppText>
                <IconButton icon="close" label={translate('common.close')} onPress={onClose} />
              </Row>
            </View>
          </GestureDetector>
          <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
        </Animated.View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    maxHeight: '90%',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  content: { padding: SPACE.lg, paddingTop: SPACE.xs, gap: SPACE.md },
});

import { View } from '@tamagui/core';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText';

const TOAST_DURATION_MS = 4000;
/** Keeps the toast above the tab bar. */
const BOTTOM_OFFSET = 84;

type ShowToast = (message: string) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  // An object, so that showing the same message again restarts the timer.
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const showToast = useCallback((message: string) => setToast({ message }), []);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View
          pointerEvents="none"
          position="absolute"
          left="lg"
          right="lg"
          bottom={insets.bottom + BOTTOM_OFFSET}
          padding="md"
          borderRadius="field"
          backgroundColor="text"
        >
          <AppText color="canvas" textAlign="center">
            {toast.message}
          </AppText>
        </View>
      )}
    </ToastContext>
  );
}

export function useShowToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useShowToast requires a ToastProvider ancestor');
  return showToast;
}

import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useSyncExternalStore, type PropsWithChildren, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { ICON_FONT_ASSETS } from '@/src/components';
import { LanguageProvider } from '@/src/i18n';
import { useAppStore, useServices } from '@/src/store';
import { FONT_ASSETS, ThemeProvider } from '@/src/theme';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Provides the fonts, the theme and the language. */
export function AppearanceProvider({ children }: PropsWithChildren): ReactNode {
  const { getDeviceLanguage } = useServices();
  // Android does not restart the app when its language changes in the system settings.
  const deviceLanguage = useSyncExternalStore(subscribeToAppState, getDeviceLanguage);
  const chosenLanguage = useAppStore((state) => state.settings.language);
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...ICON_FONT_ASSETS });
  if (!areFontsLoaded && !fontError) return null;
  return (
    <ThemeProvider>
      <StatusBar style="auto" />
      <LanguageProvider language={chosenLanguage ?? deviceLanguage}>{children}</LanguageProvider>
    </ThemeProvider>
  );
}

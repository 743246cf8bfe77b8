import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { ICON_FONT_ASSETS } from '@/src/components';
import { LanguageProvider } from '@/src/i18n';
import { useAppStore, useServices } from '@/src/store';
import { FONT_ASSETS, ThemeProvider } from '@/src/theme';

/** Provides the fonts, the theme and the language. */
export function AppearanceProvider({ children }: PropsWithChildren): ReactNode {
  const { getDeviceLanguage } = useServices();
  const chosenLanguage = useAppStore((state) => state.settings.language);
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...ICON_FONT_ASSETS });
  if (!areFontsLoaded && !fontError) return null;
  return (
    <ThemeProvider>
      <StatusBar style="auto" />
      <LanguageProvider language={chosenLanguage ?? getDeviceLanguage()}>
        {children}
      </LanguageProvider>
    </ThemeProvider>
  );
}

import { View } from '@tamagui/core';
import axios from 'axios';
import { useEffect, useState, type ReactNode } from 'react';
import { Platform, Pressable } from 'react-native';
import { initialWindowMetrics, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { AppText, Icon } from '@/src/components';
import type { Language } from '@/src/domain';
import { useTranslator } from '@/src/i18n';
import { useAppStore, useServices } from '@/src/store';
import { DevMenu } from './DevMenu';

const INSETS = initialWindowMetrics?.insets ?? { top: 0, right: 0, bottom: 0, left: 0 };
const MENU_BUTTON_STYLE = {
  position: 'absolute',
  left: 0,
  bottom: INSETS.bottom,
  paddingVertical: 20,
  paddingHorizontal: 5,
} as const;
const SAMPLE_DATA_LABELS: Record<Language, string> = {
  ko: '샘플 데이터 · 가상의 종목이에요',
  en: 'Sample data · fictional companies',
  ja: 'サンプルデータ · 架空の銘柄です',
  zh: '示例数据 · 虚构的股票',
};

function SampleDataBanner(): ReactNode {
  const { language } = useTranslator();
  const { backend } = useServices();
  const isOffline = useAppStore((state) => state.isOffline);
  const [isSample, setIsSample] = useState(false);
  useEffect(() => {
    if (isOffline) return;
    axios.get('/dev/source', backend).then(
      (response) => setIsSample(response.data.isSample),
      (error: Error) => console.info(`GET /dev/source failed: ${error.message}`),
    );
  }, [backend, isOffline]);
  if (!isSample) return null;
  return (
    <View
      pointerEvents="none"
      position="absolute"
      top={INSETS.top}
      left={0}
      right={0}
      backgroundColor="warningSurface"
    >
      <AppText variant="micro" color="warning" textAlign="center" allowFontScaling={false}>
        {SAMPLE_DATA_LABELS[language]}
      </AppText>
    </View>
  );
}

export function DevOverlay(): ReactNode {
  const { language } = useTranslator();
  const refreshData = useAppStore((state) => state.refreshData);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  // A browser chooses line breaks and CJK glyphs by the document's language.
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  function closeMenu(): void {
    setIsMenuOpen(false);
    void refreshData();
  }

  return (
    <SafeAreaInsetsContext value={INSETS}>
      <SampleDataBanner />
      <Pressable
        role="button"
        aria-label="Developer menu"
        style={MENU_BUTTON_STYLE}
        onPress={() => setIsMenuOpen(true)}
      >
        <Icon name="construct-outline" size={14} color="outline" />
      </Pressable>
      {isMenuOpen && <DevMenu onClose={closeMenu} />}
    </SafeAreaInsetsContext>
  );
}

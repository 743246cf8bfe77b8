import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import {
  MenuRowLayout,
  Screen,
  ScreenContent,
  ScreenHeader,
  Section,
  SegmentedControl,
} from '@/src/components';
import { LANGUAGES, type Language } from '@/src/domain';
import { PermissionHint } from '@/src/features/alerts';
import { useReportSaveResult } from '@/src/hooks';
import { useTranslator } from '@/src/i18n';
import { useAppStore, type Settings } from '@/src/store';
import { AboutSection } from './AboutSection';
import { SwitchRow } from './SwitchRow';

/** Each language is named in itself, so that it can be found from any other. */
const LANGUAGE_NAMES: Record<Language, string> = {
  ko: '한국어',
  en: 'English',
  ja: '日本語',
  zh: '中文',
};
const VOICE_RATES = [0.5, 0.75, 1, 1.5, 2];

export function SettingsScreen(): ReactNode {
  const { language, translate } = useTranslator();
  const reportSaveResult = useReportSaveResult();
  const settings = useAppStore((state) => state.settings);
  const updateSettings = useAppStore((state) => state.updateSettings);
  const saveChanges = (changes: Partial<Settings>): Promise<void> =>
    updateSettings(changes).then(reportSaveResult);

  return (
    <Screen>
      <ScreenHeader title={translate('settings.title')} />
      <ScreenContent>
        <Section title={translate('settings.language')}>
          <SegmentedControl
            label={translate('settings.language')}
            options={LANGUAGES}
            value={language}
            getOptionLabel={(option) => LANGUAGE_NAMES[option]}
            onChange={(option) => saveChanges({ language: option })}
          />
        </Section>
        <Section title={translate('settings.alertSection')}>
          <SwitchRow
            title={translate('alerts.title')}
            description={translate('settings.fearAlertsBody')}
            isOn={settings.fearAlerts}
            onChange={(fearAlerts) => saveChanges({ fearAlerts })}
          />
          {settings.fearAlerts && <PermissionHint />}
        </Section>
        <Section title={translate('settings.voiceSection')}>
          <View>
            <SwitchRow
              title={translate('settings.voiceOn')}
              isOn={settings.voiceOn}
              onChange={(voiceOn) => saveChanges({ voiceOn })}
            />
            <SwitchRow
              title={translate('settings.subtitles')}
              isOn={settings.subtitles}
              onChange={(subtitles) => saveChanges({ subtitles })}
            />
            <MenuRowLayout title={translate('settings.voiceRate')} />
            <SegmentedControl
              label={translate('settings.voiceRate')}
              options={VOICE_RATES}
              value={settings.voiceRate}
              getOptionLabel={(rate) => `${rate}×`}
              onChange={(voiceRate) => saveChanges({ voiceRate })}
            />
          </View>
        </Section>
        <AboutSection />
      </ScreenContent>
    </Screen>
  );
}

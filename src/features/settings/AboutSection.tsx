import { View } from '@tamagui/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { AppText, BottomSheet, Button, MenuRow, Section } from '@/src/components';
import { useReportSaveResult } from '@/src/hooks';
import { useTranslator } from '@/src/i18n';
import { useAppStore } from '@/src/store';

export function AboutSection(): ReactNode {
  const { translate } = useTranslator();
  const reportSaveResult = useReportSaveResult();
  const resetLocalData = useAppStore((state) => state.resetLocalData);
  const refreshData = useAppStore((state) => state.refreshData);
  const [openSheet, setOpenSheet] = useState<'disclaimer' | 'reset' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  async function confirmReset(): Promise<void> {
    closeSheet();
    router.dismissTo('/');
    reportSaveResult(await resetLocalData());
    void refreshData();
  }

  return (
    <Section title={translate('settings.aboutSection')}>
      <View>
        <MenuRow
          title={translate('settings.disclaimer')}
          onPress={() => setOpenSheet('disclaimer')}
        />
        <MenuRow title={translate('settings.reset')} onPress={() => setOpenSheet('reset')} />
      </View>
      {openSheet === 'disclaimer' && (
        <BottomSheet title={translate('settings.disclaimer')} onClose={closeSheet}>
          <AppText>{translate('common.disclaimer')}</AppText>
        </BottomSheet>
      )}
      {openSheet === 'reset' && (
        <BottomSheet title={translate('settings.reset')} onClose={closeSheet}>
          <AppText>{translate('settings.resetBody')}</AppText>
          <Button
            variant="destructive"
            label={translate('settings.resetConfirm')}
            onPress={confirmReset}
          />
          <Button variant="secondary" label={translate('common.cancel')} onPress={closeSheet} />
        </BottomSheet>
      )}
    </Section>
  );
}

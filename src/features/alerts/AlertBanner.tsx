import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { AppText, Card, IconButton, Row, StageFace, Touchable } from '@/src/components';
import { openStock } from '@/src/features/stocks';
import { useReportSaveResult } from '@/src/hooks';
import { describeFearAlert, useTranslator } from '@/src/i18n';
import { useAppStore } from '@/src/store';
import { PermissionHint } from './PermissionHint';

const MAX_LISTED_ALERT_COUNT = 3;

/** Shows the Fear alerts that could not be sent as notifications. */
export function AlertBanner(): ReactNode {
  const translator = useTranslator();
  const { translate } = translator;
  const reportSaveResult = useReportSaveResult();
  const alerts = useAppStore((state) => state.inAppAlerts);
  const dismissAlerts = useAppStore((state) => state.dismissInAppAlerts);
  if (alerts.length === 0) return null;

  const unlistedCount = alerts.length - MAX_LISTED_ALERT_COUNT;
  return (
    <Card role="alert" marginHorizontal="lg" marginBottom="sm" paddingVertical="xs" gap={0}>
      <Row alignItems="flex-start" marginRight={-14}>
        <View flex={1}>
          {alerts.slice(0, MAX_LISTED_ALERT_COUNT).map((alert) => (
            <Touchable
              key={alert.code}
              label={describeFearAlert(alert, translator)}
              onPress={() => openStock(alert.code)}
              paddingVertical="sm"
              borderRadius="field"
            >
              <Row gap="sm">
                <StageFace stage={alert.stage} size={20} />
                <AppText weight="bold" flex={1}>
                  {describeFearAlert(alert, translator)}
                </AppText>
              </Row>
            </Touchable>
          ))}
          {unlistedCount > 0 && (
            <AppText color="secondaryText">
              {translate('alerts.more', { alertCount: unlistedCount })}
            </AppText>
          )}
        </View>
        <IconButton
          icon="close"
          label={translate('common.close')}
          onPress={() => dismissAlerts().then(reportSaveResult)}
        />
      </Row>
      <PermissionHint />
    </Card>
  );
}

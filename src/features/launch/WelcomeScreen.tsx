import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { AppText, Button, Card, Row, Screen, ScreenContent, StageBadge } from '@/src/components';
import { ANT_AMOUNTS, STAGES } from '@/src/domain';
import { useReportSaveResult } from '@/src/hooks';
import { useTranslator } from '@/src/i18n';
import { useAppStore } from '@/src/store';

const STAGE_ROWS = [STAGES.slice(0, 3), STAGES.slice(3)];

export function WelcomeScreen(): ReactNode {
  const { translate } = useTranslator();
  const reportSaveResult = useReportSaveResult();
  const updateSettings = useAppStore((state) => state.updateSettings);
  const hasOnlyWelcomeGrant = useAppStore((state) => state.ledger.length === 1);
  return (
    <Screen>
      <ScreenContent>
        <View flexGrow={1} justifyContent="center" gap="lg">
          <View gap="sm" alignItems="center">
            {STAGE_ROWS.map((stages) => (
              <Row key={stages[0]} gap="sm" alignItems="stretch">
                {stages.map((stage) => (
                  <StageBadge key={stage} state={stage} />
                ))}
              </Row>
            ))}
          </View>
          <AppText role="heading" variant="heading" weight="bold" textAlign="center">
            {translate('launch.welcomeTitle')}
          </AppText>
          <AppText color="secondaryText" textAlign="center">
            {translate('launch.welcomeBody')}
          </AppText>
        </View>
        <View gap="md">
          <Card gap="xs">
            <AppText weight="bold">{translate('settings.disclaimer')}</AppText>
            <AppText variant="caption" color="secondaryText">
              {translate('common.disclaimer')}
            </AppText>
          </Card>
          {hasOnlyWelcomeGrant && (
            <AppText variant="caption" color="secondaryText" textAlign="center">
              {translate('launch.welcomeGrant', { antCount: ANT_AMOUNTS.WELCOME })}
              {'\n'}
              {translate('wallet.purpose')}
            </AppText>
          )}
          <Button
            label={translate('launch.acknowledge')}
            onPress={() => updateSettings({ disclaimerAck: true }).then(reportSaveResult)}
          />
        </View>
      </ScreenContent>
    </Screen>
  );
}

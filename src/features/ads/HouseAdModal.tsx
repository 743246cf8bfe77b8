import { View } from '@tamagui/core';
import { useEffect, useState, type ReactNode } from 'react';
import { Modal } from 'react-native';
import { useStore } from 'zustand';
import {
  AppText,
  Button,
  IconButton,
  ProgressBar,
  Row,
  Screen,
  ScreenContent,
} from '@/src/components';
import { useTranslator } from '@/src/i18n';
import { houseAdStore, type HouseAd } from '@/src/services/houseAds';
import { AdLabel } from './AdLabel';

const AD_DURATION_SECONDS = 15;

function IndicatorLesson({ ad }: { ad: HouseAd }): ReactNode {
  const { translate } = useTranslator();
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const isComplete = elapsedSeconds >= AD_DURATION_SECONDS;
  const closeAd = (): void => ad.reportOutcome(isComplete ? 'completed' : 'closedEarly');

  useEffect(() => {
    if (isComplete) return;
    const timer = setInterval(() => setElapsedSeconds((seconds) => seconds + 1), 1000);
    return () => clearInterval(timer);
  }, [isComplete]);

  return (
    <Modal animationType="fade" onRequestClose={closeAd}>
      <Screen>
        <Row justifyContent="space-between" padding="xs" paddingLeft="lg">
          <AdLabel />
          <IconButton icon="close" label={translate('ads.close')} onPress={closeAd} />
        </Row>
        <ScreenContent>
          <View flexGrow={1} justifyContent="center" gap="md">
            <AppText weight="semibold" color="secondaryText">
              {translate('ads.lessonTitle')}
            </AppText>
            <AppText role="heading" variant="hero" weight="bold">
              {translate(`indicator.name.${ad.indicatorId}`)}
            </AppText>
            <AppText variant="title">
              {translate(`indicator.description.${ad.indicatorId}`)}
            </AppText>
          </View>
          <View gap="lg">
            <ProgressBar
              label={translate('ads.label')}
              progress={Math.min(1, elapsedSeconds / AD_DURATION_SECONDS)}
            />
            <Button
              label={
                isComplete
                  ? translate('ads.claim')
                  : translate('ads.countdown', {
                      secondCount: AD_DURATION_SECONDS - elapsedSeconds,
                    })
              }
              disabled={!isComplete}
              onPress={closeAd}
            />
          </View>
        </ScreenContent>
      </Screen>
    </Modal>
  );
}

/**
 * Shows the ad that `houseAdProvider` requests. Mount it beside the control that starts the ad:
 * iOS presents a modal over an open sheet only when it is nested in that sheet.
 */
export function HouseAdModal(): ReactNode {
  const ad = useStore(houseAdStore, (state) => state.ad);
  return ad && <IndicatorLesson ad={ad} />;
}

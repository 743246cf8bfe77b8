import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { AppText, MenuRowLayout, Screen, ScreenContent, ScreenHeader } from '@/src/components';
import { getLocalDateAndTime, LOCKED_FEATURES } from '@/src/domain';
import { formatDate, useTranslator } from '@/src/i18n';
import { useAppStore } from '@/src/store';
import { describeFeature } from './describeFeature';
import { PurchasePanel } from './PurchasePanel';
import { useIsSubscribed } from './useIsSubscribed';

export function PaywallScreen(): ReactNode {
  const translator = useTranslator();
  const { language, translate } = translator;
  const isSubscribed = useIsSubscribed();
  const expiresAt = useAppStore((state) => state.entitlement?.expiresAt ?? null);
  return (
    <Screen>
      <ScreenHeader title={translate('paywall.title')} />
      <ScreenContent>
        <View>
          <View marginBottom="md">
            <AppText variant="heading" weight="bold">
              {translate(isSubscribed ? 'paywall.result.subscribed' : 'paywall.headline')}
            </AppText>
            {isSubscribed && expiresAt !== null && (
              <AppText color="secondaryText">
                {translate('paywall.activeUntil', {
                  date: formatDate(getLocalDateAndTime(new Date(expiresAt)).date, language),
                })}
              </AppText>
            )}
          </View>
          {LOCKED_FEATURES.map((feature) => (
            <MenuRowLayout key={feature} {...describeFeature(feature, translator)} />
          ))}
          <MenuRowLayout
            icon="eye-off-outline"
            title={translate('paywall.noAds')}
            description={translate('paywall.noAdsBody')}
          />
        </View>
        {!isSubscribed && <PurchasePanel />}
      </ScreenContent>
    </Screen>
  );
}

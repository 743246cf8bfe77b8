import { View } from '@tamagui/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { AppText, Icon, MenuRow, MenuRowLayout, Row, Section } from '@/src/components';
import { LOCKED_FEATURES, type LockedFeature } from '@/src/domain';
import { describeFeature, useIsSubscribed } from '@/src/features/subscription';
import { formatLocalTime, formatNumber, useTranslator } from '@/src/i18n';
import { AntIcon } from './AntAmount';
import { CheckInButton } from './CheckInButton';
import { LockedRow } from './FeatureEntry';
import { useBalance, usePassExpiry } from './hooks';
import { WatchAdButton } from './WatchAdButton';

function PassRow({ feature }: { feature: LockedFeature }): ReactNode {
  const translator = useTranslator();
  const expiresAt = usePassExpiry(feature);
  if (!expiresAt) return <LockedRow feature={feature} />;
  const time = formatLocalTime(expiresAt, translator.language);
  return (
    <MenuRowLayout
      {...describeFeature(feature, translator)}
      description={translator.translate('wallet.passExpiry', { time })}
    >
      <Icon name="checkmark-circle" color="accent" />
    </MenuRowLayout>
  );
}

/** Everything above the ledger: the balance, the ways to earn and the unlock menu. */
export function WalletSummary(): ReactNode {
  const { translate } = useTranslator();
  const balance = useBalance();
  const isSubscribed = useIsSubscribed();
  return (
    <View padding="lg" paddingBottom={0} gap="xl">
      <View gap="sm">
        <Row>
          <View flex={1}>
            <AppText color="secondaryText">{translate('wallet.balance')}</AppText>
            <AppText variant="hero" weight="bold">
              {translate('wallet.ants', { antCount: formatNumber(balance) })}
            </AppText>
          </View>
          <AntIcon size={52} />
        </Row>
        <AppText color="secondaryText" marginBottom="sm">
          {translate('wallet.purpose')}
        </AppText>
        <CheckInButton />
        {!isSubscribed && <WatchAdButton />}
      </View>
      {!isSubscribed && (
        <Section title={translate('wallet.passes')}>
          <View>
            {LOCKED_FEATURES.map((feature) => (
              <PassRow key={feature} feature={feature} />
            ))}
          </View>
        </Section>
      )}
      <MenuRow
        icon="infinite-outline"
        title={translate(isSubscribed ? 'paywall.result.subscribed' : 'paywall.entry')}
        description={translate('paywall.headline')}
        onPress={() => router.navigate('/paywall')}
      />
      <Section title={translate('wallet.ledger')} />
    </View>
  );
}

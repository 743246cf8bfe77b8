import { FlashList } from '@shopify/flash-list';
import { View } from '@tamagui/core';
import { reverse } from 'd3-array';
import { useMemo, type ReactNode } from 'react';
import { AppText, MenuRowLayout, Screen, ScreenHeader } from '@/src/components';
import type { LedgerEntry } from '@/src/domain';
import { formatLocalTime, formatSignedNumber, useTranslator } from '@/src/i18n';
import { useAppStore } from '@/src/store';
import { WalletSummary } from './WalletSummary';

function LedgerRow({ entry }: { entry: LedgerEntry }): ReactNode {
  const { language, translate } = useTranslator();
  return (
    <View accessible paddingHorizontal="lg">
      <MenuRowLayout
        title={translate(`wallet.reason.${entry.reason}`)}
        description={formatLocalTime(entry.at, language)}
      >
        <AppText variant="section" weight="bold" color={entry.delta > 0 ? 'text' : 'secondaryText'}>
          {formatSignedNumber(entry.delta)}
        </AppText>
      </MenuRowLayout>
    </View>
  );
}

export function WalletScreen(): ReactNode {
  const { translate } = useTranslator();
  const ledger = useAppStore((state) => state.ledger);
  const newestFirstEntries = useMemo(() => reverse(ledger), [ledger]);
  return (
    <Screen>
      <ScreenHeader title={translate('wallet.title')} />
      <FlashList
        data={newestFirstEntries}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => <LedgerRow entry={item} />}
        ListHeaderComponent={WalletSummary}
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </Screen>
  );
}

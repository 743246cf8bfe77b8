import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { BottomSheet, MenuRow } from '@/src/components';
import { UNLOCK_COST, type LockedFeature } from '@/src/domain';
import { describeFeature } from '@/src/features/subscription';
import { useTranslator } from '@/src/i18n';
import { UnlockCost } from './AntAmount';
import { useHasAccess } from './hooks';
import { UnlockPanel } from './UnlockPanel';

interface LockedRowProps {
  feature: LockedFeature;
  onUnlocked?(): void;
}

/** A feature's row with its cost. It opens the Unlock sheet. */
export function LockedRow({ feature, onUnlocked }: LockedRowProps): ReactNode {
  const translator = useTranslator();
  const { translate } = translator;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const row = describeFeature(feature, translator);
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <>
      <MenuRow
        {...row}
        label={`${row.title}, ${translate('wallet.ants', { antCount: UNLOCK_COST })}`}
        onPress={() => setIsSheetOpen(true)}
      >
        <UnlockCost />
      </MenuRow>
      {isSheetOpen && (
        <BottomSheet title={row.title} onClose={closeSheet}>
          <UnlockPanel feature={feature} onUnlocked={onUnlocked} onOpenPaywall={closeSheet} />
        </BottomSheet>
      )}
    </>
  );
}

/** A row that opens `href`, by way of the Unlock sheet while `feature` is locked. */
export function FeatureEntry({
  feature,
  href,
}: {
  feature: LockedFeature;
  href: string;
}): ReactNode {
  const translator = useTranslator();
  const openFeature = (): void => router.navigate(href);
  return useHasAccess(feature) ? (
    <MenuRow {...describeFeature(feature, translator)} onPress={openFeature} />
  ) : (
    <LockedRow feature={feature} onUnlocked={openFeature} />
  );
}

import type { PropsWithChildren, ReactNode } from 'react';
import { Card, Screen, ScreenContent, ScreenHeader } from '@/src/components';
import type { LockedFeature } from '@/src/domain';
import { useTranslator } from '@/src/i18n';
import { useHasAccess } from './hooks';
import { UnlockPanel } from './UnlockPanel';

/** Locks a route, so that a deep link or an expired pass meets the lock too. */
export function FeatureGate({
  feature,
  children,
}: PropsWithChildren<{ feature: LockedFeature }>): ReactNode {
  const { translate } = useTranslator();
  if (useHasAccess(feature)) return children;
  return (
    <Screen>
      <ScreenHeader title={translate(`feature.name.${feature}`)} />
      <ScreenContent>
        <Card>
          <UnlockPanel feature={feature} />
        </Card>
      </ScreenContent>
    </Screen>
  );
}

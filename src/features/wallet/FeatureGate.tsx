import type { PropsWithChildren, ReactNode } from 'react';
import { Card, Screen, ScreenContent, ScreenHeader } from '@/src/components';
import type { LockedFeature } from '@/src/domain';
import { useTranslator } from '@/src/i18n';
import { useHasAccess } from './hooks';
import { UnlockPanel } from './UnlockPanel';

/** Checks access at the route, which also covers a deep link and a pass that expires on screen. */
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

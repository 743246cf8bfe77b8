import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { AppText, Icon, Row, Touchable } from '@/src/components';
import { useIsSubscribed } from '@/src/features/subscription';
import { useTranslator } from '@/src/i18n';
import { AdLabel } from './AdLabel';

export function AdBanner(): ReactNode {
  const { translate } = useTranslator();
  if (useIsSubscribed()) return null;
  return (
    <Touchable
      label={`${translate('ads.label')}, ${translate('ads.banner')}`}
      onPress={() => router.navigate('/paywall')}
      color="card"
      padding="md"
      borderRadius="card"
    >
      <Row gap="sm">
        <AdLabel />
        <AppText variant="caption" flex={1}>
          {translate('ads.banner')}
        </AppText>
        <Icon name="chevron-forward" size={18} color="outline" />
      </Row>
    </Touchable>
  );
}

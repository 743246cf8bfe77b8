import { View } from '@tamagui/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { AppText, Row, Screen, StageFace } from '@/src/components';
import { STAGES } from '@/src/domain';
import { useTranslator } from '@/src/i18n';

/** The app's faces and name above `children`, for screens that have no navigation. */
export function BrandedScreen({ children }: PropsWithChildren): ReactNode {
  const { translate } = useTranslator();
  return (
    <Screen>
      <ScrollView contentContainerStyle={{ flexGrow: 1, justifyContent: 'center' }}>
        <View alignItems="center" gap="sm" padding="lg">
          <Row gap="xs">
            {STAGES.map((stage) => (
              <StageFace key={stage} stage={stage} size={28} />
            ))}
          </Row>
          <AppText variant="heading" weight="bold">
            {translate('common.appName')}
          </AppText>
        </View>
        {children}
      </ScrollView>
    </Screen>
  );
}

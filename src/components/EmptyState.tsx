import { View } from '@tamagui/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslator } from '@/src/i18n';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';

interface EmptyStateProps extends PropsWithChildren {
  title: string;
  body: string;
}

/** Says why there is no content. `children` are the buttons that lead on. */
export function EmptyState({ title, body, children }: EmptyStateProps): ReactNode {
  return (
    <Card margin="lg" padding="xl" gap="lg">
      <View gap="sm">
        <AppText role="heading" variant="section" weight="bold" textAlign="center">
          {title}
        </AppText>
        <AppText color="secondaryText" textAlign="center">
          {body}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

interface ErrorStateProps {
  title?: string;
  body?: string;
  onRetry(): void;
}

/** Without `title` and `body`, it reports a failed request. */
export function ErrorState({ title, body, onRetry }: ErrorStateProps): ReactNode {
  const { translate } = useTranslator();
  return (
    <EmptyState
      title={title ?? translate('common.loadFailedTitle')}
      body={body ?? translate('common.loadFailedBody')}
    >
      <Button label={translate('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

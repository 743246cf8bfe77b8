import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslator } from '@/src/i18n';
import { COMPACT_FONT_SCALE_LIMIT } from '@/src/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';

function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Back, then the title, then `children` at the right. */
export function ScreenHeader({
  title,
  children,
}: PropsWithChildren<{ title?: string }>): ReactNode {
  const { translate } = useTranslator();
  return (
    <Row padding="xs">
      <IconButton icon="chevron-back" label={translate('common.back')} onPress={navigateBack} />
      {title !== undefined && (
        <AppText
          role="heading"
          variant="section"
          weight="bold"
          flex={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        >
          {title}
        </AppText>
      )}
      {children}
    </Row>
  );
}

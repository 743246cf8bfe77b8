import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

interface NoticeProps {
  text: string;
  icon?: IconName;
}

/** A warning that stays visible for as long as its cause lasts. */
export function Notice({ text, icon = 'alert-circle-outline' }: NoticeProps): ReactNode {
  return (
    <Row gap="sm" padding="md" borderRadius="field" backgroundColor="warningSurface">
      <Icon name={icon} size={18} color="warning" />
      <AppText variant="caption" weight="semibold" color="warning" flex={1}>
        {text}
      </AppText>
    </Row>
  );
}

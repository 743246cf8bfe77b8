import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { MenuRow } from '@/src/components';
import { useTranslator } from '@/src/i18n';

/** Says that notifications are not permitted, and opens the system settings. */
export function PermissionHint(): ReactNode {
  const { translate } = useTranslator();
  return (
    <MenuRow
      title={translate('alerts.openSystemSettings')}
      description={translate('alerts.permissionDenied')}
      onPress={() => Linking.openSettings()}
    />
  );
}

import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { MenuRow } from '@/src/components';
import { useTranslator } from '@/src/i18n';
import { useAppStore } from '@/src/store';

/** Links to the system settings while notification permission is denied. */
export function PermissionHint(): ReactNode {
  const { translate } = useTranslator();
  const isDenied = useAppStore((state) => state.notificationPermission === 'denied');
  if (!isDenied) return null;
  return (
    <MenuRow
      title={translate('alerts.openSystemSettings')}
      description={translate('alerts.permissionDenied')}
      onPress={() => Linking.openSettings()}
    />
  );
}

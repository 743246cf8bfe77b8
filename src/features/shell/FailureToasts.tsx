import { useEffect, useEffectEvent } from 'react';
import { useShowToast } from '@/src/components';
import { useTranslator, type MessageKey } from '@/src/i18n';
import { useAppStore } from '@/src/store';

/** Shows one toast for each failed refresh, and one when a stored record was invalid. */
export function FailureToasts(): null {
  const { translate } = useTranslator();
  const showToast = useShowToast();
  const refreshFailure = useAppStore((state) => state.refreshFailure);
  const hasQuarantinedRecord = useAppStore((state) => state.hasQuarantinedRecord);
  const showMessage = useEffectEvent((key: MessageKey) => showToast(translate(key)));

  useEffect(() => {
    if (refreshFailure) showMessage(`launch.refreshFailure.${refreshFailure.cause}`);
  }, [refreshFailure]);
  useEffect(() => {
    if (hasQuarantinedRecord) showMessage('launch.recordQuarantined');
  }, [hasQuarantinedRecord]);
  return null;
}

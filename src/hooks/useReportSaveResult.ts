import { useShowToast } from '@/src/components';
import { useTranslator } from '@/src/i18n';

/** Returns a callback for a store action's result, which shows a toast when saving failed. */
export function useReportSaveResult(): (result: string) => void {
  const { translate } = useTranslator();
  const showToast = useShowToast();
  return (result) => {
    if (result === 'saveFailed') showToast(translate('common.saveFailed'));
  };
}

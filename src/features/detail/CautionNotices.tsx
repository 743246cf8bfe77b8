import type { ReactNode } from 'react';
import { Notice } from '@/src/components';
import type { Analysis } from '@/src/domain';
import { formatDate, useTranslator } from '@/src/i18n';
import { useAppStore } from '@/src/store';
import { listCautions } from './cautions';

export function CautionNotices({ analysis }: { analysis: Analysis }): ReactNode {
  const { language, translate } = useTranslator();
  const stock = useAppStore((state) => state.stocksByCode[analysis.code]);
  const hasFailed = useAppStore((state) => state.failedCodes[analysis.code] ?? false);
  const latestTradingDay = useAppStore((state) => state.latestTradingDay);
  if (!stock) return null;
  return listCautions({ stock, analysis, latestTradingDay, hasFailed }).map((caution) => (
    <Notice
      key={caution}
      text={translate(`detail.caution.${caution}`, { date: formatDate(analysis.asOf, language) })}
    />
  ));
}

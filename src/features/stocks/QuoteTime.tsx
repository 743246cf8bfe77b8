import { greatest } from 'd3-array';
import { useMemo, type ReactNode } from 'react';
import { AppText } from '@/src/components';
import { getSeoulDateAndTime, type Quote } from '@/src/domain';
import { useCurrentTime } from '@/src/hooks';
import { formatQuoteTime, useTranslator } from '@/src/i18n';
import { useAppStore } from '@/src/store';

export function QuoteTime({
  quote,
}: {
  quote: Pick<Quote, 'date' | 'time' | 'session'>;
}): ReactNode {
  const translator = useTranslator();
  const seoulDate = getSeoulDateAndTime(useCurrentTime()).date;
  return (
    <AppText variant="caption" color="secondaryText" flexShrink={1}>
      {formatQuoteTime(quote, seoulDate, translator)}
    </AppText>
  );
}

/** States the time of the newest price among `codes`. A row from an earlier day states its own. */
export function ListQuoteTime({ codes }: { codes: string[] }): ReactNode {
  const stocksByCode = useAppStore((state) => state.stocksByCode);
  const newestQuote = useMemo(() => {
    const quotes = codes.flatMap((code) => stocksByCode[code]?.quote ?? []);
    return greatest(quotes, ({ date, time }) => `${date} ${time ?? '24:00'}`);
  }, [codes, stocksByCode]);
  return newestQuote && <QuoteTime quote={newestQuote} />;
}

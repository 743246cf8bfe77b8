import type { BadgeState } from '@/src/components';
import type { Stock } from '@/src/domain';
import { formatShortDate, type Translator } from '@/src/i18n';
import type { AppState } from '@/src/store';

export type BadgeSources = Pick<
  AppState,
  'stocksByCode' | 'badgesByCode' | 'failedCodes' | 'isOffline'
>;

export function selectBadgeState(state: BadgeSources, code: string): BadgeState {
  if (state.stocksByCode[code]?.listed === false) return 'delisted';
  if (state.failedCodes[code]) return 'failed';
  const badge = state.badgesByCode[code];
  if (badge) return badge.stage ?? 'insufficient';
  return state.isOffline ? 'failed' : 'loading';
}

export function selectStockName(state: AppState, code: string): string {
  return (
    state.stocksByCode[code]?.nameKo ??
    state.watchlist.find((item) => item.code === code)?.nameKo ??
    code
  );
}

/** Returns the date of the row's price or badge when that is before the latest trading day. */
export function selectLaggingDate(state: AppState, code: string): string | null {
  const dates = [state.stocksByCode[code]?.quote?.date, state.badgesByCode[code]?.asOf];
  const [oldestDate] = dates.filter((date) => typeof date === 'string').sort();
  return oldestDate && state.latestTradingDay && oldestDate < state.latestTradingDay
    ? oldestDate
    : null;
}

interface RowCaptionSource {
  code: string;
  stock: Stock | undefined;
  laggingDate: string | null;
  latestTradingDay: string | null;
}

export function formatRowCaption(source: RowCaptionSource, translator: Translator): string {
  const { code, stock, laggingDate, latestTradingDay } = source;
  const { language, translate } = translator;
  const parts = [code];
  if (stock?.halted) parts.push(translate('quote.halted'));
  if (laggingDate && latestTradingDay) {
    const date = formatShortDate(laggingDate, latestTradingDay, language);
    parts.push(translate('quote.asOf', { date }));
  }
  return parts.join(' · ');
}

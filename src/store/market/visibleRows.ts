import type { Market } from '@/src/domain';
import { BATCH_SIZE } from './batchScheduler';
import type { MarketContext } from './MarketContext';

/** A row that leaves the screen sooner was flung past and is not fetched. */
const MIN_VISIBLE_DURATION_MS = 150;

export interface VisibleRows {
  getMarket(): Market;
  setMarket(market: Market): void;
  /** Until a list reports its rows, returns the first rows of the visible market. */
  getCodes(): string[];
  setCodes(codes: string[]): void;
}

/** Calls `onRowsViewed` with the codes that stayed on screen for `MIN_VISIBLE_DURATION_MS`. */
export function createVisibleRows(
  { getState }: MarketContext,
  onRowsViewed: (codes: string[]) => void,
): VisibleRows {
  let visibleMarket: Market = 'KOSPI';
  let reportedCodes: string[] | null = null;
  let isTimerRunning = false;

  function getCodes(): string[] {
    return reportedCodes ?? getState().codesByMarket[visibleMarket]?.slice(0, BATCH_SIZE) ?? [];
  }

  function startTimer(): void {
    const initialCodes = getCodes();
    isTimerRunning = true;
    setTimeout(() => {
      isTimerRunning = false;
      onRowsViewed(getCodes().filter((code) => initialCodes.includes(code)));
      if (getCodes() !== initialCodes) startTimer();
    }, MIN_VISIBLE_DURATION_MS);
  }

  return {
    getMarket: () => visibleMarket,
    setMarket(market) {
      visibleMarket = market;
    },
    getCodes,
    setCodes(codes) {
      reportedCodes = codes;
      if (!isTimerRunning) startTimer();
    },
  };
}

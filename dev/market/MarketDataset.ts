import type { Candle } from '@/src/domain';
import type { StockRow } from './marketFiles';

/** The stocks and candles behind the dev quote source. */
export interface MarketDataset {
  /** A JSON-serializable value that differs between datasets whose data must not be mixed. */
  fingerprint: unknown;
  stocks: StockRow[];
  /** `code` must be the code of one of `stocks`. */
  readCandlesNewestFirst(code: string): Iterable<Candle>;
}

import type { Candle, Market } from '@/src/domain';

export interface UpstreamStock {
  code: string;
  nameKo: string;
  nameEn: string | null;
  market: Market | 'ETN';
  /** A stock's industry or an ETF's category. */
  sector: string | null;
  marketCap: number | null;
  /** A delisted stock keeps its Naver chart, gets 409 from `integration` and is absent elsewhere. */
  status: 'tradable' | 'halted' | 'delisted';
  /** Oldest first. The last is also the quote: push or replace it to move the price. */
  candles: Candle[];
  /** The exchange's base price for the quote; the default is the close before the last. */
  basePrice?: number;
  /** Yahoo's series, if it differs from `candles`; null makes Yahoo answer 404. */
  yahooCandles?: Candle[] | null;
  /** Replaces fields of the directory and polling rows, such as `{ closePriceRaw: '-' }`. */
  rowOverrides?: Record<string, unknown>;
}

/**
 * The state behind the simulator. A change applies to the next request. The adapters take trading
 * days from the candles of 005930, and call a directory complete only if both exchanges have stocks.
 */
export class UpstreamMarket {
  stocks: UpstreamStock[] = [];
  status: 'PREOPEN' | 'OPEN' | 'CLOSE' = 'CLOSE';
  /** The Seoul `HH:mm` of every quote, whose date is that of the stock's last candle. */
  quoteTime = '20:00';

  addStock(fields: Pick<UpstreamStock, 'code'> & Partial<UpstreamStock>): UpstreamStock {
    const stock: UpstreamStock = {
      nameKo: `종목${fields.code}`,
      nameEn: `Stock ${fields.code}`,
      market: 'KOSPI',
      sector: fields.market === 'ETF' ? '국내 시장지수' : '기계',
      marketCap: 1e12,
      status: 'tradable',
      candles: [],
      ...fields,
    };
    this.stocks.push(stock);
    return stock;
  }

  findStock(code: string): UpstreamStock | undefined {
    return this.stocks.find((stock) => stock.code === code);
  }

  findListedStock(code: string): UpstreamStock | undefined {
    const stock = this.findStock(code);
    return stock?.status === 'delisted' ? undefined : stock;
  }

  getListedStocks(): UpstreamStock[] {
    return this.stocks.filter((stock) => stock.status !== 'delisted');
  }
}

export function isFund(stock: UpstreamStock): boolean {
  return stock.market === 'ETF' || stock.market === 'ETN';
}

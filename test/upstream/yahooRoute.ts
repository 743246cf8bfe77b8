import type { Candle } from '@/src/domain';
import type { Route } from './route';

const COLUMN_NAMES = ['open', 'high', 'low', 'close', 'volume'] as const;
/** Makes `adjclose` differ from `close`, as dividends do. */
const DIVIDEND_FACTOR = 0.9;

function getUnixSeconds(candle: Candle): number {
  return Date.parse(`${candle.date}T09:00+09:00`) / 1000;
}

export const YAHOO_ROUTE: Route = {
  path: '/yahoo/v8/finance/chart/:target.:suffix',
  buildResponse(market, { target, parameters: { period1, period2 } }) {
    const stock = market.findListedStock(target);
    if (!stock || stock.yahooCandles === null) {
      return { status: 404, body: { chart: { result: null, error: { code: 'Not Found' } } } };
    }
    const candles = (stock.yahooCandles ?? stock.candles).filter(
      (candle) =>
        getUnixSeconds(candle) >= Number(period1) && getUnixSeconds(candle) < Number(period2),
    );
    const columns = COLUMN_NAMES.map((name) => [name, candles.map((candle) => candle[name])]);
    const indicators = {
      quote: [Object.fromEntries(columns)],
      adjclose: [{ adjclose: candles.map(({ close }) => close * DIVIDEND_FACTOR) }],
    };
    return {
      body: {
        chart: { result: [{ timestamp: candles.map(getUnixSeconds), indicators }], error: null },
      },
    };
  },
};

import type { RequestHandler } from 'express';
import { resampleCandles, TIMEFRAMES } from '@/src/domain';
import { readSeries } from '../series/readSeries';
import type { ServerContext } from '../ServerContext';
import { HttpError } from './errors';
import { readChoice, readOptionalDate, readStockCode } from './parameters';
import type { SeriesResolver } from './seriesResolver';

/** Below the app's request timeout of 10 s. */
const LOAD_TIMEOUT_MS = 8_000;

export function createCandlesHandler(
  context: ServerContext,
  resolveSeries: SeriesResolver,
): RequestHandler {
  return async (request, response) => {
    const code = readStockCode(request, 'code');
    const timeframe = readChoice(request, 'tf', TIMEFRAMES, 'D');
    const fromDate = readOptionalDate(request, 'from');

    const [resolution] = await resolveSeries([code], LOAD_TIMEOUT_MS);
    if (resolution.status === 'failed')
      throw new HttpError(resolution.httpStatus, resolution.error);
    if (resolution.status === 'pending') {
      throw new HttpError(503, `The candles of ${code} are still loading`);
    }

    const { dailyCandles } = await readSeries(context, code);
    const candles = timeframe === 'D' ? dailyCandles : resampleCandles(dailyCandles, timeframe);
    response.json(
      candles
        .filter(({ date }) => fromDate === null || date >= fromDate)
        .map((candle) => ({ code, tf: timeframe, ...candle })),
    );
  };
}

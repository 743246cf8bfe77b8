import { getMarketsByCode, insertNewStocks } from '../repositories/stocks';
import type { ServerContext } from '../ServerContext';
import { saveSnapshots } from './saveSnapshots';

/** Returns the codes that the source finds for `query`, and adds unknown ones to the directory. */
export async function lookUpStocks(context: ServerContext, query: string): Promise<string[]> {
  const { pool, quoteSource, clock, logger } = context;
  const stocks = await quoteSource.searchStocks(query, await getMarketsByCode(pool));
  const newCodes = await insertNewStocks(pool, stocks);
  if (newCodes.length > 0) {
    try {
      await saveSnapshots(pool, await quoteSource.fetchSnapshots(newCodes), clock.getTime());
    } catch (error) {
      // A stock is usable without a quote, and the next poll fetches one.
      logger.warn({ codes: newCodes, reason: String(error) }, 'Quotes of new stocks failed');
    }
  }
  return stocks.map(({ code }) => code);
}

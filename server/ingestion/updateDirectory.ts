import { runTransaction } from '../database/pool';
import { recordAbsences, updateStatuses, upsertStocks } from '../repositories/stocks';
import { listRecentTradingDays } from '../repositories/tradingDays';
import type { ServerContext } from '../ServerContext';
import { saveSnapshots } from './saveSnapshots';

/** Delists the stocks that were absent on two trading days, once the source confirms it. */
async function delistAbsentStocks(context: ServerContext, presentCodes: string[]): Promise<void> {
  const { pool, quoteSource, logger } = context;
  const latestTradingDay = (await listRecentTradingDays(pool)).at(-1);
  if (!latestTradingDay) return;
  for (const code of await recordAbsences(pool, presentCodes, latestTradingDay)) {
    try {
      if (await quoteSource.fetchIsListed(code)) continue;
      await updateStatuses(pool, [{ code, status: 'delisted', marketCap: null }]);
      logger.info({ code }, 'Stock delisted');
    } catch (error) {
      logger.warn({ code, reason: String(error) }, 'Listing check failed');
    }
  }
}

export async function updateDirectory(context: ServerContext): Promise<void> {
  const { pool, quoteSource, clock, logger } = context;
  const { entries, isComplete } = await quoteSource.fetchDirectory();
  await runTransaction(pool, async (client) => {
    await upsertStocks(client, entries);
    await saveSnapshots(client, entries, clock.getTime());
  });
  logger.info({ stockCount: entries.length, isComplete }, 'Directory saved');
  const presentCodes = entries.map(({ code }) => code);
  if (isComplete) await delistAbsentStocks(context, presentCodes);
}

import { z } from 'zod';
import { STOCK_CODE_PATTERN } from '@/src/domain';
import type { SourceClient } from '../http/sourceClient';
import type { StockDirectory } from '../QuoteSource';
import { SourceError } from '../SourceError';
import { getMarket, type Exchange } from './market';
import { amountSchema, quoteRowSchema, buildSnapshot } from './snapshot';
import { fetchStockList } from './stockList';

const rowSchema = quoteRowSchema.extend({
  stockName: z.string().trim().min(1),
  stockEndType: z.string(),
  marketValueRaw: amountSchema,
});

export async function fetchExchangeDirectory(
  client: SourceClient,
  exchange: Exchange,
  now: Date,
): Promise<StockDirectory> {
  const path = `/api/stocks/marketValue/${exchange}`;
  const { rows, isComplete } = await fetchStockList(client, path, rowSchema);
  const entries = rows.flatMap((row) => {
    const market = getMarket(exchange, row.stockEndType);
    if (!market || !STOCK_CODE_PATTERN.test(row.itemCode)) return [];
    return { ...buildSnapshot(row, row.marketValueRaw, now), nameKo: row.stockName, market };
  });
  return { entries, isComplete };
}

export async function fetchDirectory(client: SourceClient, now: Date): Promise<StockDirectory> {
  const directories = [
    await fetchExchangeDirectory(client, 'KOSPI', now),
    await fetchExchangeDirectory(client, 'KOSDAQ', now),
  ];
  const entries = directories.flatMap((directory) => directory.entries);
  if (entries.length === 0) throw new SourceError(client.name, 200, 'the stock directory is empty');
  // An exchange without stocks is a fault, even when its totalCount of 0 agrees.
  const isComplete = directories.every(
    (directory) => directory.isComplete && directory.entries.length > 0,
  );
  return { entries, isComplete };
}

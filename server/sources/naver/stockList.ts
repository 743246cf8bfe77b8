import { z, type ZodType } from 'zod';
import type { SourceClient } from '../http/sourceClient';

/** Naver answers a larger `pageSize` with HTTP 400. */
export const PAGE_SIZE = 100;
/** Four times the longest list; it bounds the requests that a corrupt `totalCount` can cause. */
const MAX_ROW_COUNT = 10_000;

interface StockList<Row> {
  rows: Row[];
  isComplete: boolean;
}

/** Fetches every page of a list. Rows move between pages as prices change, and can be skipped. */
export async function fetchStockList<Row extends { itemCode: string }>(
  client: SourceClient,
  path: string,
  rowSchema: ZodType<Row>,
): Promise<StockList<Row>> {
  const pageSchema = z.object({
    stocks: z.array(rowSchema),
    totalCount: z.int().min(0).max(MAX_ROW_COUNT),
  });
  const rowsByCode = new Map<string, Row>();
  let totalCount = 0;
  let page = 0;
  do {
    page++;
    const body = await client.fetchJson({
      path,
      query: { page: String(page), pageSize: String(PAGE_SIZE) },
      schemas: { 200: pageSchema },
      priority: 'job',
    });
    totalCount = Math.max(totalCount, body.totalCount);
    for (const row of body.stocks) rowsByCode.set(row.itemCode, row);
  } while (page * PAGE_SIZE < totalCount);
  return { rows: [...rowsByCode.values()], isComplete: rowsByCode.size === totalCount };
}

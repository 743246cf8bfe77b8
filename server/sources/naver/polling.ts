import { z } from 'zod';
import type { SourceClient } from '../http/sourceClient';
import type { StockSnapshot } from '../QuoteSource';
import { amountSchema, numberSchema, quoteRowSchema, buildSnapshot } from './snapshot';

const MAX_CODES_PER_REQUEST = 1000;

const rowSchema = quoteRowSchema
  .extend({ fluctuationsRatioRaw: numberSchema, marketValueFullRaw: amountSchema })
  .transform((row) => ({ ...row, fluctuationsRatio: row.fluctuationsRatioRaw }));

const bodySchema = z.object({ datas: z.array(rowSchema) });

export async function fetchSnapshots(
  client: SourceClient,
  codes: string[],
  now: Date,
): Promise<StockSnapshot[]> {
  const snapshots: StockSnapshot[] = [];
  for (let startIndex = 0; startIndex < codes.length; startIndex += MAX_CODES_PER_REQUEST) {
    const batchCodes = codes.slice(startIndex, startIndex + MAX_CODES_PER_REQUEST);
    const { datas } = await client.fetchJson({
      path: `/api/realtime/domestic/stock/${batchCodes.map(encodeURIComponent).join(',')}`,
      schemas: { 200: bodySchema },
      priority: 'job',
    });
    snapshots.push(...datas.map((row) => buildSnapshot(row, row.marketValueFullRaw, now)));
  }
  return snapshots;
}

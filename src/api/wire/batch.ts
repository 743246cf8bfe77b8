import { z } from 'zod';
import { candleColumnsSchema } from './candleColumns';
import { stockSchema } from './stock';

export const MAX_BATCH_SIZE = 50;

/** Identifies the candles that a client holds, so that the server can answer with an increment. */
export const seriesCursorSchema = z.object({
  /** Changes whenever the series changes in any way other than by appended days. */
  revision: z.string().regex(/^[0-9a-z]{1,32}$/),
  lastFinishedDate: z.iso.date(),
});
export type SeriesCursor = z.infer<typeof seriesCursorSchema>;

export interface BatchItem {
  code: string;
  cursor: SeriesCursor | null;
}

/** Returns the `stocks` parameter of `GET /candles/batch`: `005930,000660:9f2c:2027-01-06`. */
export function formatBatchItems(items: BatchItem[]): string {
  return items
    .map(({ code, cursor }) =>
      cursor ? `${code}:${cursor.revision}:${cursor.lastFinishedDate}` : code,
    )
    .join(',');
}

const readyOutcomeSchema = z.object({
  status: z.literal('ready'),
  code: z.string(),
  stock: stockSchema,
  /** Null when the series has no finished candle. A candle after `lastFinishedDate` is unfinished. */
  cursor: seriesCursorSchema.nullable(),
  /** The date from whose day, week and month `candles` replace the client's; null replaces all. */
  incrementFrom: z.iso.date().nullable(),
  candles: z.object({ D: candleColumnsSchema, W: candleColumnsSchema, M: candleColumnsSchema }),
});
export type ReadyOutcome = z.infer<typeof readyOutcomeSchema>;

const batchOutcomeSchema = z.discriminatedUnion('status', [
  readyOutcomeSchema,
  z.object({ status: z.literal('pending'), code: z.string() }),
  z.object({ status: z.literal('failed'), code: z.string(), error: z.string() }),
]);
export type BatchOutcome = z.infer<typeof batchOutcomeSchema>;

/** The body of `GET /candles/batch`: one outcome for each requested code, in request order. */
export const batchResponseSchema = z.array(batchOutcomeSchema);

import { z } from 'zod';
import type { RequestPriority } from '../http/rateLimiter';
import type { SourceClient } from '../http/sourceClient';

const listedSchema = z.object({ stockEndType: z.string() }).transform((body) => body.stockEndType);
const unlistedSchema = z.object({ code: z.literal('StockConflict') }).transform(() => null);

/** Resolves to a type such as `stock` or `etf`, or to null when `code` is not listed. */
export function fetchStockEndType(
  client: SourceClient,
  code: string,
  priority: RequestPriority,
): Promise<string | null> {
  return client.fetchJson<string | null>({
    path: `/api/stock/${encodeURIComponent(code)}/integration`,
    schemas: { 200: listedSchema, 409: unlistedSchema },
    priority,
  });
}

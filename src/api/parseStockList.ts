import { z } from 'zod';
import type { Stock } from '@/src/domain';
import { mapInSlices } from './runInSlices';
import { stockSchema } from './wire';

const rowsSchema = z.array(z.unknown());

/** Validates a market's list in slices: at once, its 1,800 rows would delay touches. */
export async function parseStockList(body: unknown): Promise<Stock[]> {
  return mapInSlices(rowsSchema.parse(body), (row) => stockSchema.parse(row));
}

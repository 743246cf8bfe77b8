import { setImmediate } from 'node:timers/promises';
import { getLastFinishedDate } from '../marketHours';
import { findStockRecords, type StockRecord } from '../repositories/stockRecords';
import type { ServerContext } from '../ServerContext';

/** Resolves to records by code, which include those of the known stocks among `codes`. */
type RecordReader = (codes: string[]) => Promise<Map<string, StockRecord>>;

/** Returns a reader that serves all calls of one event loop iteration with a single query. */
export function createRecordReader({ pool, clock }: ServerContext): RecordReader {
  const pendingCodes = new Set<string>();
  let pendingQuery: ReturnType<RecordReader> | null = null;

  async function runPendingQuery(): ReturnType<RecordReader> {
    await setImmediate();
    const codes = [...pendingCodes];
    pendingCodes.clear();
    pendingQuery = null;
    return findStockRecords(pool, codes, getLastFinishedDate(clock.getTime()));
  }

  return (codes) => {
    for (const code of codes) pendingCodes.add(code);
    pendingQuery ??= runPendingQuery();
    return pendingQuery;
  };
}

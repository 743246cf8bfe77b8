import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Clock } from './clock';
import type { QuoteSource } from './sources/QuoteSource';

/** The dependencies that an entry point hands to the routes and to ingestion. */
export interface ServerContext {
  pool: Pool;
  quoteSource: QuoteSource;
  clock: Clock;
  logger: Logger;
}

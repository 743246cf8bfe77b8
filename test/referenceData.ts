import { existsSync } from 'node:fs';
import path from 'node:path';
import { DEFAULT_MARKET_DATA_DIRECTORY } from '@/dev/market/marketFiles';

/** Licensed market data, expected results and recorded responses, kept outside the repository. */
export const REFERENCE_DIRECTORY = path.dirname(DEFAULT_MARKET_DATA_DIRECTORY);

/** `describe` for tests that read `REFERENCE_DIRECTORY`; Jest reports them as skipped without it. */
export const describeWithReferenceData = existsSync(DEFAULT_MARKET_DATA_DIRECTORY)
  ? describe
  : describe.skip;

import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import path from 'node:path';
import type { QuoteSource } from '@/server/sources/QuoteSource';
import { addDays, getSeoulDateAndTime } from '@/src/domain';
import { createDatasetQuoteSource } from './datasetQuoteSource';
import { allowEmpty, dateField, parseField } from './fieldTypes';
import { openFileDataset } from './fileDataset';
import type { MarketDataset } from './MarketDataset';
import { DEFAULT_MARKET_DATA_DIRECTORY } from './marketFiles';
import { createSampleDataset } from './sampleMarket';

export interface DevQuoteSource {
  quoteSource: QuoteSource;
  /** 16 hexadecimal digits that change with the data, but not with `MARKET_DATA_END_DATE`. */
  datasetId: string;
  isSample: boolean;
}

/** Returns null when `configuredDirectory` is not set and `defaultDirectory` does not exist. */
function findDataDirectory(
  configuredDirectory: string | undefined,
  defaultDirectory: string,
): string | null {
  if (!configuredDirectory) return existsSync(defaultDirectory) ? defaultDirectory : null;
  const dataDirectory = path.resolve(configuredDirectory);
  if (!existsSync(dataDirectory)) {
    throw new Error(`MARKET_DATA_DIRECTORY is ${dataDirectory}, which does not exist`);
  }
  return dataDirectory;
}

function hideCandlesAfter(endDate: string, dataset: MarketDataset): MarketDataset {
  return {
    ...dataset,
    *readCandlesNewestFirst(code) {
      for (const candle of dataset.readCandlesNewestFirst(code)) {
        if (candle.date <= endDate) yield candle;
      }
    },
  };
}

/**
 * Serves the files in `MARKET_DATA_DIRECTORY` or `defaultDirectory`, or else a sample market that
 * ends yesterday. Throws on an invalid setting or `stocks.csv`; a malformed candle file rejects the
 * fetch that reads it.
 */
export function createDevQuoteSource(
  environment: Record<string, string | undefined>,
  defaultDirectory: string = DEFAULT_MARKET_DATA_DIRECTORY,
): DevQuoteSource {
  const { MARKET_DATA_DIRECTORY, MARKET_DATA_END_DATE = '' } = environment;
  const endDate = parseField('MARKET_DATA_END_DATE', MARKET_DATA_END_DATE, allowEmpty(dateField));
  const dataDirectory = findDataDirectory(MARKET_DATA_DIRECTORY?.trim(), defaultDirectory);
  const yesterday = addDays(getSeoulDateAndTime(new Date()).date, -1);
  const dataset = dataDirectory ? openFileDataset(dataDirectory) : createSampleDataset(yesterday);
  const digest = createHash('sha256').update(JSON.stringify(dataset.fingerprint)).digest('hex');
  return {
    quoteSource: createDatasetQuoteSource(endDate ? hideCandlesAfter(endDate, dataset) : dataset),
    datasetId: digest.slice(0, 16),
    isSample: dataDirectory === null,
  };
}

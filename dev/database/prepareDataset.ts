import type { Pool, PoolClient } from 'pg';
import { runTransaction } from '@/server/database/pool';

export interface DatasetIdentity {
  datasetId: string;
  /** The last date of a stand-in's candles; null for the live sources. */
  endDate: string | null;
}

async function readStoredIdentity(client: PoolClient): Promise<DatasetIdentity | undefined> {
  await client.query('CREATE TABLE IF NOT EXISTS dev_dataset (id text NOT NULL, end_date date)');
  const { rows } = await client.query<DatasetIdentity>(
    'SELECT id AS "datasetId", end_date AS "endDate" FROM dev_dataset',
  );
  return rows[0];
}

/**
 * Deletes the stored market data if it came from another dataset or goes past `dataset.endDate`.
 * Throws instead if the dev server did not store it, since it could then be production data.
 */
export function prepareDataset(pool: Pool, dataset: DatasetIdentity): Promise<void> {
  return runTransaction(pool, async (client) => {
    const stored = await readStoredIdentity(client);
    if (!stored) {
      const { rowCount } = await client.query('SELECT FROM stocks LIMIT 1');
      if (rowCount) {
        throw new Error(
          'The database holds market data that the dev server did not store. ' +
            'Set DATABASE_URL to another database.',
        );
      }
    } else if (
      stored.datasetId !== dataset.datasetId ||
      (stored.endDate ?? '') > (dataset.endDate ?? '')
    ) {
      await client.query('TRUNCATE stocks, candles, trading_days, task_runs CASCADE');
    } else if (stored.endDate !== dataset.endDate) {
      // Every task is due again, although no time has passed.
      await client.query('DELETE FROM task_runs');
    }
    if (dataset.endDate !== null) {
      // A stand-in needs no retry delay, and a file that failed may have been corrected.
      await client.query(
        'DELETE FROM series_attempts; DELETE FROM task_runs WHERE error IS NOT NULL',
      );
    }
    await client.query('DELETE FROM dev_dataset');
    await client.query('INSERT INTO dev_dataset VALUES ($1, $2)', [
      dataset.datasetId,
      dataset.endDate,
    ]);
  });
}

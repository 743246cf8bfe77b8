import { Client } from 'pg';

const DATASET_LOCK_ID = 7_301_002;

interface DatasetIdentity {
  datasetId: string;
  /** The last date of a stand-in's candles; null for the live sources. */
  endDate: string | null;
}

async function readStoredIdentity(client: Client): Promise<DatasetIdentity | undefined> {
  await client.query('CREATE TABLE IF NOT EXISTS dev_dataset (id text NOT NULL, end_date date)');
  const { rows } = await client.query<DatasetIdentity>(
    'SELECT id AS "datasetId", end_date::text AS "endDate" FROM dev_dataset',
  );
  return rows[0];
}

async function assertCondition(client: Client, condition: string, reason: string): Promise<void> {
  const { rowCount } = await client.query(`SELECT WHERE ${condition}`);
  if (rowCount === 0) throw new Error(`${reason}. Set DATABASE_URL to another database.`);
}

async function switchDataset(
  client: Client,
  stored: DatasetIdentity | undefined,
  { datasetId, endDate }: DatasetIdentity,
): Promise<void> {
  await client.query('BEGIN');
  await assertCondition(
    client,
    `pg_try_advisory_xact_lock(${DATASET_LOCK_ID})`,
    'Another dev server is running on this database with other market data',
  );
  if (!stored) {
    await assertCondition(
      client,
      'NOT EXISTS (SELECT FROM stocks)',
      'The database holds market data that the dev server did not store',
    );
  } else if (stored.datasetId !== datasetId || (stored.endDate ?? '') > (endDate ?? '')) {
    await client.query('TRUNCATE stocks, candles, trading_days CASCADE');
  }
  // Without `task_runs` every task is due again, although no time has passed.
  await client.query('TRUNCATE task_runs, dev_dataset');
  await client.query('INSERT INTO dev_dataset VALUES ($1, $2)', [datasetId, endDate]);
  await client.query('COMMIT');
}

/**
 * Deletes the stored market data if it came from another dataset or goes past `dataset.endDate`.
 * Throws instead if another dev server is using that data, or if it could be production data.
 */
export async function prepareDataset(databaseUrl: string, dataset: DatasetIdentity): Promise<void> {
  // The connection stays open, and so holds its lock, until the process exits.
  const client = new Client(databaseUrl);
  client.on('error', (error) => console.warn(`Dataset lock lost: ${error.message}`));
  await client.connect();
  await client.query('SELECT pg_advisory_lock_shared($1)', [DATASET_LOCK_ID]);

  const stored = await readStoredIdentity(client);
  if (stored?.datasetId !== dataset.datasetId || stored.endDate !== dataset.endDate) {
    await switchDataset(client, stored, dataset);
  }
  if (dataset.endDate !== null) {
    // A stand-in needs no retry delay, and a file that failed may have been corrected.
    await client.query(
      'DELETE FROM series_attempts; DELETE FROM task_runs WHERE error IS NOT NULL',
    );
  }
}

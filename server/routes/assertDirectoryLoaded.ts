import type { Pool } from 'pg';
import { getTaskRuns } from '../repositories/taskRuns';
import { HttpError } from './errors';

/** Throws 503 while the stock directory first loads, and 502 if that has failed. */
export async function assertDirectoryLoaded(pool: Pool): Promise<void> {
  const { directory } = await getTaskRuns(pool);
  if (directory?.succeededAt) return;
  if (directory?.error) throw new HttpError(502, directory.error);
  throw new HttpError(503, 'The stock directory is still loading');
}

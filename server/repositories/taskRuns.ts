import type { Queryable } from '../database/pool';

export type TaskName = 'tradingDays' | 'directory' | 'quotes' | 'sectors' | 'englishNames';

export interface TaskRun {
  name: TaskName;
  /** The start of the last attempt if it succeeded; the time of its failure otherwise. */
  attemptedAt: Date;
  succeededAt: Date | null;
  /** Null when the last attempt succeeded. */
  error: string | null;
}

export type TaskRuns = Partial<Record<TaskName, TaskRun>>;

export async function getTaskRuns(database: Queryable): Promise<TaskRuns> {
  const { rows } = await database.query<TaskRun>(
    `SELECT name, attempted_at AS "attemptedAt", succeeded_at AS "succeededAt", error
     FROM task_runs ORDER BY name`,
  );
  return Object.fromEntries(rows.map((run) => [run.name, run]));
}

export async function saveTaskRun(
  database: Queryable,
  { name, attemptedAt, error }: Omit<TaskRun, 'succeededAt'>,
): Promise<void> {
  await database.query(
    `INSERT INTO task_runs (name, attempted_at, succeeded_at, error) VALUES ($1, $2, $3, $4)
     ON CONFLICT (name) DO UPDATE
     SET attempted_at = $2, succeeded_at = coalesce($3, task_runs.succeeded_at), error = $4`,
    [name, attemptedAt, error === null ? attemptedAt : null, error],
  );
}

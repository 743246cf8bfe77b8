import { getSeoulDateAndTime } from '@/src/domain';
import { subtractMilliseconds } from '../clock';
import { getPublicMessage } from '../getPublicMessage';
import { getTaskRuns, saveTaskRun } from '../repositories/taskRuns';
import { listRecentTradingDays } from '../repositories/tradingDays';
import type { ServerContext } from '../ServerContext';
import { TASKS, type Task } from './tasks';

async function findDueTask({ pool, clock }: ServerContext): Promise<Task | undefined> {
  const now = clock.getTime();
  const taskRuns = await getTaskRuns(pool);
  const isTodayStored = (await listRecentTradingDays(pool)).includes(getSeoulDateAndTime(now).date);
  const isTradingDay = !isTodayStored && taskRuns.tradingDays?.error ? null : isTodayStored;

  return TASKS.find((task) => {
    const run = taskRuns[task.name];
    // The tasks after the directory have no stocks to work on until it has been saved.
    if (!run) return taskRuns.directory?.succeededAt !== null;
    if (run.error !== null) return run.attemptedAt <= subtractMilliseconds(now, task.retryDelayMs);
    return task.isDue({ now, succeededAt: run.attemptedAt, isTradingDay });
  });
}

/** Runs the first task that is due and records its outcome. Returns false when none is due. */
export async function runDueTask(context: ServerContext): Promise<boolean> {
  const { pool, clock, logger } = context;
  const task = await findDueTask(context);
  if (!task) return false;

  const { name } = task;
  const startTime = clock.getTime();
  try {
    await task.run(context);
    await saveTaskRun(pool, { name, attemptedAt: startTime, error: null });
    logger.info({ task: name }, 'Task finished');
  } catch (cause) {
    logger.warn({ task: name, reason: String(cause) }, 'Task failed');
    await saveTaskRun(pool, { name, attemptedAt: clock.getTime(), error: getPublicMessage(cause) });
  }
  return true;
}

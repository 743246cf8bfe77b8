import { DAY_MS, getSeoulDateAndTime, MINUTE_MS } from '@/src/domain';
import { subtractMilliseconds } from '../clock';
import {
  AFTER_OPEN_TIME,
  DAY_FINISHED_TIME,
  hasTimeOfDayPassed,
  TRADING_END_TIME,
  TRADING_START_TIME,
} from '../marketHours';
import { listStocks, updateStockColumn } from '../repositories/stocks';
import type { TaskName } from '../repositories/taskRuns';
import type { ServerContext } from '../ServerContext';
import { saveSnapshots } from './saveSnapshots';
import { updateDirectory } from './updateDirectory';
import { updateTradingDays } from './updateTradingDays';

const POLL_INTERVAL_MS = 3 * MINUTE_MS;

interface ScheduleState {
  now: Date;
  /** The start of the task's last successful run. */
  succeededAt: Date;
  /** Null when the trading days could not be fetched. */
  isTradingDay: boolean | null;
}

export interface Task {
  name: TaskName;
  /** The wait after a failed run. */
  retryDelayMs: number;
  isDue(state: ScheduleState): boolean;
  run(context: ServerContext): Promise<void>;
}

function hasDayOpenedOrFinished({ now, succeededAt }: ScheduleState): boolean {
  return [AFTER_OPEN_TIME, DAY_FINISHED_TIME].some((timeOfDay) =>
    hasTimeOfDayPassed(timeOfDay, succeededAt, now),
  );
}

function isPollDue({ now, succeededAt }: ScheduleState): boolean {
  const { time } = getSeoulDateAndTime(now);
  return (
    time >= TRADING_START_TIME &&
    time <= TRADING_END_TIME &&
    succeededAt <= subtractMilliseconds(now, POLL_INTERVAL_MS)
  );
}

/** In running order. Quotes follow the directory, whose prices lack the open, high and low. */
export const TASKS: Task[] = [
  {
    name: 'tradingDays',
    retryDelayMs: POLL_INTERVAL_MS,
    isDue: (state) => hasDayOpenedOrFinished(state) || (!state.isTradingDay && isPollDue(state)),
    run: updateTradingDays,
  },
  {
    name: 'directory',
    retryDelayMs: POLL_INTERVAL_MS,
    isDue: hasDayOpenedOrFinished,
    run: updateDirectory,
  },
  {
    name: 'quotes',
    retryDelayMs: POLL_INTERVAL_MS,
    isDue: (state) =>
      hasDayOpenedOrFinished(state) || (state.isTradingDay !== false && isPollDue(state)),
    async run({ pool, quoteSource, clock }) {
      const codes = (await listStocks(pool, null)).map(({ code }) => code);
      await saveSnapshots(pool, await quoteSource.fetchSnapshots(codes), clock.getTime());
    },
  },
  {
    name: 'sectors',
    retryDelayMs: 30 * MINUTE_MS,
    isDue: ({ now, succeededAt }) => hasTimeOfDayPassed(DAY_FINISHED_TIME, succeededAt, now),
    run: async ({ pool, quoteSource }) =>
      updateStockColumn(pool, 'sector', await quoteSource.fetchSectors()),
  },
  {
    name: 'englishNames',
    // KRX blocks an address that sends more than a few requests a day.
    retryDelayMs: DAY_MS,
    isDue: ({ now, succeededAt }) => succeededAt <= subtractMilliseconds(now, 7 * DAY_MS),
    run: async ({ pool, quoteSource }) =>
      updateStockColumn(pool, 'name_en', await quoteSource.fetchEnglishNames()),
  },
];

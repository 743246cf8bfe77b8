import PQueue from 'p-queue';
import { shallow } from 'zustand/vanilla/shallow';
import { runInSlices } from '@/src/api';
import {
  advanceLastStage,
  detectFearEntry,
  selectAlertsSinceMidnight,
  type CandleSet,
  type CurrentStage,
} from '@/src/domain';
import type { PermissionState } from '@/src/services/Services';
import type { StoreContext } from '../AppState';
import type { StageListener } from '../market/MarketContext';
import type { UserRecords, WatchlistData } from './userRecords';
import type { FearAlert } from './UserSlice';

/** No method rejects. */
export interface FearAlerts {
  /** Updates `lastStage` of the favourites among `stages` and sends the alerts that are due. */
  processStages: StageListener;
  refreshPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
}

/** Every pending alert that was not scheduled, also one of an interrupted run, is shown in the app. */
function flushPendingAlerts(watchlist: WatchlistData, scheduledCodes: string[]): WatchlistData {
  const { inAppAlerts, pendingAlerts } = watchlist;
  if (pendingAlerts.length === 0) return watchlist;
  const unsentAlerts = pendingAlerts.filter(({ code }) => !scheduledCodes.includes(code));
  const alertsByCode = new Map(
    [...inAppAlerts, ...unsentAlerts].map((alert) => [alert.code, alert]),
  );
  return { ...watchlist, pendingAlerts: [], inAppAlerts: [...alertsByCode.values()] };
}

export function createFearAlerts(
  { services, getState, setState }: StoreContext,
  records: UserRecords,
): FearAlerts {
  const { clock, notifier } = services;
  const stageQueue = new PQueue({ concurrency: 1 });

  async function publishPermission(request: Promise<PermissionState>): Promise<PermissionState> {
    const notificationPermission = await request.catch(() => getState().notificationPermission);
    setState({ notificationPermission });
    return notificationPermission;
  }

  function refreshPermission(): Promise<PermissionState> {
    return publishPermission(notifier.permissionState());
  }

  function* findDueAlerts(
    stages: CurrentStage[],
    candlesByCode?: Map<string, CandleSet>,
  ): Generator<number, FearAlert[]> {
    if (!getState().settings.fearAlerts) return [];
    const { items, alertLog } = records.watchlist.getValue();
    const sentAlerts = selectAlertsSinceMidnight(alertLog, clock.getTime());
    const dueAlerts: FearAlert[] = [];
    for (const current of stages) {
      const { code, stockName, stage, isIntraday } = current;
      const watchItem = items.find((item) => item.code === code);
      if (!watchItem || sentAlerts.some((alert) => alert.code === code)) continue;
      if (yield* detectFearEntry(watchItem, current, candlesByCode?.get(code))) {
        dueAlerts.push({ code, stockName, stage, isIntraday });
      }
    }
    return dueAlerts;
  }

  function applyStages(
    watchlist: WatchlistData,
    stages: CurrentStage[],
    alerts: FearAlert[],
  ): WatchlistData {
    const stagesByCode = new Map(stages.map((current) => [current.code, current]));
    const items = watchlist.items.map((item) => {
      const current = stagesByCode.get(item.code);
      if (!current) return item;
      const nextItem = { ...item, nameKo: current.stockName, ...advanceLastStage(item, current) };
      return shallow(item, nextItem) ? item : nextItem;
    });
    if (shallow(items, watchlist.items)) return watchlist;

    const now = clock.getTime();
    const alertLog = [
      ...selectAlertsSinceMidnight(watchlist.alertLog, now),
      ...alerts.map(({ code, stage }) => ({ code, stage, notifiedAt: now.toISOString() })),
    ];
    const pendingAlerts = [...watchlist.pendingAlerts, ...alerts];
    return { ...watchlist, items, alertLog, pendingAlerts };
  }

  /** Resolves to false when notifications are not permitted or scheduling fails. */
  async function scheduleAlert({ code, stage, ...details }: FearAlert): Promise<boolean> {
    if ((await refreshPermission()) !== 'granted') return false;
    const language = getState().settings.language ?? services.getDeviceLanguage();
    return notifier.schedule(code, stage, { ...details, language }).then(
      () => true,
      () => false,
    );
  }

  async function processStages(
    stages: CurrentStage[],
    candlesByCode?: Map<string, CandleSet>,
  ): Promise<void> {
    if (!records.settings.isLoaded()) return;
    const dueAlerts = await runInSlices(findDueAlerts(stages, candlesByCode));
    const result = await records.watchlist.updateValue((watchlist) =>
      applyStages(watchlist, stages, dueAlerts),
    );
    // `lastStage` is unchanged, so the next refresh finds the same alerts.
    if (result === 'saveFailed') return;

    const scheduledCodes: string[] = [];
    for (const alert of dueAlerts) if (await scheduleAlert(alert)) scheduledCodes.push(alert.code);
    await records.watchlist.updateValue((watchlist) =>
      flushPendingAlerts(watchlist, scheduledCodes),
    );
  }

  return {
    processStages: (stages, candlesByCode) =>
      stageQueue.add(() => processStages(stages, candlesByCode)),
    refreshPermission,
    requestPermission: () => publishPermission(notifier.requestPermission()),
  };
}

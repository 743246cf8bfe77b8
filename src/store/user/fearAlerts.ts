import { shallow } from 'zustand/vanilla/shallow';
import { advanceLastStage, hasEnteredFear, selectAlertsSinceMidnight } from '@/src/domain';
import type { PermissionState } from '@/src/services/Services';
import type { StoreContext } from '../AppState';
import type { CurrentStage } from '../market/MarketContext';
import type { UserRecords, WatchlistData } from './userRecords';
import type { InAppAlert } from './UserSlice';

/** No method rejects. */
export interface FearAlerts {
  /** Updates `lastStage` of the favourites among `stages` and sends the alerts that are due. */
  processStages(stages: CurrentStage[]): Promise<void>;
  refreshPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
}

export function createFearAlerts(
  { services, getState, setState }: StoreContext,
  records: UserRecords,
): FearAlerts {
  const { clock, notifier } = services;

  async function publishPermission(request: Promise<PermissionState>): Promise<PermissionState> {
    const notificationPermission = await request.catch(() => getState().notificationPermission);
    setState({ notificationPermission });
    return notificationPermission;
  }

  function refreshPermission(): Promise<PermissionState> {
    return publishPermission(notifier.permissionState());
  }

  function selectDueAlerts(watchlist: WatchlistData, stages: CurrentStage[]): InAppAlert[] {
    if (!getState().settings.fearAlerts) return [];
    const sentAlerts = selectAlertsSinceMidnight(watchlist.alertLog, clock.getTime());
    return stages.filter(
      ({ code, stage }) =>
        watchlist.items.some(
          (item) => item.code === code && hasEnteredFear(item.lastStage, stage),
        ) && !sentAlerts.some((alert) => alert.code === code),
    );
  }

  function applyStages(
    watchlist: WatchlistData,
    stages: CurrentStage[],
    alerts: InAppAlert[],
  ): WatchlistData {
    const stagesByCode = new Map(stages.map((current) => [current.code, current]));
    const items = watchlist.items.map((item) => {
      const current = stagesByCode.get(item.code);
      if (!current) return item;
      const lastStage = advanceLastStage(item.lastStage, current.stage, current.isIntraday);
      const nextItem = { ...item, nameKo: current.stockName, lastStage };
      return shallow(item, nextItem) ? item : nextItem;
    });
    if (shallow(items, watchlist.items)) return watchlist;

    const now = clock.getTime();
    const alertLog = [
      ...selectAlertsSinceMidnight(watchlist.alertLog, now),
      ...alerts.map(({ code, stage }) => ({ code, stage, notifiedAt: now.toISOString() })),
    ];
    return { ...watchlist, items, alertLog };
  }

  async function showInAppAlert(alert: InAppAlert): Promise<void> {
    await records.watchlist.updateValue((watchlist) => ({
      ...watchlist,
      inAppAlerts: [...watchlist.inAppAlerts.filter(({ code }) => code !== alert.code), alert],
    }));
  }

  async function sendAlert(alert: InAppAlert): Promise<void> {
    if ((await refreshPermission()) !== 'granted') return showInAppAlert(alert);
    const { code, stage, stockName, isIntraday } = alert;
    const language = getState().settings.language ?? services.getDeviceLanguage();
    await notifier
      .schedule(code, stage, { stockName, isIntraday, language })
      .catch(() => showInAppAlert(alert));
  }

  return {
    async processStages(stages) {
      if (!records.settings.isLoaded()) return;
      let dueAlerts: InAppAlert[] = [];
      const result = await records.watchlist.updateValue((watchlist) => {
        dueAlerts = selectDueAlerts(watchlist, stages);
        return applyStages(watchlist, stages, dueAlerts);
      });
      // After a failed save `lastStage` is unchanged, so the next refresh finds the same alerts.
      if (result === 'saved') await Promise.all(dueAlerts.map(sendAlert));
    },
    refreshPermission,
    requestPermission: () => publishPermission(notifier.requestPermission()),
  };
}

import * as Notifications from 'expo-notifications';
import type { Language } from '@/src/domain';
import { createTranslator, describeFearAlert } from '@/src/i18n';
import { getDeviceLanguage } from './deviceLanguage';
import type { Notifier, PermissionState } from './Services';

const CHANNEL_ID = 'fear-alerts';

/** Creates or renames the Android channel. On iOS it does nothing. */
async function saveChannel(language: Language): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: createTranslator(language).translate('alerts.title'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function getPermissionState({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): Promise<PermissionState> {
  // Null on iOS, and on Android until permission is first requested.
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  if (channel?.importance === Notifications.AndroidImportance.NONE) return 'denied';
  if (granted) return 'granted';
  // Android 13 reports the same status before the first prompt and after one refusal.
  return canAskAgain && !channel ? 'undetermined' : 'denied';
}

export function createLocalNotifier(): Notifier {
  // Without a handler, an alert from a foreground refresh is discarded. Android shows no banner
  // when `shouldPlaySound` is false.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async requestPermission() {
      // Android 13 shows the permission prompt only when a channel exists.
      await saveChannel(getDeviceLanguage());
      return getPermissionState(await Notifications.requestPermissionsAsync());
    },

    async permissionState() {
      return getPermissionState(await Notifications.getPermissionsAsync());
    },

    async schedule(code, stage, details) {
      const translator = createTranslator(details.language);
      await saveChannel(details.language);
      await Notifications.scheduleNotificationAsync({
        content: {
          title: translator.translate('alerts.title'),
          body: describeFearAlert({ ...details, stage }, translator),
          data: { code },
        },
        trigger: { channelId: CHANNEL_ID },
      });
    },

    addTapListener(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        const code = response?.notification.request.content.data?.code;
        if (typeof code !== 'string') return;
        Notifications.clearLastNotificationResponse();
        listener(code);
      }
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}

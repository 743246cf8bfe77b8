import * as Notifications from 'expo-notifications';
import { createLocalNotifier } from '../localNotifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('an alert names the stock and the stage, and carries the code', async () => {
  await createLocalNotifier().schedule('005930', 'FEAR', {
    stockName: '삼성전자',
    isIntraday: false,
    language: 'ko',
  });
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: {
      title: '공포 알림',
      body: '삼성전자, 공포 단계에 들어섰어요',
      data: { code: '005930' },
    },
    trigger: { channelId: 'fear-alerts' },
  });
});

test('the channel exists before permission is requested', async () => {
  await createLocalNotifier().requestPermission();
  expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

test.each([
  [{ granted: true, canAskAgain: true }, null, 'granted'],
  [{ granted: true, canAskAgain: true }, { importance: 6 }, 'granted'],
  [{ granted: true, canAskAgain: true }, { importance: 2 }, 'denied'],
  [{ granted: false, canAskAgain: true }, null, 'undetermined'],
  [{ granted: false, canAskAgain: true }, { importance: 6 }, 'denied'],
  [{ granted: false, canAskAgain: false }, null, 'denied'],
])('the permission %j with the channel %j is %s', async (status, channel, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(status);
  Notifications.getNotificationChannelAsync.mockResolvedValue(channel);
  expect(await createLocalNotifier().permissionState()).toBe(expected);
});

test('the tap that launched the app reaches a later listener', () => {
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data: { code: '0126Z0' } } } },
  });
  const listener = jest.fn();
  createLocalNotifier().addTapListener(listener);
  expect(listener).toHaveBeenCalledWith('0126Z0');
});

import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  advanceTimers,
  createCandles,
  createMarketServices,
  pressControl,
  renderApp,
  reopenApp,
  SAMSUNG,
} from '@/test/renderApp';

const ALERT_TEXT = '삼성전자, 공포 단계에 들어섰어요';

async function enterFearWithoutPermission(candleOptions = {}) {
  const services = createMarketServices();
  services.notifier.promptAnswer = 'denied';
  await renderApp('/', services);
  await pressControl('삼성전자 관심종목에 추가');
  services.backend.setStock(SAMSUNG, createCandles(3), candleOptions);
  await reopenApp();
  return services;
}

test('the in-app banner opens its stock', async () => {
  await enterFearWithoutPermission();
  await pressControl(ALERT_TEXT);
  expect(screen.getByRole('heading', { name: '공포' })).toBeOnTheScreen();
});

test('an alert from an unfinished candle says 장중', async () => {
  await enterFearWithoutPermission({ isIntraday: true });
  expect(screen.getByText('삼성전자, 장중 공포 단계에 들어섰어요')).toBeOnTheScreen();
});

test('the in-app banner links to the system settings', async () => {
  await enterFearWithoutPermission();
  await pressControl('기기 설정 열기');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('the in-app banner hides its link once permission is granted', async () => {
  const { notifier } = await enterFearWithoutPermission();
  notifier.permission = 'granted';
  await reopenApp();
  expect(screen.getByText(ALERT_TEXT)).toBeOnTheScreen();
  expect(screen.queryByText('기기 설정 열기')).toBeNull();
});

test('the in-app banner can be dismissed', async () => {
  await enterFearWithoutPermission();
  await pressControl('닫기');
  expect(screen.queryByText(ALERT_TEXT)).toBeNull();
});

test('tapping a notification opens its stock', async () => {
  const { services } = await renderApp();
  await act(() => services.notifier.tapAlert('086520'));
  await advanceTimers();
  expect(screen.getByRole('heading', { name: '에코프로' })).toBeOnTheScreen();
});

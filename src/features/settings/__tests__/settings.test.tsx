import { screen } from '@testing-library/react-native';
import { createMarketServices, pressControl, renderApp, restartApp } from '@/test/renderApp';

async function openResetSheetWithFavorite() {
  const app = await renderApp();
  await pressControl('삼성전자 관심종목에 추가');
  await pressControl('설정');
  await pressControl('데이터 초기화');
  return app;
}

test.each(['공포 알림', '음성 해설', '자막'])('the %s switch survives a restart', async (name) => {
  const { services } = await renderApp('/settings');
  await pressControl(name, 'switch');
  await restartApp(services, '/settings');
  expect(screen.getByRole('switch', { name })).not.toBeChecked();
});

test('with voice off, Detail has no voice button', async () => {
  const { services } = await renderApp('/settings');
  await pressControl('음성 해설', 'switch');
  await restartApp(services, '/stock/005930');
  expect(screen.queryByRole('button', { name: '음성으로 듣기' })).toBeNull();
});

test('denied notification permission shows a link to the system settings', async () => {
  const services = createMarketServices();
  services.notifier.permission = 'denied';
  await renderApp('/settings', services);
  expect(screen.getByRole('button', { name: '기기 설정 열기' })).toBeOnTheScreen();
});

test('cancelling Reset keeps the favourites', async () => {
  const { store } = await openResetSheetWithFavorite();
  await pressControl('취소');
  expect(store.getState().watchlist).toHaveLength(1);
});

test('Reset leads through the disclaimer to Home, without favourites and with the same Ants', async () => {
  await openResetSheetWithFavorite();
  await pressControl('초기화');
  await pressControl('확인하고 시작하기');
  expect(screen.getByRole('button', { name: '삼성전자 관심종목에 추가' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '개미 지갑, 개미 30마리' })).toBeOnTheScreen();
});

test("a screen reader gets a switch's description", async () => {
  await renderApp('/settings');
  expect(screen.getByHintText('관심종목이 공포 단계에 들어서면 알려드려요')).toBeOnTheScreen();
});

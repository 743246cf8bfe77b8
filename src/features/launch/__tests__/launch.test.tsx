import { screen } from '@testing-library/react-native';
import {
  advanceTimers,
  createMarketServices,
  launchApp,
  pressControl,
  renderApp,
  restartApp,
} from '@/test/renderApp';

test('the disclaimer blocks a deep link until it is acknowledged', async () => {
  await launchApp(createMarketServices(), '/stock/005930');
  expect(screen.queryByText('삼성전자')).toBeNull();
  await pressControl('확인하고 시작하기');
  expect(screen.getByRole('heading', { name: '삼성전자' })).toBeOnTheScreen();
});

test('a launch without a cache shows a progress bar', async () => {
  const services = createMarketServices();
  services.backend.holdResponses();
  await renderApp('/', services);
  expect(
    screen.getByRole('progressbar', { name: '최근 거래일 시세를 가져오고 있어요' }),
  ).toBeOnTheScreen();
});

test('a launch without a cache or a backend can be retried', async () => {
  const services = createMarketServices();
  services.backend.isOffline = true;
  await renderApp('/', services);
  services.backend.isOffline = false;
  await pressControl('다시 시도');
  expect(screen.getByText('삼성전자')).toBeOnTheScreen();
});

test('cached badges show before any request returns', async () => {
  const { services } = await renderApp();
  services.backend.holdResponses();
  await restartApp(services);
  expect(screen.getByRole('button', { name: /^삼성전자, 탐욕,/ })).toBeOnTheScreen();
});

test('a storage read that fails can be retried without losing favourites', async () => {
  const { services } = await renderApp();
  await pressControl('삼성전자 관심종목에 추가');
  services.storage.shouldFailRead = () => true;
  await restartApp(services, '/favorites');
  await advanceTimers(10_000);
  expect(screen.getByText('저장된 정보를 읽지 못했어요')).toBeOnTheScreen();

  services.storage.shouldFailRead = () => false;
  await pressControl('다시 시도');
  expect(screen.getByText('삼성전자')).toBeOnTheScreen();
});

test('a render error shows a recovery screen that leads back to the app', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { services } = await renderApp();
  const getTime = jest.spyOn(services.clock, 'getTime').mockReturnValue(new Date(NaN));
  await pressControl(/^삼성전자, /);
  expect(screen.getByText('화면을 표시하지 못했어요')).toBeOnTheScreen();

  getTime.mockRestore();
  await pressControl('다시 시도');
  expect(screen.getByText('삼성전자')).toBeOnTheScreen();
  consoleError.mockRestore();
});

test.each(['/missing', '/stock/not-a-code'])(
  'the link %s leads Home by way of a message',
  async (url) => {
    await renderApp(url);
    await pressControl('홈으로');
    expect(screen.getByRole('heading', { name: '코스피' })).toBeOnTheScreen();
  },
);

test("text follows the device's language", async () => {
  await launchApp(createMarketServices({ getDeviceLanguage: () => 'zh' }));
  expect(screen.getByRole('button', { name: '我已了解，开始使用' })).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { buildSignalHistory } from '@/src/domain';
import {
  advanceTimers,
  createCandles,
  createMarketServices,
  ECOPRO,
  pressControl,
  renderSubscribedApp,
  reopenApp,
  restartApp,
} from '@/test/renderApp';

const SIGNALS_URL = '/stock/086520/signals';

function listRowLabels() {
  return screen
    .getAllByLabelText(/단계로, /)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}

test('the newest signal is first, with pending returns', async () => {
  await renderSubscribedApp(SIGNALS_URL);
  expect(listRowLabels()[0]).toBe(
    '2027.01.07 · 37,171원, 중립 약세에서 공포 단계로, 5일 뒤 집계 전, 20일 뒤 집계 전, 60일 뒤 집계 전',
  );
});

test('the filter keeps the signals that entered the chosen stage', async () => {
  await renderSubscribedApp(SIGNALS_URL);
  await pressControl('탐욕', 'radio');
  expect(listRowLabels().filter((label) => !label.includes('에서 탐욕 단계로'))).toEqual([]);
});

test('the summary gives the sample sizes of the stage and of all days', async () => {
  const signalCount = buildSignalHistory('086520', createCandles(3)).filter(
    (event) => event.toStage === 'FEAR' && event.ret5 !== null,
  ).length;
  await renderSubscribedApp(SIGNALS_URL);
  await pressControl('공포', 'radio');
  const [signalSize, allDaysSize] = screen.getAllByText(/^\d+건$/);
  expect(signalSize).toHaveTextContent(`${signalCount}건`);
  expect(allDaysSize).toHaveTextContent('395건');
});

test('a progress bar shows until the history is ready', async () => {
  const services = createMarketServices();
  services.backend.holdResponses(({ path }) => path === '/candles');
  await renderSubscribedApp(SIGNALS_URL, services);
  expect(
    screen.getByRole('progressbar', { name: '지난 표정을 계산하고 있어요' }),
  ).toBeOnTheScreen();
});

test('offline, it covers only the days that the cache is long enough for', async () => {
  const { services } = await renderSubscribedApp('/stock/086520');
  services.backend.isOffline = true;
  await restartApp(services, SIGNALS_URL);
  await advanceTimers();
  expect(
    screen.getByText(/저장된 기간만 보여드려요: 2026\.11\.\d\d ~ 2027\.01\.07$/),
  ).toBeOnTheScreen();
});

test('a refresh without a connection keeps the whole history on screen', async () => {
  const { services } = await renderSubscribedApp('/stock/086520');
  await restartApp(services, SIGNALS_URL);
  services.backend.isOffline = true;
  await reopenApp();
  await advanceTimers(5000);
  expect(screen.getByText('395건')).toBeOnTheScreen();
});

test('a stock whose quote failed shows the cached period', async () => {
  const { services } = await renderSubscribedApp('/stock/086520');
  services.backend.failingCodes.add('086520');
  await restartApp(services, SIGNALS_URL);
  await advanceTimers();
  expect(screen.getByText(/저장된 기간만 보여드려요/)).toBeOnTheScreen();
});

test.each([0, 1, 30])('a listing with %d candles has no signals', async (candleCount) => {
  const services = createMarketServices();
  services.backend.setStock(ECOPRO, createCandles(3, candleCount));
  await renderSubscribedApp(SIGNALS_URL, services);
  expect(screen.getByText('해당하는 기록이 없어요')).toBeOnTheScreen();
});

test('offline without cached candles, it offers a retry', async () => {
  const { services } = await renderSubscribedApp();
  services.backend.isOffline = true;
  await restartApp(services, SIGNALS_URL);
  await advanceTimers();
  expect(screen.getByRole('button', { name: '다시 시도' })).toBeOnTheScreen();
});

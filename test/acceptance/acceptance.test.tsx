import { act, fireEvent, screen } from '@testing-library/react-native';
import { DATE_AXIS_HEIGHT } from '@/src/components/chart';
import { DAY_MS, MINUTE_MS } from '@/src/domain';
import { fireGesture, fireLayout } from '../gestures';
import {
  advanceTimers,
  createCandles,
  createMarketServices,
  launchApp,
  pressControl,
  pressTab,
  renderApp,
  renderSubscribedApp,
  reopenApp,
  restartApp,
  SAMSUNG,
} from '../renderApp';

/** Seeds of candles whose combined score is -0.8, and whose last day enters Fear from Neutral Bearish. */
const FEAR_SCORE_SEED = 1189;
const FEAR_ENTRY_SEED = 3;

const LAYERS_SCREEN_TITLE = '삼성전자 · 3D 분석';

test('1. a fresh install grants 30 Ants once', async () => {
  const { services } = await launchApp(createMarketServices());
  await pressControl('확인하고 시작하기');
  await pressControl(/^개미 지갑/);
  expect(screen.getByText('개미 30마리')).toBeOnTheScreen();
  expect(screen.getAllByText('환영 선물')).toHaveLength(1);

  await restartApp(services, '/wallet');
  expect(screen.getByText('개미 30마리')).toBeOnTheScreen();
  expect(screen.getAllByText('환영 선물')).toHaveLength(1);
});

test('2. a starred stock is in Favorites with a badge, also after a restart', async () => {
  const { services } = await renderApp();
  await pressControl('삼성전자 관심종목에 추가');
  await pressTab('관심종목');
  expect(screen.getByRole('button', { name: /^삼성전자, 탐욕,/ })).toBeOnTheScreen();

  await restartApp(services, '/favorites');
  expect(screen.getByRole('button', { name: /^삼성전자, 탐욕,/ })).toBeOnTheScreen();
  expect(screen.queryByText('현대차')).toBeNull();
});

test('3. a name from another tab is found and opens Detail with its stage', async () => {
  await renderApp();
  await pressControl('검색');
  await fireEvent.changeText(screen.getByLabelText('종목명, 초성 또는 코드'), '에코프로');
  await pressControl(/^에코프로, /);
  expect(screen.getByRole('heading', { name: '에코프로' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: '공포' })).toBeOnTheScreen();
});

test('4. candles with a combined score of -0.8 show Fear', async () => {
  const services = createMarketServices();
  services.backend.setStock(SAMSUNG, createCandles(FEAR_SCORE_SEED));
  await renderApp('/', services);
  await pressControl(/^삼성전자, /);
  expect(screen.getByText('종합 점수 -0.80')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: '공포' })).toBeOnTheScreen();
});

test('5. unlocking 3D costs 10 Ants and lasts 24 hours', async () => {
  const { services } = await renderApp('/stock/005930');
  await pressControl('3D 분석, 개미 10마리');
  await pressControl('잠금 해제');
  expect(screen.getByText(LAYERS_SCREEN_TITLE)).toBeOnTheScreen();

  services.clock.advanceTime(DAY_MS - MINUTE_MS);
  await advanceTimers(MINUTE_MS);
  expect(screen.getByText(LAYERS_SCREEN_TITLE)).toBeOnTheScreen();

  services.clock.advanceTime(MINUTE_MS);
  await advanceTimers(MINUTE_MS);
  expect(screen.queryByText(LAYERS_SCREEN_TITLE)).toBeNull();
  expect(screen.getByText('개미 20마리')).toBeOnTheScreen();
});

test('6. with 5 Ants, Signal History offers an ad and deducts nothing', async () => {
  const { services } = await renderApp('/wallet');
  await pressControl('출석 체크 +5');
  for (const featureName of ['AI 분석', '3D 분석', '전체 화면 지표']) {
    await pressControl(`${featureName}, 개미 10마리`);
    await pressControl('잠금 해제');
  }
  await restartApp(services, '/stock/005930');

  await pressControl('신호 기록, 개미 10마리');
  expect(screen.getByRole('button', { name: '광고 보기 +10' })).toBeEnabled();
  expect(screen.queryByRole('button', { name: '잠금 해제' })).toBeNull();
  expect(screen.getByText('개미 5마리')).toBeOnTheScreen();
});

test('7. a second check-in on one day is disabled and adds no entry', async () => {
  await renderApp('/wallet');
  await pressControl('출석 체크 +5');
  await pressControl('오늘 출석 완료');
  expect(screen.getByRole('button', { name: '오늘 출석 완료' })).toBeDisabled();
  expect(screen.getAllByText('출석 체크')).toHaveLength(1);
  expect(screen.getByText('개미 35마리')).toBeOnTheScreen();
});

test('8. a subscriber opens all four features with no cost and no ad', async () => {
  function expectNoCostOrAd() {
    expect(screen.queryAllByRole('button', { name: /개미 10마리|광고|잠금 해제/ })).toEqual([]);
  }
  async function visitScreen(controlName, getContent) {
    await pressControl(controlName);
    expect(getContent()).toBeOnTheScreen();
    expectNoCostOrAd();
    await pressControl('뒤로');
  }
  await renderSubscribedApp();
  await visitScreen(/^개미 지갑/, () => screen.getByText('구독 중이에요'));
  await pressControl('삼성전자 관심종목에 추가');
  await pressTab('관심종목');
  expectNoCostOrAd();
  await visitScreen('AI 분석', () => screen.getByRole('heading', { name: 'AI 분석' }));
  await pressControl(/^삼성전자, /);
  expectNoCostOrAd();
  await visitScreen('전체 화면 지표', () => screen.getByTestId('chart-area'));
  await visitScreen('3D 분석', () => screen.getByText(LAYERS_SCREEN_TITLE));
  await visitScreen('신호 기록', () => screen.getByText('삼성전자 · 신호 기록'));
});

test('9. a favourite that enters Fear sends one notification that day', async () => {
  const services = createMarketServices();
  const candles = createCandles(FEAR_ENTRY_SEED);
  services.backend.setStock(SAMSUNG, candles.slice(0, -1));
  await renderApp('/', services);
  await pressControl('삼성전자 관심종목에 추가');
  expect(screen.getByRole('button', { name: /^삼성전자, 중립 약세,/ })).toBeOnTheScreen();

  services.backend.setStock(SAMSUNG, candles);
  await reopenApp();
  expect(services.notifier.scheduledAlerts).toMatchObject([{ code: '005930', stage: 'FEAR' }]);

  await reopenApp();
  expect(services.notifier.scheduledAlerts).toHaveLength(1);
});

test('10. the split stops at 10% and a double tap maximises the price pane', async () => {
  await renderSubscribedApp('/stock/005930/chart');
  await fireLayout('chart-area', { width: 360, height: 500 });
  await fireGesture('divider-drag', { translationY: 0 }, { translationY: -2000 });
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ now: 10 });

  await fireGesture('price-pane-double-tap', {});
  expect(screen.getAllByTestId(/-pane$/)).toHaveLength(1);
  expect(screen.getByTestId('price-pane')).toHaveStyle({ height: 500 - DATE_AXIS_HEIGHT });
});

test('11. an offline launch shows the banner and the cached badges', async () => {
  const { services } = await renderApp();
  services.backend.isOffline = true;
  await act(() => services.connectivity.setConnected(false));

  await restartApp(services);
  expect(screen.getByText('오프라인 – 2027.01.07 기준 데이터')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^삼성전자, 탐욕,/ })).toBeOnTheScreen();
});

test('12. with the language set to Japanese, text and speech are Japanese', async () => {
  const { services } = await renderApp('/settings');
  await pressControl('日本語', 'radio');
  await pressControl('戻る');
  await pressControl(/^삼성전자, 強欲,/);
  await pressControl('音声で聞く');
  expect(screen.getByText('なぜこの表情？')).toBeOnTheScreen();
  expect(services.speech.spokenSentences).toMatchObject([
    { sentence: 'Samsung Electronicsは現在、強欲の段階です。', language: 'ja' },
  ]);
});

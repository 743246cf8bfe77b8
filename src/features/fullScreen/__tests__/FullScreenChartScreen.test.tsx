import { fireEvent, screen, within } from '@testing-library/react-native';
import { createIndicator } from '@/src/domain';
import { createCandlesFromCloses } from '@/src/features/charts/__tests__/extremeSeries';
import { formatDate, formatNumber, formatPrice, formatVolume } from '@/src/i18n';
import { fireGesture, fireLayout } from '@/test/gestures';
import {
  advanceTimers,
  createCandles,
  createMarketServices,
  pressControl,
  renderSubscribedApp,
  reopenApp,
  SAMSUNG,
} from '@/test/renderApp';

const CANDLES = createCandles();
const LAST_INDEX = CANDLES.length - 1;
const CHART_HEIGHT = 540;
const PANES_HEIGHT = 516;

async function openChart(search = '') {
  const app = await renderSubscribedApp(`/stock/005930/chart${search}`);
  await fireLayout('chart-area', { width: 380, height: CHART_HEIGHT });
  return app;
}

function panChart(translationX) {
  return fireGesture('chart-pan', { translationX: 0 }, { translationX, velocityX: 0 });
}

function fireAction(actionName, element = screen.getByTestId('price-pane')) {
  expect(element.props.accessibilityActions).toContainEqual(
    expect.objectContaining({ name: actionName }),
  );
  return fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
}

function getCrosshairIndex() {
  const label = screen.getByTestId('crosshair-tooltip').props['aria-label'];
  return CANDLES.findIndex(({ date }) => label.startsWith(formatDate(date, 'ko')));
}

/** Reads the candles at both edges of the plot with a long press. */
async function readVisibleRange() {
  await fireGesture('chart-long-press', { x: 0 });
  const firstIndex = getCrosshairIndex();
  await fireGesture('chart-long-press', { x: 380 });
  const lastIndex = getCrosshairIndex();
  return { firstIndex, lastIndex, candleCount: lastIndex - firstIndex + 1 };
}

function listHistoryRequests({ backend }) {
  return backend.requests.filter(({ path }) => path === '/candles');
}

describe('gestures', () => {
  test('a long press shows the date, prices, volume and indicator values of a candle', async () => {
    await openChart();
    await fireGesture('chart-long-press', { x: 380 });
    const { date, open, high, low, close, volume } = CANDLES[LAST_INDEX];
    const [openText, highText, lowText, closeText] = [open, high, low, close].map((price) =>
      formatPrice(price, 'ko'),
    );
    const tooltip = screen.getByTestId('crosshair-tooltip');
    expect(tooltip).toHaveTextContent(
      `${formatDate(date, 'ko')}시가${openText}고가${highText}저가${lowText}최종가${closeText}거래량${formatVolume(volume, 'ko')}`,
      { exact: false },
    );
    expect(tooltip).toHaveTextContent(
      `RSI${formatNumber(createIndicator('rsi', CANDLES).getValue(LAST_INDEX))}`,
      { exact: false },
    );
  });

  test('a drag to the right hides the crosshair and shows older candles', async () => {
    await openChart();
    expect(await readVisibleRange()).toMatchObject({ lastIndex: LAST_INDEX, candleCount: 59 });
    await panChart(100);
    expect(screen.queryByTestId('crosshair-tooltip')).toBeNull();
    expect(await readVisibleRange()).toMatchObject({ lastIndex: LAST_INDEX - 19, candleCount: 60 });
  });

  test('a double tap finds the pane that was scrolled under the finger', async () => {
    await openChart();
    await fireEvent.scroll(screen.getByTestId('pane-scroll-view'), {
      nativeEvent: { contentOffset: { y: 60 } },
    });
    await fireGesture('lower-panes-double-tap', { y: 50 });
    expect(screen.getByTestId('rsi-pane')).toHaveStyle({ height: PANES_HEIGHT });
  });

  test('a pinch zooms around the fingers', async () => {
    await openChart();
    const { firstIndex } = await readVisibleRange();
    await fireGesture('chart-pinch', { scale: 1, focalX: 0 }, { scale: 2, focalX: 0 });
    expect(await readVisibleRange()).toMatchObject({ firstIndex, candleCount: 30 });
  });

  test.each([
    [-2000, 10],
    [-100, 40],
    [2000, 90],
  ])('a divider drag of %d dp sets the split to %d', async (translationY, expectedPercent) => {
    await openChart();
    await fireGesture('divider-drag', { translationY: 0 }, { translationY });
    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
      min: 10,
      max: 90,
      now: expectedPercent,
    });
    expect(screen.getByTestId('price-pane')).toHaveStyle({ height: 5 * expectedPercent });
  });

  test.each([
    ['price', 'price-pane-double-tap', 150],
    ['volume', 'lower-panes-double-tap', 50],
    ['rsi', 'lower-panes-double-tap', 200],
  ])(
    'a double tap maximises the %s pane, and another restores it',
    async (paneId, gestureTestId, y) => {
      await openChart();
      await fireGesture(gestureTestId, { y });
      expect(screen.getAllByTestId(/-pane$/)).toHaveLength(1);
      expect(screen.getByTestId(`${paneId}-pane`)).toHaveStyle({ height: PANES_HEIGHT });

      await fireGesture(`${paneId}-pane-double-tap`, {});
      expect(screen.getAllByTestId(/-pane$/)).toHaveLength(3);
      expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ now: 60 });
    },
  );
});

describe('accessibility actions', () => {
  test('pan by half of the plot', async () => {
    await openChart();
    await fireAction('panBackward');
    expect((await readVisibleRange()).lastIndex).toBe(LAST_INDEX - 29);
    await fireAction('panForward');
    expect((await readVisibleRange()).lastIndex).toBe(LAST_INDEX);
  });

  test('zoom around the latest visible candle', async () => {
    await openChart();
    await fireAction('zoomIn');
    expect(await readVisibleRange()).toMatchObject({ lastIndex: LAST_INDEX, candleCount: 39 });
    await fireAction('zoomOut');
    expect(await readVisibleRange()).toMatchObject({ lastIndex: LAST_INDEX, candleCount: 59 });
  });

  test('read one candle after another, from the latest', async () => {
    await openChart();
    const indexes = [];
    for (const actionName of ['previousCandle', 'previousCandle', 'nextCandle', 'nextCandle']) {
      await fireAction(actionName);
      indexes.push(getCrosshairIndex());
    }
    expect(indexes).toEqual([LAST_INDEX, LAST_INDEX - 1, LAST_INDEX, LAST_INDEX]);
  });

  test('move the divider', async () => {
    await openChart();
    await fireAction('increment', screen.getByRole('adjustable'));
    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ now: 70 });
    await fireAction('decrement', screen.getByRole('adjustable'));
    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ now: 60 });
  });

  test('maximise and restore a pane', async () => {
    await openChart();
    await fireAction('maximize');
    expect(screen.getByTestId('price-pane')).toHaveStyle({ height: PANES_HEIGHT });
    await fireAction('restore');
    expect(screen.getByTestId('price-pane')).toHaveStyle({ height: 300 });
  });
});

describe('older history', () => {
  test('loads once near the oldest cached candle, without moving the view', async () => {
    const { services } = await openChart();
    expect(listHistoryRequests(services)).toEqual([]);

    services.backend.holdResponses();
    await panChart(5000);
    expect(
      screen.getByRole('progressbar', { name: '이전 기록을 불러오고 있어요' }),
    ).toBeOnTheScreen();
    const range = await readVisibleRange();
    expect(range.firstIndex).toBe(70);

    services.backend.releaseResponses();
    await advanceTimers();
    expect(screen.queryByRole('progressbar')).toBeNull();
    expect(await readVisibleRange()).toEqual(range);

    await panChart(5000);
    expect((await readVisibleRange()).firstIndex).toBe(0);
    expect(listHistoryRequests(services)).toMatchObject([{ params: { code: '005930', tf: 'D' } }]);
  });

  test('reports a failure and loads on retry', async () => {
    const { services } = await openChart();
    services.backend.isOffline = true;
    await panChart(5000);
    await advanceTimers(5000);
    expect((await readVisibleRange()).firstIndex).toBe(70);

    services.backend.isOffline = false;
    await pressControl('이전 기록을 불러오지 못했어요 · 다시 시도');
    await panChart(5000);
    expect((await readVisibleRange()).firstIndex).toBe(0);
  });

  test('is discarded when a refresh adjusts the prices', async () => {
    const { services } = await openChart();
    await panChart(5000);
    await panChart(-5000);
    const adjustedCandles = createCandles(2);
    services.backend.setStock(SAMSUNG, adjustedCandles);
    services.backend.holdResponses(({ path }) => path === '/candles');
    await reopenApp();
    await fireAction('previousCandle');
    expect(screen.getByTestId('crosshair-tooltip')).toHaveTextContent(
      new RegExp(`최종가${formatPrice(adjustedCandles[LAST_INDEX].close, 'ko')}`),
    );
  });

  test('is not requested for a timeframe that the cache holds in full', async () => {
    const { services } = await openChart('?timeframe=W');
    await panChart(5000);
    expect(listHistoryRequests(services)).toEqual([]);
  });
});

describe('selection', () => {
  test('the switcher changes the timeframe of the candles', async () => {
    await openChart();
    await pressControl('주봉', 'radio');
    await fireAction('previousCandle');
    await fireAction('previousCandle');
    expect(
      within(screen.getByTestId('crosshair-tooltip')).getByText('2027.01.01'),
    ).toBeOnTheScreen();
  });

  test('the switcher keeps the measured size of the chart', async () => {
    await openChart();
    await pressControl('주봉', 'radio');
    expect(screen.getByTestId('price-pane')).toHaveStyle({ height: 300 });
  });

  test('the sheet adds and removes panes', async () => {
    await openChart('?indicator=rsi');
    await pressControl('지표 선택');
    await pressControl('MACD', 'checkbox');
    await pressControl('거래량', 'checkbox');
    await pressControl('닫기');
    expect(screen.getAllByTestId(/-pane$/).map(({ props }) => props.testID)).toEqual([
      'price-pane',
      'macd-pane',
      'rsi-pane',
    ]);
  });

  test('an indicator with too few candles is named', async () => {
    await openChart('?indicator=sma200&timeframe=M');
    expect(screen.getByText('데이터 부족: 200일선 돌파')).toBeOnTheScreen();
  });

  test('an indicator whose vote is 0 under low volatility is named', async () => {
    const services = createMarketServices();
    const closes = Array.from({ length: 300 }, (_, index) => 1_000_000 + 100 * index);
    services.backend.setStock(SAMSUNG, createCandlesFromCloses(closes));
    await renderSubscribedApp('/stock/005930/chart?indicator=rsi', services);
    expect(screen.getByText('가격 변동이 거의 없어 0점: 거래량')).toBeOnTheScreen();
  });
});

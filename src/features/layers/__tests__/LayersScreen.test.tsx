import { fireEvent, screen } from '@testing-library/react-native';
import {
  createCandlesFromCloses,
  EXTREME_SERIES,
  INVALID_NUMBER,
} from '@/src/features/charts/__tests__/extremeSeries';
import { fireGesture } from '@/test/gestures';
import { createMarketServices, renderSubscribedApp, SAMSUNG } from '@/test/renderApp';

const HIDDEN = { includeHiddenElements: true };
const RISING_CLOSES = Array.from({ length: 1500 }, (_, index) => Math.round(1000 * 1.005 ** index));
const PULLBACK_CLOSES = RISING_CLOSES.slice(-20, -1).reverse();

function openLayers(candles = createCandlesFromCloses(RISING_CLOSES)) {
  const services = createMarketServices();
  services.backend.setStock(SAMSUNG, candles);
  return renderSubscribedApp('/stock/005930/3d', services);
}

function getFrontLayerMatrix() {
  const [scaleX, , , , translateX, translateY] = screen.getByTestId('layer-D', HIDDEN).props.matrix;
  return { scaleX, translateX, translateY };
}

test('says so when no timeframes conflict', async () => {
  await openLayers();
  expect(
    screen.getByRole('img', { name: /^일봉 · .*탐욕, 주봉 · .*탐욕, 월봉 · .*탐욕$/ }),
  ).toBeOnTheScreen();
  expect(screen.getByText('크게 엇갈리는 기간이 없어요')).toBeOnTheScreen();
  expect(screen.queryByTestId('conflict-lines', HIDDEN)).toBeNull();
});

test('links and lists the indicators with opposite votes', async () => {
  await openLayers(createCandlesFromCloses([...RISING_CLOSES, ...PULLBACK_CLOSES]));
  expect(screen.getByText('일봉과 월봉의 표정이 크게 엇갈려요').parent).toHaveTextContent(
    /모멘텀 지수일봉 -2 · 월봉 \+2/,
  );
  expect(screen.getByTestId('conflict-lines', HIDDEN)).toBeOnTheScreen();
  expect(screen.queryByText('크게 엇갈리는 기간이 없어요')).toBeNull();
});

test('a drag rotates the layers', async () => {
  await openLayers();
  const { translateX } = getFrontLayerMatrix();
  await fireGesture('layers-drag', { translationX: 0 }, { translationX: 60 });
  expect(getFrontLayerMatrix().translateX).toBeGreaterThan(translateX);
});

test('a pinch zooms the layers', async () => {
  await openLayers();
  const { scaleX } = getFrontLayerMatrix();
  await fireGesture('layers-pinch', { scale: 1 }, { scale: 2 });
  expect(getFrontLayerMatrix().scaleX).toBeCloseTo(2 * scaleX);
});

test.each([
  ['rotateLeft', 'translateX', -1],
  ['rotateRight', 'translateX', 1],
  ['rotateUp', 'translateY', -1],
  ['rotateDown', 'translateY', 1],
  ['zoomIn', 'scaleX', 1],
  ['zoomOut', 'scaleX', -1],
])('the accessibility action %s changes %s', async (actionName, field, expectedSign) => {
  await openLayers();
  const initialMatrix = getFrontLayerMatrix();
  await fireEvent(screen.getByTestId('layer-scene'), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  expect(Math.sign(getFrontLayerMatrix()[field] - initialMatrix[field])).toBe(expectedSign);
});

test.each(EXTREME_SERIES.filter(([, candles]) => candles.length > 0))(
  'draws only finite numbers with %s',
  async (_name, candles) => {
    await openLayers(candles);
    const paths = screen.getByTestId('layer-scene').queryAll(({ props }) => 'd' in props);
    expect(paths.length).toBeGreaterThanOrEqual(3);
    expect(paths.map(({ props }) => props.d).join('')).not.toMatch(INVALID_NUMBER);
  },
);

test('says that a stock without candles has never traded', async () => {
  await openLayers([]);
  expect(screen.getByText('아직 거래 기록이 없어요')).toBeOnTheScreen();
});

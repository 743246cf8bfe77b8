import { openDetailAsSubscriber, tapControl } from './openApp';

const MOVE_COUNT = 20;
const FRAME_MS = 16;
/** Longer than any tap, so that two presses in a row are not a double tap. */
const LONG_PRESS_MS = 1000;

async function openScreen(entryName, testId) {
  // Reduced motion turns off the inertia of a pan, so the viewport is final when the finger lifts.
  const page = await openDetailAsSubscriber({ reducedMotion: 'reduce' });
  await tapControl(page, entryName);
  await page.getByTestId(testId).tap({ trial: true });
  const session = await page.context().newCDPSession(page);

  function dispatchTouch(type, points = []) {
    return session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(([x, y], id) => ({ x, y, id })),
    });
  }

  async function moveFingers(startPoints, endPoints) {
    for (let step = 1; step <= MOVE_COUNT; step++) {
      const points = startPoints.map((point, finger) =>
        point.map((start, axis) => start + ((endPoints[finger][axis] - start) * step) / MOVE_COUNT),
      );
      await dispatchTouch('touchMove', points);
      await page.waitForTimeout(FRAME_MS);
    }
  }

  async function dragFingers(startPoints, endPoints, holdMs = 0) {
    await dispatchTouch('touchStart', startPoints);
    await page.waitForTimeout(holdMs);
    await moveFingers(startPoints, endPoints);
    await dispatchTouch('touchEnd');
  }

  return { page, dispatchTouch, moveFingers, dragFingers };
}

function openChart() {
  return openScreen(/^전체 화면 지표/, 'price-pane');
}

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return [x + width / 2, y + height / 2];
}

/** Queues all events at once, so that a slow machine cannot exceed the delay between two taps. */
async function doubleTapPane({ page, dispatchTouch }, testId) {
  const point = await getCenter(page.getByTestId(testId));
  await Promise.all(
    [1, 2].flatMap(() => [dispatchTouch('touchStart', [point]), dispatchTouch('touchEnd')]),
  );
}

async function getTooltipDate(page) {
  return (await page.getByTestId('crosshair-tooltip').innerText()).slice(0, 10);
}

async function readDateAt({ page, dispatchTouch }, x) {
  await dispatchTouch('touchStart', [[x, 200]]);
  await page.waitForTimeout(LONG_PRESS_MS);
  const date = await getTooltipDate(page);
  await dispatchTouch('touchEnd');
  return date;
}

test('the split stops at 10%, and a double tap makes the price pane fill the screen', async () => {
  const chart = await openChart();
  const { page } = chart;
  const divider = page.getByRole('slider');
  await chart.dragFingers([await getCenter(divider)], [[180, 5]]);
  expect(await divider.getAttribute('aria-valuenow')).toBe('10');

  await doubleTapPane(chart, 'price-pane');
  await divider.waitFor({ state: 'detached' });
  const paneBox = await page.getByTestId('price-pane').boundingBox();
  const areaBox = await page.getByTestId('chart-area').boundingBox();
  expect(paneBox.height).toBeGreaterThan(0.9 * areaBox.height);

  await doubleTapPane(chart, 'price-pane');
  expect(await divider.getAttribute('aria-valuenow')).toBe('10');
});

test('the divider moves to 90% after the finger has rested on it', async () => {
  const { page, dragFingers } = await openChart();
  const divider = page.getByRole('slider');
  await dragFingers([await getCenter(divider)], [[180, 630]], 600);
  expect(await divider.getAttribute('aria-valuenow')).toBe('90');
});

test('after a long press on an indicator pane, the crosshair follows the finger', async () => {
  const { page, dispatchTouch, moveFingers } = await openChart();
  const [x, y] = await getCenter(page.getByTestId('rsi-pane'));
  await dispatchTouch('touchStart', [[x, y]]);
  const initialDate = await getTooltipDate(page);
  await moveFingers([[x, y]], [[x - 100, y]]);
  expect((await getTooltipDate(page)) < initialDate).toBe(true);
});

test.each(['price-pane', 'rsi-pane'])(
  'a drag to the right on %s shows older candles',
  async (testId) => {
    const chart = await openChart();
    const initialDate = await readDateAt(chart, 150);
    const [, y] = await getCenter(chart.page.getByTestId(testId));
    await chart.dragFingers([[30, y]], [[350, y]]);
    expect((await readDateAt(chart, 150)) < initialDate).toBe(true);
  },
);

test('a vertical drag scrolls the indicator panes that do not fit', async () => {
  const { page, dragFingers } = await openChart();
  await dragFingers([await getCenter(page.getByRole('slider'))], [[180, 450]]);
  const [x, y] = await getCenter(page.getByTestId('volume-pane'));
  await dragFingers([[x, y]], [[x, y - 400]]);
  expect((await getCenter(page.getByTestId('volume-pane')))[1]).toBeLessThan(y);
});

test('a vertical drag with a horizontal drift does not pan', async () => {
  const chart = await openChart();
  const initialDate = await readDateAt(chart, 150);
  await chart.dragFingers([[100, 100]], [[150, 400]]);
  expect(await readDateAt(chart, 150)).toBe(initialDate);
});

test('a pinch narrows the visible dates from both sides', async () => {
  const chart = await openChart();
  const firstDate = await readDateAt(chart, 30);
  const lastDate = await readDateAt(chart, 260);
  await chart.dragFingers(
    [
      [120, 200],
      [180, 200],
    ],
    [
      [40, 200],
      [260, 200],
    ],
  );
  expect((await readDateAt(chart, 30)) > firstDate).toBe(true);
  expect((await readDateAt(chart, 260)) < lastDate).toBe(true);
});

test('a drag rotates the 3D layers and a pinch zooms them', async () => {
  const { page, dragFingers } = await openScreen(/^3D 분석/, 'layer-scene');
  const frontLayer = page.getByTestId('layer-D');
  const initialBox = await frontLayer.boundingBox();
  await dragFingers([[150, 200]], [[220, 200]]);
  const rotatedBox = await frontLayer.boundingBox();
  expect(rotatedBox.x).toBeGreaterThan(initialBox.x);

  await dragFingers(
    [
      [150, 200],
      [210, 200],
    ],
    [
      [70, 200],
      [290, 200],
    ],
  );
  expect((await frontLayer.boundingBox()).width).toBeGreaterThan(1.2 * rotatedBox.width);
});

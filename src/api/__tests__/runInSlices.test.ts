import { runInSlices } from '../runInSlices';

let elapsedMs;

beforeEach(() => {
  elapsedMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => elapsedMs);
});
afterEach(() => jest.restoreAllMocks());

function* simulateWork(durationMs) {
  while (elapsedMs < durationMs) yield ++elapsedMs / durationMs;
  return 'result';
}

it('reports progress after each slice and returns the result', async () => {
  const onProgress = jest.fn();
  expect(await runInSlices(simulateWork(20), { onProgress })).toBe('result');
  expect(onProgress.mock.calls).toEqual([[0.4], [0.8]]);
});

it('lets a waiting event run after the first slice', async () => {
  const eventTime = new Promise((resolve) => setTimeout(() => resolve(elapsedMs), 0));
  await runInSlices(simulateWork(100));
  expect(await eventTime).toBe(8);
});

it('stops before the next slice when aborted', async () => {
  const controller = new AbortController();
  const task = runInSlices(simulateWork(100), { signal: controller.signal });
  controller.abort();
  await expect(task).rejects.toMatchObject({ name: 'AbortError' });
  expect(elapsedMs).toBe(8);
});

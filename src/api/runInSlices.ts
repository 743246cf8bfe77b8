/** Half a frame, so that several concurrent tasks together still block for less than 50 ms. */
const SLICE_DURATION_MS = 8;

interface SliceOptions {
  /** Receives the last value that the generator yielded in each unfinished slice. */
  onProgress?: (progress: number) => void;
  signal?: AbortSignal;
}

/**
 * Runs `generator` to its result and returns to the event loop between slices, so that touches are
 * handled. Rejects before the next slice once `signal` is aborted.
 */
export async function runInSlices<Result>(
  generator: Generator<number, Result>,
  { onProgress, signal }: SliceOptions = {},
): Promise<Result> {
  while (true) {
    signal?.throwIfAborted();
    const deadline = performance.now() + SLICE_DURATION_MS;
    let step = generator.next();
    while (!step.done && performance.now() < deadline) step = generator.next();
    if (step.done) return step.value;
    onProgress?.(step.value);
    await new Promise((resolve) => setTimeout(resolve, 0));
  }
}

/** `items.map(transform)`, run in slices. */
export function mapInSlices<Item, Result>(
  items: Item[],
  transform: (item: Item) => Result,
): Promise<Result[]> {
  function* transformItems(): Generator<number, Result[]> {
    const results: Result[] = [];
    for (const item of items) {
      results.push(transform(item));
      yield results.length / items.length;
    }
    return results;
  }
  return runInSlices(transformItems());
}

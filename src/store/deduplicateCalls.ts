/** Wraps `task` so that a call made while it is running returns the promise of that run. */
export function deduplicateCalls<Result>(task: () => Promise<Result>): () => Promise<Result> {
  let runningTask: Promise<Result> | null = null;
  return () => {
    runningTask ??= task().finally(() => (runningTask = null));
    return runningTask;
  };
}

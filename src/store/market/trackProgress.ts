import { sum } from 'd3-array';

interface Step {
  task: Promise<void>;
  weight: number;
}

/** Waits for every step and reports the finished share of their total weight, from 0 to 1. */
export async function trackProgress(
  steps: Step[],
  onProgress: (progress: number) => void,
): Promise<void> {
  const totalWeight = sum(steps, (step) => step.weight);
  let finishedWeight = 0;
  onProgress(0);
  await Promise.all(
    steps.map(async ({ task, weight }) => {
      await task;
      finishedWeight += weight;
      onProgress(finishedWeight / totalWeight);
    }),
  );
}

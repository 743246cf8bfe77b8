import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { backgroundScheduler } from '../backgroundScheduler';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: jest.fn(async () => {}),
}));

test('the registered task is the defined one', () => {
  backgroundScheduler.registerTask(async () => {});
  const [taskName] = TaskManager.defineTask.mock.lastCall;
  expect(BackgroundTask.registerTaskAsync).toHaveBeenLastCalledWith(taskName, {
    minimumInterval: 60,
  });
});

test('success is reported only after the task has finished', async () => {
  const events = [];
  backgroundScheduler.registerTask(async () => {
    await new Promise(setImmediate);
    events.push('finished');
  });
  const [, runTask] = TaskManager.defineTask.mock.lastCall;
  events.push(await runTask());
  expect(events).toEqual(['finished', BackgroundTask.BackgroundTaskResult.Success]);
});

import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask, type TaskManagerTaskBody } from 'expo-task-manager';

import { registerBackgroundTask } from './backgroundTask';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

it('defines the task synchronously, as a launch in the background requires', () => {
  void registerBackgroundTask(jest.fn());

  expect(defineTask).toHaveBeenCalledTimes(1);
});

it('asks for a run every 15 minutes', async () => {
  await registerBackgroundTask(jest.fn());

  expect(registerTaskAsync).toHaveBeenCalledWith(expect.any(String), { minimumInterval: 15 });
});

it('reports a rejected run as failed', async () => {
  await registerBackgroundTask(() => Promise.reject(new Error('no connection')));
  const runTask = jest.mocked(defineTask).mock.lastCall?.[1];

  const actual = await runTask?.({} as TaskManagerTaskBody);

  expect(actual).toBe(BackgroundTaskResult.Failed);
});

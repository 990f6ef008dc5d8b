import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';

import { registerBackgroundSync } from './background-task';

jest.mock('./error-log');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn().mockResolvedValue(undefined),
}));

function registerTask(drainQueue: () => Promise<void>) {
  registerBackgroundSync(drainQueue);
  const [taskName, runTask] = jest.requireMock('expo-task-manager').defineTask.mock.lastCall;

  return { taskName, runTask };
}

it('schedules the task that it defines', () => {
  const { taskName } = registerTask(jest.fn());

  expect(registerTaskAsync).toHaveBeenLastCalledWith(taskName, { minimumInterval: 15 });
});

it('drains the queue when the system runs the task', async () => {
  const drainQueue = jest.fn();
  const { runTask } = registerTask(drainQueue);

  expect(await runTask()).toBe(BackgroundTaskResult.Success);
  expect(drainQueue).toHaveBeenCalledTimes(1);
});

it('reports a failed drain to the system', async () => {
  const { runTask } = registerTask(jest.fn().mockRejectedValue(new Error('Keychain is locked')));

  expect(await runTask()).toBe(BackgroundTaskResult.Failed);
});

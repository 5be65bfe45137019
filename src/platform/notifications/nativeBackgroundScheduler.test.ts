import { registerTaskAsync } from 'expo-background-task';
import { nativeBackgroundScheduler } from './nativeBackgroundScheduler';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: jest.fn(),
}));

const [definedName, runDefinedTask] =
  jest.requireMock('expo-task-manager').defineTask.mock.lastCall;

it('registers the task that was defined at import, with an interval in minutes', async () => {
  await nativeBackgroundScheduler.registerTask(jest.fn());

  expect(registerTaskAsync).toHaveBeenCalledWith(definedName, { minimumInterval: 60 });
});

it('runs the registered task when the system starts the defined one', async () => {
  const task = jest.fn();
  await nativeBackgroundScheduler.registerTask(task);

  await runDefinedTask();

  expect(task).toHaveBeenCalledTimes(1);
});

import BackgroundFetch from 'react-native-background-fetch';

import {createFakeCrashReporter} from '../../../dev/fakes/crashReporter';
import {registerBackgroundFetch} from '../../../services/native/backgroundFetch';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

function registerTask(runTask = jest.fn()) {
  const crashReporter = createFakeCrashReporter();
  const startBackgroundFetch = registerBackgroundFetch({
    runTask,
    crashReporter,
  });
  const [runHeadlessTask] = BackgroundFetch.registerHeadlessTask.mock.lastCall;
  return {crashReporter, runHeadlessTask, runTask, startBackgroundFetch};
}

beforeEach(() => jest.clearAllMocks());

test('fetching continues after termination and reboot', async () => {
  await registerTask().startBackgroundFetch();

  expect(BackgroundFetch.configure.mock.lastCall[0]).toMatchObject({
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true,
  });
});

test('a headless start does not call configure, which would end the running task', async () => {
  const {runHeadlessTask} = registerTask();

  await runHeadlessTask({taskId: 'task1', timeout: false});

  expect(BackgroundFetch.configure).not.toHaveBeenCalled();
});

test('a failed task is reported and finished', async () => {
  const error = new Error('Simulated task failure');
  const {crashReporter, runHeadlessTask} = registerTask(() =>
    Promise.reject(error),
  );

  await runHeadlessTask({taskId: 'task1', timeout: false});

  expect(crashReporter.errors).toEqual([error]);
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task1');
});

test('a timeout finishes without running the task', async () => {
  const {runHeadlessTask, runTask} = registerTask();

  await runHeadlessTask({taskId: 'task1', timeout: true});

  expect(runTask).not.toHaveBeenCalled();
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task1');
});

test('disabled Background App Refresh is logged', async () => {
  BackgroundFetch.configure.mockRejectedValueOnce(new Error('1'));
  const {crashReporter, startBackgroundFetch} = registerTask();

  await startBackgroundFetch();

  expect(crashReporter.messages).toEqual([expect.stringContaining('status 1')]);
});

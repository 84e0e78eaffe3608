import {AppRegistry} from 'react-native';

import {createFakeCrashReporter} from '../../../dev/fakes/crashReporter';
import {registerTimeZoneChangeTask} from '../../../services/native/timeZoneChange';

test('a failed task is reported and resolves', async () => {
  const error = new Error('Simulated task failure');
  const crashReporter = createFakeCrashReporter();
  jest.spyOn(AppRegistry, 'registerHeadlessTask');
  registerTimeZoneChangeTask({
    runTask: () => Promise.reject(error),
    crashReporter,
  });
  const [, getTask] = AppRegistry.registerHeadlessTask.mock.lastCall;

  await getTask()();

  expect(crashReporter.errors).toEqual([error]);
});

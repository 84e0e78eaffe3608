import {AppRegistry} from 'react-native';

/** TimeZoneChangeReceiver.kt starts the task of this name. */
const TASK_KEY = 'TimeZoneChange';

/**
 * Runs `runTask` when an Android device changes its time zone, also after
 * termination. iOS never starts it. Call it from the entry point.
 */
export function registerTimeZoneChangeTask({runTask, crashReporter}) {
  // React Native does not finish a task that rejects.
  const handleChange = () => runTask().catch(crashReporter.recordError);
  AppRegistry.registerHeadlessTask(TASK_KEY, () => handleChange);
}

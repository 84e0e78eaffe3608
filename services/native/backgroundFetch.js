import BackgroundFetch from 'react-native-background-fetch';

const CONFIGURATION = {
  minimumFetchInterval: 30,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

/**
 * Runs `runTask` whenever the system grants background time. Call it from the
 * entry point: after termination, Android loads the bundle without rendering.
 *
 * Returns the function that requests background time. Call that one from the
 * root component: on Android it ends a running task, so a headless start must not.
 */
export function registerBackgroundFetch({runTask, crashReporter}) {
  function finishTask(taskId) {
    BackgroundFetch.finish(taskId);
  }

  async function handleFetch(taskId) {
    try {
      await runTask();
    } catch (error) {
      crashReporter.recordError(error);
    }
    finishTask(taskId);
  }

  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
    timeout ? finishTask(taskId) : handleFetch(taskId),
  );

  return async function startBackgroundFetch() {
    try {
      await BackgroundFetch.configure(CONFIGURATION, handleFetch, finishTask);
    } catch (error) {
      // iOS rejects while Background App Refresh is off.
      crashReporter.log(
        `BackgroundFetch.configure rejected with status ${error.message}`,
      );
    }
  };
}

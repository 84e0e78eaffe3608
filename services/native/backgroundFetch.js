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
 */
export async function registerBackgroundFetch({runTask, crashReporter}) {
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
  try {
    await BackgroundFetch.configure(CONFIGURATION, handleFetch, finishTask);
  } catch (error) {
    // iOS rejects while Background App Refresh is off.
    crashReporter.log(
      `BackgroundFetch.configure rejected with status ${error.message}`,
    );
  }
}

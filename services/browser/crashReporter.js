/** Writes to the console, because Crashlytics has no browser SDK. */
export const crashReporter = {
  recordError: (error) => console.error(error),
  log: (message) => console.info(message),
};

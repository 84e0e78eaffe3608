/** Records the calls instead of sending them. */
export function createFakeCrashReporter() {
  const errors = [];
  const messages = [];
  return {
    errors,
    messages,
    recordError: (error) => errors.push(error),
    log: (message) => messages.push(message),
  };
}

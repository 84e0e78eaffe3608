const NETWORK_FAILURE_PATTERNS = [
  /^Failed to load resource: /,
  /@firebase\/firestore: .*Could not reach Cloud Firestore backend/,
  /@firebase\/firestore: .*WebChannelConnection RPC .* transport errored/,
  /@firebase\/firestore: .*RestConnection RPC .* failed with error: .*"code":"unavailable"/s,
  // A commit that is sent twice or meets another device's; the SDK retries the transaction.
  /@firebase\/firestore: .*RestConnection RPC 'Commit' .*"code":"(already-exists|failed-precondition)"/s,
];

/** Collects the uncaught errors, console errors and console warnings of browser contexts. */
export function createConsoleMonitor() {
  const allowedPatterns = [...NETWORK_FAILURE_PATTERNS];
  const messages = [];

  return {
    watchContext(context) {
      context.on('weberror', (webError) => {
        const error = webError.error();
        messages.push(error.stack || error.message);
      });
      context.on('console', (message) => {
        if (['error', 'warning'].includes(message.type())) {
          messages.push(message.text());
        }
      });
    },

    /** Accepts the messages that match `pattern`, for a test that causes a failure on purpose. */
    allowMessage(pattern) {
      allowedPatterns.push(pattern);
    },

    getUnexpectedMessages() {
      return messages.filter(
        (message) => !allowedPatterns.some((pattern) => pattern.test(message)),
      );
    },
  };
}

import {createErrorReport} from './errorReport';

function formatFrame({functionName, fileName, lineNumber, columnNumber}) {
  return `    at ${functionName} (address at ${fileName}:${lineNumber}:${columnNumber})`;
}

function createRedactedError(error) {
  const {name, code, frames} = createErrorReport(error);
  const stack = [`${name}: ${code}`, ...frames.map(formatFrame)].join('\n');
  return Object.assign(new Error(code), {name, stack});
}

/**
 * Removes the message of each uncaught error. React Native rethrows such an
 * error as a native exception, whose message Crashlytics uploads.
 */
export function redactUncaughtErrors() {
  const handleError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    handleError(createRedactedError(error), isFatal),
  );
}

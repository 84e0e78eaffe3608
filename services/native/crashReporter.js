import {CrashReports} from '../../modules/crash-reports';
import {createErrorReport} from './errorReport';

function ignoreFailure(operation) {
  try {
    operation();
  } catch {
    // Callers are error handlers, so a reporting failure must not propagate.
  }
}

export const crashReporter = {
  recordError(error) {
    ignoreFailure(() => CrashReports.recordError(createErrorReport(error)));
  },

  /** Attaches `message` to the next report verbatim; pass a constant, never user text. */
  log(message) {
    ignoreFailure(() => CrashReports.log(message));
  },
};

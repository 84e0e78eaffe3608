import retry from 'async-retry';
import {GrpcStatus} from 'firebase-admin/firestore';

const CONFLICT_CODES = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
];
const RETRY_OPTIONS = {
  retries: 30,
  minTimeout: 100,
  maxTimeout: 3000,
  randomize: true,
};

/** Resolves `attemptWrite()`, repeated with jittered backoff while a write precondition fails. */
export function retryOnConflict(attemptWrite) {
  return retry(
    (abortRetries) =>
      attemptWrite().catch((error) => {
        if (CONFLICT_CODES.includes(error.code)) {
          throw error;
        }
        abortRetries(error);
      }),
    RETRY_OPTIONS,
  );
}

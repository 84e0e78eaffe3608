import {MINUTE_MS} from '@streamside/functions/domain/durations';

const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 5 * MINUTE_MS;

/** Returns the delay before the retry that follows `failureCount` failures. */
export function getRetryDelayMs(failureCount) {
  return Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
}

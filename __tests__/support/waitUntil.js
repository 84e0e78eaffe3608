import {setTimeout} from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;

/** Resolves with the first truthy result of `checkCondition`. */
export async function waitUntil(checkCondition, timeoutMs = 60_000) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const result = await checkCondition();
    if (result) {
      return result;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(
    `Condition not met within ${timeoutMs} ms: ${checkCondition}`,
  );
}

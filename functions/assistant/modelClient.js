import {setTimeout as sleep} from 'node:timers/promises';

import {z} from 'zod';

import {createRefusal} from '../callable/refusal.js';

const TIMEOUT_MS = 45_000;
const MAX_REPLY_TOKEN_COUNT = 1024;
const BUSY_STATUSES = [429, 503];
const DEFAULT_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 5000;

const completionSchema = z.object({
  choices: z
    .array(z.object({message: z.object({content: z.string().nullish()})}))
    .min(1),
});

function createModelRefusal(reason, message) {
  return createRefusal({code: 'unavailable', reason, message});
}

/** `Retry-After` is a number of seconds or an HTTP date. */
function getRetryDelayMs({headers}) {
  const value = headers.get('Retry-After');
  const delayMs = /^\d+$/.test(value)
    ? Number(value) * 1000
    : Date.parse(value) - Date.now();
  return Number.isNaN(delayMs) ? DEFAULT_RETRY_DELAY_MS : Math.max(delayMs, 0);
}

/** Resolves `{status, body}`. Repeats the request once if the server is briefly busy. */
async function sendRequest(url, options) {
  let response = await fetch(url, options);
  const delayMs = getRetryDelayMs(response);
  if (
    BUSY_STATUSES.includes(response.status) &&
    delayMs <= MAX_RETRY_DELAY_MS
  ) {
    await response.body.cancel();
    await sleep(delayMs);
    response = await fetch(url, options);
  }
  return {status: response.status, body: await response.text()};
}

/** No error quotes `body`, which can repeat the member's text. */
function parseCompletion({status, body}) {
  if (status !== 200) {
    throw createModelRefusal(
      BUSY_STATUSES.includes(status) ? 'model-busy' : 'model-failed',
      `chat/completions returned HTTP ${status}`,
    );
  }
  try {
    const {choices} = completionSchema.parse(JSON.parse(body));
    return choices[0].message.content ?? '';
  } catch {
    throw createModelRefusal(
      'model-failed',
      'chat/completions returned a malformed body',
    );
  }
}

/**
 * Returns the client of the chat completions server at `MODEL_BASE_URL`, or null
 * if `environment` does not configure one.
 */
export function createModelClient(environment, {timeoutMs = TIMEOUT_MS} = {}) {
  const {
    MODEL_BASE_URL: baseUrl,
    MODEL_NAME: model,
    MODEL_API_KEY: apiKey,
    MODEL_PROVIDER_NAME: providerName,
  } = environment;
  if (!baseUrl) {
    return null;
  }
  const url = new URL(`${baseUrl.replace(/\/$/, '')}/chat/completions`);

  function throwRequestFailure(error) {
    throw error.name === 'TimeoutError'
      ? createModelRefusal(
          'model-timeout',
          `chat/completions exceeded timeoutMs ${timeoutMs}`,
        )
      : createModelRefusal(
          'model-failed',
          `chat/completions failed with ${error.cause?.code ?? error.name}`,
        );
  }

  return {
    providerName: providerName || url.hostname,

    /** Resolves the model's text for `messages`, which can be empty, or rejects with a refusal. */
    async completeChat(messages) {
      const response = await sendRequest(url, {
        method: 'POST',
        headers: {
          'Content-Type': 'application/json',
          ...(apiKey && {Authorization: `Bearer ${apiKey}`}),
        },
        body: JSON.stringify({
          model,
          messages,
          stream: false,
          max_tokens: MAX_REPLY_TOKEN_COUNT,
        }),
        signal: AbortSignal.timeout(timeoutMs),
      }).catch(throwRequestFailure);
      return parseCompletion(response);
    },
  };
}

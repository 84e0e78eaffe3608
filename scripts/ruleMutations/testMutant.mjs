import {initializeTestEnvironment} from '@firebase/rules-unit-testing';

const ADMIN_HEADERS = {Authorization: 'Bearer owner'};

function listWords(text) {
  return new Set(text.match(/[A-Za-z]+/g));
}

/**
 * Returns the denials within the mutant's block: first those that share the most
 * words with it, the likeliest to detect it, then those with the fewest requests.
 */
function selectDenials({blockPath, description}, denials) {
  const pathPattern = new RegExp(
    `^${blockPath.replace(/\{\w+\}/g, '[^/]+')}(/|$)`,
  );
  const mutantWords = listWords(`${blockPath} ${description}`);
  const countSharedWords = ({testName, operations}) =>
    [...listWords(`${testName} ${operations}`)].filter((word) =>
      mutantWords.has(word),
    ).length;
  return denials
    .filter(({path}) => pathPattern.test(path))
    .sort(
      (first, second) =>
        countSharedWords(second) - countSharedWords(first) ||
        first.earlierWrites.length - second.earlierWrites.length,
    );
}

async function isAllowed({url, options}, headers) {
  const response = await fetch(url, {
    ...options,
    headers: {...options.headers, ...headers},
  });
  const body = await response.text();
  if (!response.ok && response.status !== 403) {
    throw new Error(`${url} responded with status ${response.status}: ${body}`);
  }
  return response.ok;
}

async function replayDenial(environment, {earlierWrites, request}) {
  for (const write of earlierWrites) {
    await isAllowed(write, ADMIN_HEADERS);
  }
  const isNowAllowed = await isAllowed(request);
  if (isNowAllowed || earlierWrites.length > 0) {
    await environment.clearFirestore();
  }
  return isNowAllowed;
}

/** Resolves whether `mutant` allows one of `denials`, which would fail that denial's test. */
export async function isMutantDetected(mutant, denials) {
  const environment = await initializeTestEnvironment({
    projectId: denials[0].projectId,
    firestore: {rules: mutant.rules},
  });
  for (const denial of selectDenials(mutant, denials)) {
    if (await replayDenial(environment, denial)) {
      return true;
    }
  }
  return false;
}

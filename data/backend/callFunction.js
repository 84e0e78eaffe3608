import {httpsCallable} from 'firebase/functions';

/**
 * Resolves the result of the callable `name`. A refusal rejects with
 * `details.reason`, which `getRefusalMessage` turns into the member's words.
 */
export async function callFunction(backend, name, input = {}) {
  // The SDK sends an undefined property as null, which optional schemas reject.
  const definedInput = JSON.parse(JSON.stringify(input));
  const {data} = await httpsCallable(backend.functions, name)(definedInput);
  return data;
}

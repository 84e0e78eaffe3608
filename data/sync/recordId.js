import {customAlphabet} from 'nanoid/non-secure';

const ALPHABET =
  '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';

/** Returns a unique ID in the form of Firestore's own. It is not a secret. */
export const createRecordId = customAlphabet(ALPHABET, 20);

/** Returns the prefix that a `group` document's ID gets on the device. */
export function getGroupIdPrefix(groupId) {
  return `${groupId}_`;
}

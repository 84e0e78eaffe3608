import {createHash} from 'node:crypto';

/** Returns the SHA-256 of `text` in hexadecimal, which is a valid document ID. */
export function createHashId(text) {
  return createHash('sha256').update(text).digest('hex');
}

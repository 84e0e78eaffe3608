import {z} from 'zod';

/**
 * Returns the schema of a trimmed text field. `requiredKey` and `tooLongKey`
 * are translation keys; without `requiredKey` the text may be empty. Length is
 * in UTF-16 code units, as `size()` counts it in firestore.rules.
 */
export function createTextSchema({maxLength, requiredKey, tooLongKey}) {
  return z
    .string()
    .trim()
    .refine((text) => !requiredKey || text.length > 0, requiredKey)
    .refine((text) => text.length <= maxLength, tooLongKey);
}

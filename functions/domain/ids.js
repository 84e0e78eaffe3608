import {z} from 'zod';

/** An ID that the app or Firestore generated, such as a group's or a request's. */
export const generatedIdSchema = z.string().regex(/^[A-Za-z0-9]{1,64}$/);

/** The ID of a member, group or record. It has no underscore, which separates the parts of a compound ID. */
export const documentIdSchema = z.string().regex(/^[A-Za-z0-9-]{1,128}$/);

/** One document ID, or two joined by an underscore, as in a direct conversation's. */
export const compoundIdSchema = z.string().regex(/^[\w-]{1,257}$/);

export function isDocumentId(value) {
  return documentIdSchema.safeParse(value).success;
}

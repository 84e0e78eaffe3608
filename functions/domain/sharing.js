import {z} from 'zod';

export const MAX_AUDIENCE_SIZE = 100;

const MAX_INSTANT = Date.UTC(2200, 0, 1);

/** Matches the IDs of members, groups and records, and nothing that could alter a path. */
export const documentIdSchema = z.string().regex(/^[A-Za-z0-9-]{1,128}$/);

/** Other members' devices format this time, which fails outside the range of `Date`. */
export const sharedInstantSchema = z.int().min(1).max(MAX_INSTANT).catch(1);

export function isDocumentId(value) {
  return documentIdSchema.safeParse(value).success;
}

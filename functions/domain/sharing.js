import {z} from 'zod';

export const MAX_AUDIENCE_SIZE = 100;

const MAX_INSTANT = Date.UTC(2200, 0, 1);

/** Other members' devices format this time, which fails outside the range of `Date`. */
export const sharedInstantSchema = z.int().min(1).max(MAX_INSTANT).catch(1);

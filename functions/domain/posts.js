import {z} from 'zod';

import {STORAGE_PATH_PATTERN} from './media.js';

const pathSchema = z.string().regex(STORAGE_PATH_PATTERN);
const fileFields = {
  id: z.string(),
  storagePath: pathSchema,
  bytes: z.int(),
  createdAt: z.int(),
};
const sizeFields = {
  width: z.number().positive(),
  height: z.number().positive(),
};
const durationSec = z.number().nonnegative();

const attachmentSchema = z.discriminatedUnion('kind', [
  z.object({kind: z.literal('image'), ...fileFields, ...sizeFields}),
  z.object({
    kind: z.literal('video'),
    ...fileFields,
    ...sizeFields,
    durationSec,
    posterPath: pathSchema,
  }),
  z.object({
    kind: z.literal('audio'),
    ...fileFields,
    durationSec,
    waveform: z.array(z.number()).max(200),
  }),
]);

/** Returns the well-formed attachments of `post`, because rules cannot iterate over a list. */
export function parsePostAttachments({attachments}) {
  return attachments
    .map((attachment) => attachmentSchema.safeParse(attachment).data)
    .filter(Boolean);
}

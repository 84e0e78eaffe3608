import {z} from 'zod';

import {generatedIdSchema} from './ids.js';

export const ASSISTANT_MODES = ['question', 'journal', 'prayer'];
export const MAX_QUESTION_LENGTH = 2000;
export const MAX_ENTRY_LENGTH = 6000;
export const MAX_PASSAGE_COUNT = 10;
export const MAX_TOTAL_PASSAGE_LENGTH = 6000;

export function sumTextLengths(items) {
  return items.reduce((total, {text}) => total + text.length, 0);
}

export const assistantRequestSchema = z.object({
  requestId: generatedIdSchema,
  mode: z.enum(ASSISTANT_MODES),
  text: z.string().trim().min(1).max(MAX_QUESTION_LENGTH),
  passages: z
    .array(z.object({label: z.string().max(100), text: z.string()}))
    .max(MAX_PASSAGE_COUNT)
    .refine(
      (passages) => sumTextLengths(passages) <= MAX_TOTAL_PASSAGE_LENGTH,
      `the total text length must be at most ${MAX_TOTAL_PASSAGE_LENGTH}`,
    ),
  entry: z
    .object({id: z.string().max(128), text: z.string().max(MAX_ENTRY_LENGTH)})
    .optional(),
});

import {z} from 'zod';

export const REPORT_REASONS = [
  'harassment',
  'explicit',
  'danger',
  'privacy',
  'spam',
  'other',
];
export const MAX_REPORT_NOTE_LENGTH = 500;

/** Shared by the form and the server. Error messages are translation keys. */
export const reportDetailsSchema = z.object({
  reason: z.enum(REPORT_REASONS, 'reports.sheet.reasonRequired'),
  note: z.string().trim().max(MAX_REPORT_NOTE_LENGTH),
});

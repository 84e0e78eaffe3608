import {z} from 'zod';

import {generatedIdSchema} from '../domain/ids.js';
import {reminderDetailsSchema} from '../domain/reminders.js';

function isTimeZone(timeZone) {
  try {
    Intl.DateTimeFormat('en', {timeZone});
    return true;
  } catch {
    return false;
  }
}

export const groupReminderIdsSchema = z.object({
  groupId: generatedIdSchema,
  reminderId: generatedIdSchema,
});

export const groupReminderSchema = reminderDetailsSchema.safeExtend({
  ...groupReminderIdsSchema.shape,
  timeZone: z.string().refine(isTimeZone, 'timeZone must be an IANA name'),
});

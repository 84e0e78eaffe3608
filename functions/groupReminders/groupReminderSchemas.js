import {z} from 'zod';

import {groupIdSchema} from '../domain/groups.js';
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
  groupId: groupIdSchema,
  reminderId: z.string().regex(/^[A-Za-z0-9]{1,64}$/),
});

export const groupReminderSchema = reminderDetailsSchema.safeExtend({
  ...groupReminderIdsSchema.shape,
  timeZone: z.string().refine(isTimeZone, 'timeZone must be an IANA name'),
});

import {z} from 'zod';

export const REPEAT_RULES = ['once', 'daily', 'weekly', 'monthly'];
export const PRIORITIES = ['high', 'normal', 'low'];
export const MAX_TITLE_LENGTH = 120;
export const MAX_GROUP_REMINDER_COUNT = 20;

/** Shared by the forms and the server. Error messages are translation keys. */
export const reminderDetailsSchema = z
  .object({
    title: z
      .string()
      .trim()
      .min(1, 'reminders.errors.titleRequired')
      .refine(
        (title) => title.length <= MAX_TITLE_LENGTH,
        'reminders.errors.tooLong',
      ),
    date: z.iso.date('reminders.errors.dateInvalid'),
    time: z.iso.time({precision: z.TimePrecision.Minute}),
    repeat: z.enum(REPEAT_RULES),
    days: z.array(z.int().min(0).max(6)).max(7),
    priority: z.enum(PRIORITIES),
  })
  .refine(({repeat, days}) => repeat !== 'weekly' || days.length > 0, {
    path: ['days'],
    error: 'reminders.errors.daysRequired',
  });

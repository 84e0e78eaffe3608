import {subtractDays} from './habitRecords.mjs';
import {createReminders} from './reminderRecords.mjs';

export function createSampleRecords({today}) {
  const getDueAt = (dayOffset, time) =>
    `${subtractDays(today, -dayOffset)}T${time}`;

  return {
    reminders: createReminders([
      {
        title: 'Pray for Aunt R.',
        dueAt: getDueAt(0, '09:30'),
        repeat: 'daily',
        priority: 'high',
        linkType: 'prayer',
        linkId: 'request1',
      },
      {title: 'Call Grandma', dueAt: getDueAt(0, '18:00')},
      {
        title: 'Return Daniel’s book',
        dueAt: getDueAt(-1, '17:00'),
        priority: 'low',
      },
      {title: 'Take a meal to Joy', dueAt: getDueAt(1, '16:30')},
      {
        title: 'Read ahead for small group',
        dueAt: getDueAt(2, '20:00'),
        repeat: 'weekly',
        days: [1, 4],
      },
      {
        title: 'Set aside our giving',
        dueAt: getDueAt(9, '08:00'),
        repeat: 'monthly',
      },
      {
        title: 'Write to Miriam',
        dueAt: getDueAt(-3, '12:00'),
        done: true,
        doneOn: subtractDays(today, 3),
      },
    ]),
  };
}

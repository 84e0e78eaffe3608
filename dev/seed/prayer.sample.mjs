import {DAY_MS} from '@streamside/functions/domain/durations';

import {createPrayerRecords} from './prayerRecords.mjs';

export function createSampleRecords({userId, now}) {
  const subtractDays = (dayCount) => now - dayCount * DAY_MS;

  return createPrayerRecords({userId, now}, [
    {
      title: 'Surgery on Monday morning',
      details:
        'For steady hands, a calm heart the night before, and a quick recovery.',
      requestedForName: 'Aunt R.',
      createdAt: subtractDays(2),
    },
    {
      title: 'Wisdom about the job offer',
      details:
        'It would mean moving in the spring. Holding on to James 1:5 while we decide.',
      requestedForName: 'Daniel',
      createdAt: subtractDays(12),
      lastPrayedAt: now,
      updates: {
        update1: {
          text: 'The second interview went well.',
          createdAt: subtractDays(8),
        },
        update2: {
          text: 'They have given him until the 30th to answer.',
          createdAt: subtractDays(3),
        },
      },
    },
    {
      title: 'Patience at bedtime',
      details: 'A gentle voice when everyone is tired.',
      osis: 'Prov.15.1',
      createdAt: subtractDays(20),
      lastPrayedAt: subtractDays(1),
    },
    {
      title: 'Our new neighbors',
      createdAt: subtractDays(34),
      lastPrayedAt: subtractDays(6),
    },
    {
      title: 'Comfort in the first year alone',
      requestedForName: 'Miriam',
      createdAt: subtractDays(60),
      lastPrayedAt: subtractDays(4),
    },
    {
      title: 'A safe delivery',
      requestedForName: 'Joy',
      createdAt: subtractDays(90),
      answeredAt: subtractDays(3),
      answerNote: 'A healthy girl, just before dawn. They are both home.',
    },
    {
      title: 'Courage to call my brother',
      createdAt: subtractDays(25),
      answeredAt: subtractDays(11),
    },
    {
      title: 'A place to live',
      createdAt: subtractDays(110),
      answeredAt: subtractDays(45),
      answerNote: 'Ten minutes from church, with room for a table.',
    },
    {
      title: 'The autumn retreat',
      status: 'archived',
      createdAt: subtractDays(140),
      lastPrayedAt: subtractDays(100),
    },
    {title: 'Safe travel this weekend', deletedAt: now},
  ]);
}

import {DAY_MS} from '@streamside/functions/domain/durations';

import {writeRecords} from './documents.mjs';
import {createHabitRecords} from './habitRecords.mjs';
import {
  createHabitActivityFields,
  writeActivity,
  writeCommit,
  writeRequest,
} from './sharing.mjs';

/** Shares requests with `userId` from `friendId` and from the three `memberIds` of `groupId`, and one of their own. */
export async function seedSharedPrayers({
  userId,
  groupId,
  memberIds: [firstId, secondId, thirdId],
  friendId,
  now,
}) {
  const groupAudience = {visibility: 'groups', audienceIds: [groupId]};
  const definitions = [
    {
      ...groupAudience,
      ownerId: firstId,
      title: 'Test results on Thursday',
      details:
        'For peace while we wait, and for good news. Holding on to Isaiah 41:10.',
      requestedForName: 'Uncle Sami',
      createdAt: now - DAY_MS,
      updates: {
        update1: {
          text: 'The scan is done. He slept well last night.',
          createdAt: now,
        },
      },
      prayingIds: [secondId, thirdId],
    },
    {
      visibility: 'friends',
      audienceIds: [userId],
      ownerId: friendId,
      title: 'A hard conversation at work',
      details: 'That I would listen first, and say what is true with kindness.',
      createdAt: now - 2 * DAY_MS,
      prayingIds: [userId],
    },
    {
      ...groupAudience,
      ownerId: secondId,
      title: 'Our first foster placement',
      details: 'Two brothers arrive this weekend.',
      createdAt: now - 4 * DAY_MS,
      prayingIds: [userId, firstId, thirdId],
    },
    {
      ...groupAudience,
      ownerId: userId,
      title: 'Room at the table',
      details: 'For the two families who are visiting next Tuesday.',
      createdAt: now - 5 * DAY_MS,
      prayingIds: [firstId, secondId, thirdId],
    },
    {
      ...groupAudience,
      ownerId: thirdId,
      title: 'A home near the school',
      createdAt: now - 120 * DAY_MS,
      answeredAt: now - DAY_MS,
      answerNote: 'We got the keys today. Thank you for praying with us.',
      prayingIds: [userId, firstId],
    },
  ];
  for (const [index, {prayingIds, ...fields}] of definitions.entries()) {
    const source = await writeRequest({
      ...fields,
      requestId: `shared${index + 1}`,
    });
    for (const prayingId of prayingIds) {
      await writeCommit({...source, userId: prayingId, lastPrayedAt: now});
    }
  }
}

/** Writes each kind of activity of the friends of `userId`. `partnerId` shows them a habit. */
export async function seedActivity({userId, friendId, partnerId, today}) {
  await writeRecords(
    partnerId,
    createHabitRecords(today, [{pattern: 'DDDxDDDDDDxxDDDDDDDDxDDDDDDDD?'}]),
  );
  const activities = [
    {
      ownerId: userId,
      activityId: 'post1',
      text: 'Reading Mark slowly this month. Join me if you like.',
    },
    {ownerId: partnerId, ...createHabitActivityFields([userId])},
    {
      ownerId: friendId,
      activityId: 'post1',
      text: 'Psalm 46:10 stayed with me all through a noisy week.',
    },
    {
      ownerId: partnerId,
      activityId: 'answer-request1',
      kind: 'answer',
      title: 'Work closer to home',
      text: 'I start on the first. Thank you for praying.',
    },
    {
      ownerId: friendId,
      activityId: 'milestone-habit1-30',
      kind: 'milestone',
      title: 'Read a psalm',
      discipline: 'bible',
      dayCount: 30,
    },
  ];
  for (const activity of activities) {
    await writeActivity(activity);
  }
}

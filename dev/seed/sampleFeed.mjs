import {readFile} from 'node:fs/promises';
import {HOUR_MS} from '@streamside/functions/domain/durations';

import {createTestGroupReminder, createTestPost} from './feed.mjs';
import {storeAttachment} from './media.mjs';

/** Gives a group posts, resources and a weekly reminder. `memberIds` needs two members. */
export async function seedSampleFeed({
  groupId,
  hostId,
  cohostId,
  memberIds,
  now,
  timeZone,
}) {
  const [firstId, secondId] = memberIds;
  const photo = await storeAttachment(firstId, {
    kind: 'image',
    content: await readFile('dev/seed/media/walk.jpg'),
    scope: {type: 'group', id: groupId},
    width: 1200,
    height: 708,
  });
  const posts = [
    {
      id: 'reading',
      authorId: cohostId,
      ageHours: 50,
      pinned: true,
      body: 'For next week, read John 15:1–17 and bring one question you could not answer.',
      reactorIds: [hostId, ...memberIds],
      comments: [
        {
          authorId: secondId,
          body: 'I have mine already. Why prune the branch that is bearing fruit?',
        },
        {authorId: hostId, body: 'Let’s start there. Hebrews 12:11 may help.'},
      ],
    },
    {
      id: 'walk',
      authorId: firstId,
      ageHours: 2,
      body: 'I took our prayer list on my walk this morning. Every one of you was named by the stream.',
      attachments: [photo],
      reactorIds: [cohostId, secondId],
    },
    {
      id: 'supper',
      authorId: hostId,
      ageHours: 27,
      body: 'We are at our place again on Tuesday. I’ll make soup. Could someone bring bread?',
      comments: [{authorId: cohostId, body: 'Two loaves, gladly.'}],
    },
    {
      id: 'vine',
      kind: 'resource',
      authorId: hostId,
      ageHours: 120,
      pinned: true,
      title: 'This month’s passage',
      body: 'Try reading it aloud once a day.',
      osis: 'John.15.1-John.15.17',
    },
    {
      id: 'overview',
      kind: 'resource',
      authorId: secondId,
      ageHours: 75,
      title: 'Background on John’s Gospel',
      body: 'Who wrote it, when and for whom.',
      url: 'https://en.wikipedia.org/wiki/Gospel_of_John',
      reactorIds: [firstId],
    },
  ];
  for (const {ageHours, ...post} of posts) {
    await createTestPost({
      groupId,
      createdAt: now - ageHours * HOUR_MS,
      ...post,
    });
  }
  await createTestGroupReminder({groupId, id: 'supper', timeZone});
}

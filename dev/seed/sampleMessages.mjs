/** Model-written conversations. */
import {MINUTE_MS} from '@streamside/functions/domain/durations';

import {getPairId} from '../../functions/domain/friends.js';
import {writeRecords} from './documents.mjs';
import {writeMessages} from './messages.mjs';

const READ_AGE_MINUTES = 120;

/** Each of `lines` is `[ageMinutes, authorId, text]`. `userId` has read the older ones. */
async function writeConversation({
  conversationId,
  userId,
  peerId = null,
  now,
  lines,
}) {
  await writeMessages({
    conversationId,
    messages: lines.map(([ageMinutes, authorId, text]) => ({
      authorId,
      text,
      createdAt: now - ageMinutes * MINUTE_MS,
    })),
  });
  await writeRecords(userId, {
    readMarkers: [
      {id: conversationId, peerId, readAt: now - READ_AGE_MINUTES * MINUTE_MS},
    ],
  });
}

export function writeSampleGroupMessages({groupId, userId, memberIds, now}) {
  return writeConversation({
    conversationId: groupId,
    userId,
    now,
    lines: [
      [
        1450,
        memberIds[0],
        'My aunt’s surgery moved to Monday. Could anyone cover a meal that evening?',
      ],
      [1446, userId, 'We can. Soup and bread all right?'],
      [1443, memberIds[0], 'Perfect. Thank you, Ana.'],
      [34, memberIds[1], 'I can drive on Wednesday.'],
      [20, memberIds[2], 'Praying Isaiah 41:10 for her today.'],
    ],
  });
}

export function writeSampleDirectMessages({userId, friendId, now}) {
  return writeConversation({
    conversationId: getPairId(userId, friendId),
    userId,
    peerId: friendId,
    now,
    lines: [
      [1500, userId, 'How did the first week of early mornings go?'],
      [48, friendId, 'Four days out of seven, which is four more than before.'],
      [47, friendId, 'Coffee on Friday to catch up?'],
    ],
  });
}

import {MINUTE_MS} from '@streamside/functions/domain/durations';

import {getLocalDate} from '../calendar/timeZones';
import {listVisibleContent} from '../feed/visibility';
import {isUnread} from './unread';

const MAX_RUN_GAP_MS = 5 * MINUTE_MS;

/** Returns both lists as one, oldest first. An item of `updates` replaces the message with its ID. */
export function mergeMessages(messages, updates) {
  const messagesById = new Map(
    [...messages, ...updates].map((message) => [message.id, message]),
  );
  return [...messagesById.values()].sort(
    (first, second) => first.createdAt - second.createdAt,
  );
}

/**
 * Appends those of `localMessages` that `messages` lacks. Their `createdAt` is
 * from the device's clock, so it is raised to keep the list in order.
 */
export function appendLocalMessages(messages, localMessages) {
  const ids = new Set(messages.map(({id}) => id));
  const lastCreatedAt = messages.at(-1)?.createdAt ?? 0;
  return [
    ...messages,
    ...localMessages
      .filter(({id}) => !ids.has(id))
      .map((message) => ({
        ...message,
        createdAt: Math.max(message.createdAt, lastCreatedAt),
      })),
  ];
}

function continuesRun(previousRow, message) {
  return (
    previousRow?.type === 'message' &&
    previousRow.message.authorId === message.authorId &&
    message.createdAt - previousRow.message.createdAt <= MAX_RUN_GAP_MS
  );
}

/**
 * Returns the `day`, `unread` and `message` rows of a chat. The `unread` row
 * precedes the messages of others in the interval (`readAt`, `unreadUntil`]. A run
 * is one author's consecutive messages, which share a heading and an avatar.
 * `role` is the member's in the group, and undefined in a direct conversation.
 */
export function buildTimeline({
  messages,
  hasOlder,
  hiddenUserIds,
  role,
  userId,
  readAt,
  unreadUntil,
  timeZone,
}) {
  const visibleMessages = listVisibleContent(messages, {
    role,
    hiddenUserIds,
  }).filter(({isHidden, removedBy}) => !(isHidden && removedBy));
  const unreadMessages = visibleMessages.filter(
    (message) =>
      !message.isHidden &&
      isUnread(message, {userId, readAt}) &&
      message.createdAt <= unreadUntil,
  );
  const isFirstUnreadLoaded = !hasOlder || messages[0]?.createdAt <= readAt;
  const rows = [];
  let previousDate;

  for (const message of visibleMessages) {
    const date = getLocalDate(message.createdAt, timeZone);
    // The first loaded day may continue in an older page.
    if (date !== previousDate && (previousDate || !hasOlder)) {
      rows.push({type: 'day', key: date, createdAt: message.createdAt});
    }
    previousDate = date;
    if (isFirstUnreadLoaded && message === unreadMessages[0]) {
      rows.push({type: 'unread', key: 'unread', count: unreadMessages.length});
    }
    const isRunStart = !continuesRun(rows.at(-1), message);
    if (!isRunStart) {
      rows.at(-1).isRunEnd = false;
    }
    rows.push({
      type: 'message',
      key: message.id,
      message,
      isRunStart,
      isRunEnd: true,
    });
  }
  return rows;
}

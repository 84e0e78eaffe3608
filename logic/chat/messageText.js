import {RECENT_MESSAGE_COUNT} from '@streamside/functions/domain/chat';

import {translate} from '../localization/translate';

/** Returns a message as one line, for a preview, a quotation or a notification. */
export function describeMessage({text, attachment, removedBy}) {
  if (removedBy) {
    return translate(`chat.removedBy.${removedBy}`);
  }
  return text
    ? text.replace(/\s+/g, ' ')
    : translate(`chat.kinds.${attachment.kind}`);
}

/** The true count can be higher when it equals `RECENT_MESSAGE_COUNT`. */
export function formatUnreadCount(unreadCount) {
  return unreadCount < RECENT_MESSAGE_COUNT
    ? String(unreadCount)
    : `${RECENT_MESSAGE_COUNT - 1}+`;
}

export function describeUnreadCount(unreadCount) {
  return translate('chat.newMessages', {
    count: unreadCount,
    countText: formatUnreadCount(unreadCount),
  });
}

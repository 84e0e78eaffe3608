import {describeMessage, formatUnreadCount} from './messageText';

/** Returns an inbox item for each of `summaries` that has unread messages and is not muted. */
export function listMessageItems(summaries) {
  return summaries
    .filter(({unreadCount, isMuted}) => unreadCount > 0 && !isMuted)
    .map(({id, group, unreadCount, lastUnreadMessage}) => ({
      id: `chat_${id}`,
      feature: 'chat',
      type: group ? 'groupMessages' : 'directMessages',
      actorId: lastUnreadMessage.authorId,
      values: {
        count: unreadCount,
        countText: formatUnreadCount(unreadCount),
        groupName: group?.name,
      },
      preview: describeMessage(lastUnreadMessage),
      path: `messages/${id}`,
      createdAt: lastUnreadMessage.createdAt,
      isUnread: true,
    }));
}

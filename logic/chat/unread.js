import {getPeerId} from '@streamside/functions/domain/chat';

export function isUnread(message, {userId, readAt}) {
  return (
    message.authorId !== userId &&
    !message.removedBy &&
    message.createdAt > readAt
  );
}

/** Messages from before the member joined a group count as read. */
export function getReadAt({marker, group}) {
  return Math.max(marker?.readAt ?? 0, group?.joinedAt ?? 0);
}

/**
 * Returns the last message, unread count and mute state of each of
 * `conversations` that belongs to one of `groups` or is with a user who is not hidden.
 */
export function summarizeConversations({
  conversations,
  markers,
  groups,
  hiddenUserIds,
  userId,
}) {
  return conversations.flatMap(({id, recentMessages = []}) => {
    const group = groups.find((candidate) => candidate.id === id);
    const peerId = getPeerId(id, userId);
    if (peerId ? hiddenUserIds.has(peerId) : !group) {
      return [];
    }
    const marker = markers.find((candidate) => candidate.id === id);
    const readAt = getReadAt({marker, group});
    const messages = recentMessages.filter(
      ({authorId}) => !hiddenUserIds.has(authorId),
    );
    const unreadMessages = messages.filter((message) =>
      isUnread(message, {userId, readAt}),
    );
    return {
      id,
      group,
      peerId,
      lastMessage: messages.at(-1),
      lastUnreadMessage: unreadMessages.at(-1),
      unreadCount: unreadMessages.length,
      isMuted: marker?.isMuted ?? false,
    };
  });
}

/** Returns the time of the last of `messages` that another user sent, or 0. */
export function getLastReceivedAt(messages, userId) {
  return (
    messages?.findLast(({authorId}) => authorId !== userId)?.createdAt ?? 0
  );
}

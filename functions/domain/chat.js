export const MAX_MESSAGE_LENGTH = 4000;

/** The length of a conversation's `recentMessages`, and so the highest unread count. */
export const RECENT_MESSAGE_COUNT = 10;

/** Returns the other user of a direct conversation, whose ID is a pair ID, or null for a group's. */
export function getPeerId(conversationId, userId) {
  const userIds = conversationId.split('_');
  const index = userIds.indexOf(userId);
  return userIds.length === 2 && index !== -1 ? userIds[1 - index] : null;
}

import {isModerator} from '@streamside/functions/domain/groups';

/**
 * Returns the posts, comments or messages that a member with `role` may see. Those of
 * `hiddenUserIds` remain only for a moderator, marked `isHidden`.
 */
export function listVisibleContent(items, {role, hiddenUserIds}) {
  return items
    .map((item) =>
      hiddenUserIds.has(item.authorId) ? {...item, isHidden: true} : item,
    )
    .filter(({isHidden}) => !isHidden || isModerator(role));
}

/** Returns the reactions and comment count of `post` without `hiddenUserIds`. `hasReacted` is the state of `userId`. */
export function summarizeResponses({post, userId, hasReacted, hiddenUserIds}) {
  const isVisible = (id) => !hiddenUserIds.has(id);
  const otherIds = post.reactorIds.filter(
    (id) => id !== userId && isVisible(id),
  );
  return {
    reactorIds: hasReacted ? [userId, ...otherIds] : otherIds,
    commentCount: post.commenterIds.filter(isVisible).length,
  };
}

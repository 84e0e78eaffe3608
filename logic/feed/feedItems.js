import {getCommitId} from '@streamside/functions/domain/prayerCommits';

function createPostItem(post) {
  return {type: 'post', key: post.id, time: post.createdAt, post};
}

function createAnswerItem(request) {
  // answeredAt is from its author's clock, which can be ahead; updatedAt is the server's.
  const time = Math.min(request.answeredAt, request.updatedAt);
  return {type: 'answer', key: getCommitId(request), time, request};
}

/**
 * Returns `{type, key, time}` with a `post` or a `request`: the pinned `posts`, then
 * the others and the `answeredRequests`, newest first. While `hasMorePosts`, an
 * answer older than the last loaded post waits for its page.
 */
export function listFeedItems({posts, answeredRequests, hasMorePosts}) {
  const postItems = posts.map(createPostItem);
  const pinnedItems = postItems.filter(({post}) => post.pinned);
  const unpinnedItems = postItems.filter(({post}) => !post.pinned);
  const oldestTime = Math.min(...unpinnedItems.map(({time}) => time));
  const answerItems = answeredRequests
    .map(createAnswerItem)
    .filter(({time}) => !hasMorePosts || time >= oldestTime);

  return [
    ...pinnedItems,
    ...[...unpinnedItems, ...answerItems].sort(
      (first, second) => second.time - first.time,
    ),
  ];
}

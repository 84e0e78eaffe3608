import {listFeedItems} from '../../../logic/feed/feedItems';

const POSTS = [
  {id: 'pinned', pinned: true, createdAt: 1},
  {id: 'newer', pinned: false, createdAt: 30},
  {id: 'older', pinned: false, createdAt: 10},
];

function listIds({hasMorePosts = false, ...times}) {
  const request = {id: 'answer', addedById: 'joy', updatedAt: 100, ...times};
  return listFeedItems({
    posts: POSTS,
    answeredRequests: [request],
    hasMorePosts,
  }).map((item) => (item.post ?? item.request).id);
}

test('an answer stands among the unpinned posts by its time', () => {
  expect(listIds({answeredAt: 20})).toEqual([
    'pinned',
    'newer',
    'answer',
    'older',
  ]);
});

test('an answer older than the loaded posts waits for the next page', () => {
  expect(listIds({answeredAt: 5, hasMorePosts: true})).not.toContain('answer');
});

test('an answer older than every post ends the last page', () => {
  expect(listIds({answeredAt: 5}).at(-1)).toBe('answer');
});

test('an answeredAt in the future does not keep an answer at the top', () => {
  expect(listIds({answeredAt: 999, updatedAt: 20})[1]).toBe('newer');
});

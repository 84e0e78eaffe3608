import {act, fireEvent, screen} from '@testing-library/react-native';

import {adminFirestore} from '../../dev/seed/admin.mjs';
import {createTestPost} from '../../dev/seed/feed.mjs';
import {createTestGroup} from '../../dev/seed/groups.mjs';
import {createMember} from '../../dev/seed/members.mjs';
import {createTestBlock} from '../../dev/seed/profiles.mjs';
import {writeRequest} from '../../dev/seed/sharing.mjs';
import {renderApp} from '../support/renderApp';
import {waitUntil} from '../support/waitUntil';

/** Creates a group in which `other` wrote one post, and responded to one of `member`. */
async function createFeed() {
  const [member, other] = await Promise.all([
    createMember({profile: true}),
    createMember({profile: true}),
  ]);
  const {id: groupId} = await createTestGroup({
    memberIds: [member.uid, other.uid],
  });
  await createTestPost({groupId, authorId: other.uid, body: 'Other post'});
  const post = await createTestPost({
    groupId,
    authorId: member.uid,
    body: 'Own post',
    reactorIds: [other.uid],
    comments: [
      {authorId: other.uid, body: 'Other comment'},
      {authorId: member.uid, body: 'Own comment'},
    ],
  });
  return {member, other, groupId, post};
}

describe.each([
  ['the blocker', true],
  ['the blocked person', false],
])('%s', (_name, isBlocker) => {
  let feed;

  beforeAll(async () => {
    feed = await createFeed();
    const ids = [feed.member.uid, feed.other.uid];
    const [userId, otherId] = isBlocker ? ids : ids.reverse();
    await createTestBlock({userId, otherId});
  });

  test('sees no post or reaction of the other', async () => {
    await renderApp({member: feed.member, path: `groups/${feed.groupId}`});

    await screen.findByText('Own post');

    expect(screen.queryByText('Other post')).toBeNull();
    expect(screen.getByLabelText('Love')).toBeOnTheScreen();
  });

  test('sees no comment of the other', async () => {
    await renderApp({member: feed.member, path: feed.post.path});

    await screen.findByText('Own comment');

    expect(screen.queryByText('Other comment')).toBeNull();
    expect(screen.getByText('1 comment')).toBeOnTheScreen();
  });
});

test('an answered prayer in the feed opens its request', async () => {
  const {member, other, groupId} = await createFeed();
  await writeRequest({
    ownerId: other.uid,
    title: 'A home',
    visibility: 'groups',
    audienceIds: [groupId],
    answeredAt: Date.now(),
  });
  const copies = adminFirestore.collection(`groups/${groupId}/prayers`);
  await waitUntil(async () => (await copies.get()).size === 1);
  await renderApp({member, path: `groups/${groupId}`});

  fireEvent.press(await screen.findByText('Answered: A home'));

  expect(await screen.findByTestId('sharedPrayer.page')).toBeOnTheScreen();
});

test('an edit of a removed post is refused and keeps its text', async () => {
  const {member, groupId, post} = await createFeed();
  await renderApp({member, path: `groups/${groupId}/write?postId=${post.id}`});
  fireEvent.changeText(await screen.findByDisplayValue('Own post'), 'Edited');
  await act(() => post.delete());

  fireEvent.press(screen.getByRole('button', {name: 'Save'}));

  expect(await screen.findByText(/This has been deleted/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Edited')).toBeOnTheScreen();
});

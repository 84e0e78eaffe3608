import {createTestPost} from '../../../dev/seed/feed.mjs';
import {createTestId} from '../../../dev/seed/groups.mjs';
import {writePresence} from '../../../dev/seed/mapPresence.mjs';
import {
  createTestBlock,
  createTestFriendship,
} from '../../../dev/seed/profiles.mjs';
import {writeActivity, writeRequest} from '../../../dev/seed/sharing.mjs';
import {rebuildActivity} from '../../../functions/activity/rebuildFeedItems';
import {removeMessage} from '../../../functions/chat/removeMessage';
import {getPairId} from '../../../functions/domain/friends';
import {MAX_REPORTS_PER_HOUR} from '../../../functions/reports/createReport';
import {resolveReport} from '../../../functions/reports/resolveReport';
import {rebuildSharedPrayer} from '../../../functions/sharedPrayer/rebuildSharedPrayer';
import {createIsolatedFirestore} from '../../support/isolatedFirestore';
import {createReportFixture} from '../../support/reports';

const TEXT = 'Reported text';
const UNAVAILABLE = {details: {reason: 'target-unavailable'}};

const firestore = createIsolatedFirestore();
const now = 1000;
let fixture;

beforeEach(async () => {
  fixture = await createReportFixture(firestore);
  await createTestFriendship({
    firestore,
    userId: fixture.authorId,
    otherId: fixture.reporterId,
  });
});

async function shareRequest(fields) {
  const source = await writeRequest({
    firestore,
    ownerId: fixture.authorId,
    details: TEXT,
    ...fields,
  });
  await rebuildSharedPrayer({firestore, ...source, now});
  return {kind: 'prayer', ...source};
}

const GROUP_TARGETS = {
  'a group message': () => fixture.writeMessage(),
  'a post': async ({groupId, authorId}) => {
    const {id} = await createTestPost({
      firestore,
      groupId,
      authorId,
      body: TEXT,
    });
    return {kind: 'post', groupId, postId: id};
  },
  'a comment': async ({groupId, authorId, hostId}) => {
    const {id} = await createTestPost({
      firestore,
      groupId,
      authorId: hostId,
      comments: [{authorId, body: TEXT}],
    });
    return {kind: 'comment', groupId, postId: id, commentId: 'comment1'};
  },
  'a group request': async ({groupId}) => ({
    ...(await shareRequest({visibility: 'groups', audienceIds: [groupId]})),
    groupId,
  }),
};

const FRIEND_TARGETS = {
  'a direct message': ({authorId, reporterId}) =>
    fixture.writeMessage({conversationId: getPairId(authorId, reporterId)}),
  'a friend’s request': ({reporterId}) =>
    shareRequest({visibility: 'friends', audienceIds: [reporterId]}),
  'an activity': async ({authorId}) => {
    const source = await writeActivity({
      firestore,
      ownerId: authorId,
      text: TEXT,
    });
    await rebuildActivity({firestore, ...source});
    return {kind: 'activity', ...source};
  },
};

describe.each(Object.entries({...GROUP_TARGETS, ...FRIEND_TARGETS}))(
  '%s',
  (name, createTarget) => {
    const queue = name in GROUP_TARGETS ? 'group' : 'operator';

    test(`is copied to the ${queue} queue`, async () => {
      await fixture.reportTarget(await createTarget(fixture));

      expect(await fixture.readReports()).toMatchObject([
        {queue, reportedUserId: fixture.authorId, content: {text: TEXT}},
      ]);
    });

    test('cannot be reported by someone who may not read it', async () => {
      const result = fixture.reportTarget(
        await createTarget(fixture),
        createTestId(),
      );

      await expect(result).rejects.toMatchObject(UNAVAILABLE);
    });
  },
);

test.each(Object.entries(GROUP_TARGETS))(
  '%s that a moderator removed from the queue is gone',
  async (_name, createTarget) => {
    const target = await createTarget(fixture);
    await fixture.reportTarget(target);
    const [{id: reportId}] = await fixture.readReports();

    await resolveReport({
      firestore,
      userId: fixture.cohostId,
      input: {reportId, action: 'remove'},
      now,
    });

    await expect(fixture.reportTarget(target)).rejects.toMatchObject(
      UNAVAILABLE,
    );
  },
);

test('a person is copied with the church name that the reporter can see', async () => {
  await writePresence({
    firestore,
    userId: fixture.authorId,
    visibility: 'friends',
    churchName: TEXT,
  });

  await fixture.reportTarget({kind: 'person', memberId: fixture.authorId});

  expect(await fixture.readReports()).toMatchObject([
    {
      queue: 'operator',
      content: {title: 'Ana', text: expect.stringContaining(TEXT)},
    },
  ]);
});

test('a person can be reported after the reporter blocked them', async () => {
  await createTestBlock({
    firestore,
    userId: fixture.reporterId,
    otherId: fixture.authorId,
  });

  expect(
    await fixture.reportTarget({kind: 'person', memberId: fixture.authorId}),
  ).toEqual({queue: 'operator'});
});

test('a non-member cannot report a person to a group', async () => {
  const result = fixture.reportTarget(
    {kind: 'person', memberId: fixture.authorId, groupId: fixture.groupId},
    createTestId(),
  );

  await expect(result).rejects.toMatchObject(UNAVAILABLE);
});

test('the copy outlasts the deletion of the original', async () => {
  const target = await fixture.writeMessage();
  await fixture.reportTarget(target);

  await removeMessage({firestore, userId: fixture.authorId, input: target});

  expect(await fixture.readReports()).toMatchObject([{content: {text: TEXT}}]);
});

test('a retry creates no second report', async () => {
  const target = await fixture.writeMessage();

  await fixture.reportTarget(target);
  await fixture.reportTarget(target);

  expect(await fixture.readReports()).toHaveLength(1);
});

test('reports are rate-limited', async () => {
  await firestore
    .doc(`users/${fixture.reporterId}/rateLimits/createReport`)
    .set({count: MAX_REPORTS_PER_HOUR, resetsAt: now + 1});

  await expect(
    fixture.reportTarget(await fixture.writeMessage()),
  ).rejects.toMatchObject({details: {reason: 'rate-limited'}});
});

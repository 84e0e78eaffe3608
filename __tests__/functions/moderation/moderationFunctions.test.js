import {createTestPost} from '../../../dev/seed/feed.mjs';
import {createTestFriendship} from '../../../dev/seed/profiles.mjs';
import {writeActivity, writeRequest} from '../../../dev/seed/sharing.mjs';
import {rebuildActivity} from '../../../functions/activity/rebuildFeedItems';
import {createModerationFunctions} from '../../../functions/moderation/createModerationFunctions';
import {canReviewMedia} from '../../../functions/reports/reportedMedia';
import {REPORT_KINDS} from '../../../functions/reports/reportKinds';
import {rebuildSharedPrayer} from '../../../functions/sharedPrayer/rebuildSharedPrayer';
import {createIsolatedFirestore} from '../../support/isolatedFirestore';
import {createReportFixture} from '../../support/reports';

const firestore = createIsolatedFirestore();
const functions = createModerationFunctions({firestore});

function callFunction(name, data = {}, caller = {}) {
  return functions[name].run({
    auth: {uid: 'moderator', token: {moderator: true}, ...caller},
    data,
  });
}

const TARGET_WRITERS = {
  message: (fixture) => fixture.writeMessage(),
  async post({groupId, authorId}) {
    const comments = [{authorId, body: 'Reported text'}];
    const {id: postId} = await createTestPost({
      firestore,
      groupId,
      authorId,
      comments,
    });
    return {groupId, postId};
  },
  comment: async (fixture) => ({
    ...(await TARGET_WRITERS.post(fixture)),
    commentId: 'comment1',
  }),
  async prayer({groupId, authorId: ownerId}) {
    const source = await writeRequest({
      firestore,
      ownerId,
      visibility: 'groups',
      audienceIds: [groupId],
    });
    await rebuildSharedPrayer({firestore, ...source, now: 1000});
    return {...source, groupId};
  },
  async activity({authorId, reporterId}) {
    await createTestFriendship({
      firestore,
      userId: authorId,
      otherId: reporterId,
    });
    const source = await writeActivity({
      firestore,
      ownerId: authorId,
      text: 'Reported text',
    });
    await rebuildActivity({firestore, ...source});
    return source;
  },
  person: ({authorId}) => ({memberId: authorId}),
};

async function createQueuedReport({kind = 'message', queue = 'operator'} = {}) {
  const fixture = await createReportFixture(firestore);
  const target = {kind, ...(await TARGET_WRITERS[kind](fixture))};
  await fixture.reportTarget(target);
  const [{id: reportId}] = await fixture.readReports();
  await firestore.doc(`reports/${reportId}`).update({queue});
  return {
    ...fixture,
    reportId,
    resolveReport: (action, caller) =>
      callFunction('resolveOperatorReport', {reportId, action}, caller),
    readTarget: () =>
      REPORT_KINDS[kind].readTarget({
        firestore,
        userId: fixture.reporterId,
        target,
      }),
    findInQueue: async () =>
      (await callFunction('listOperatorReports')).find(
        ({id}) => id === reportId,
      ),
  };
}

async function createSuspendedAccount() {
  const {authorId, resolveReport} = await createQueuedReport();
  await resolveReport('suspend');
  return authorId;
}

test.each(Object.keys(functions))('%s rejects an editor', async (name) => {
  const data = {
    reportId: 'a'.repeat(64),
    action: 'dismiss',
    memberId: 'ana',
    inquiryId: 'ana_1',
    isHandled: true,
  };

  await expect(
    callFunction(name, data, {token: {editor: true}}),
  ).rejects.toMatchObject({
    details: {reason: 'staff-role-required'},
  });
});

test('the queue has the reported text and omits the reporter', async () => {
  const {findInQueue, reporterId} = await createQueuedReport();

  const report = await findInQueue();

  expect(report.content.text).toBe('Reported text');
  expect(JSON.stringify(report)).not.toContain(reporterId);
});

test('the queue omits a report in a group queue', async () => {
  const {findInQueue} = await createQueuedReport({queue: 'group'});

  expect(await findInQueue()).toBeUndefined();
});

test('a moderator cannot resolve a report about themselves', async () => {
  const {resolveReport, authorId} = await createQueuedReport();

  await expect(resolveReport('dismiss', {uid: authorId})).rejects.toMatchObject(
    {
      details: {reason: 'report-unavailable'},
    },
  );
});

test('dismiss closes the report and keeps its target', async () => {
  const {resolveReport, findInQueue, readTarget} = await createQueuedReport();

  await resolveReport('dismiss');

  expect(await findInQueue()).toBeUndefined();
  expect(await readTarget()).not.toBeNull();
});

test.each(['message', 'post', 'comment', 'prayer', 'activity'])(
  'remove closes the report and removes a target of kind %s',
  async (kind) => {
    const {resolveReport, findInQueue, readTarget} = await createQueuedReport({
      kind,
    });

    await resolveReport('remove');

    expect(await findInQueue()).toBeUndefined();
    expect(await readTarget()).toBeNull();
  },
);

test('remove resets a reported profile', async () => {
  const {resolveReport, readTarget} = await createQueuedReport({
    kind: 'person',
  });

  await resolveReport('remove');

  expect((await readTarget()).content).toEqual({
    title: 'Member',
    text: expect.stringMatching(/^@member_\d+$/),
    avatarUrl: null,
  });
});

test('remove closes a report whose conversation was deleted', async () => {
  const {resolveReport, findInQueue, groupId} = await createQueuedReport();
  await firestore.recursiveDelete(firestore.doc(`conversations/${groupId}`));

  await resolveReport('remove');

  expect(await findInQueue()).toBeUndefined();
});

test.each([
  ['operator', true],
  ['group', false],
])(
  'canReviewMedia of a moderator for the %s queue is %s',
  async (queue, expectedResult) => {
    const {reportId} = await createQueuedReport({queue});

    const result = await canReviewMedia({
      firestore,
      userId: 'moderator',
      claims: {moderator: true},
      media: {openReportIds: [reportId]},
    });

    expect(result).toBe(expectedResult);
  },
);

test('suspend sets isSuspended on the user document', async () => {
  const userId = await createSuspendedAccount();

  expect(
    (await firestore.doc(`users/${userId}`).get()).get('isSuspended'),
  ).toBe(true);
});

test('a callable rejects a suspended account', async () => {
  const uid = await createSuspendedAccount();

  await expect(
    callFunction('liftSuspension', {memberId: uid}, {uid}),
  ).rejects.toMatchObject({code: 'unauthenticated'});
});

test('liftSuspension restores the account', async () => {
  const memberId = await createSuspendedAccount();

  await callFunction('liftSuspension', {memberId});

  expect(
    (await firestore.doc(`users/${memberId}`).get()).get('isSuspended'),
  ).toBe(false);
  expect((await firestore.doc(`suspensions/${memberId}`).get()).exists).toBe(
    false,
  );
});

test('markInquiry sets isHandled', async () => {
  await firestore.doc('organizationInquiries/ana_1').set({createdAt: 1000});

  await callFunction('markInquiry', {inquiryId: 'ana_1', isHandled: true});

  expect(await callFunction('listInquiries')).toEqual([
    {id: 'ana_1', createdAt: 1000, isHandled: true},
  ]);
});

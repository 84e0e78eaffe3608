import {acceptHandoff} from '../../../functions/groups/acceptHandoff';
import {closeGroup} from '../../../functions/groups/closeGroup';
import {
  getBanReference,
  getHandoffCollection,
} from '../../../functions/groups/groupReferences';
import {deleteUnusedMedia} from '../../../functions/media/deleteUnusedMedia';
import {
  getMediaReference,
  UPLOAD_TIMEOUT_MS,
} from '../../../functions/media/mediaRecords';
import {removeMedia} from '../../../functions/media/removeMedia';
import {signMediaDownload} from '../../../functions/media/signMediaDownload';
import {listGroupReports} from '../../../functions/reports/listGroupReports';
import {resolveReport} from '../../../functions/reports/resolveReport';
import {createIsolatedFirestore} from '../../support/isolatedFirestore';
import {createReportFixture} from '../../support/reports';

const firestore = createIsolatedFirestore();
const now = UPLOAD_TIMEOUT_MS;
let fixture;
let mediaBucket;

beforeEach(async () => {
  fixture = await createReportFixture(firestore);
  mediaBucket = {
    signDownloadUrl: async () => 'signed',
    deleteObject: jest.fn(),
  };
});

function callAs(userId, handler, input) {
  return handler({
    firestore,
    mediaBucket,
    userId,
    now,
    input: {groupId: fixture.groupId, ...input},
  });
}

async function reportMessage(fields) {
  await fixture.reportTarget(await fixture.writeMessage(fields));
  return (await fixture.readReports())[0];
}

async function readInbox(userId) {
  const {docs} = await firestore
    .collection(`users/${userId}/notifications`)
    .where('feature', '==', 'reports')
    .get();
  return docs.map((snapshot) => snapshot.data());
}

test.each(['hostId', 'cohostId'])(
  '%s gets the report and an inbox item, without the reporter',
  async (role) => {
    await reportMessage();

    const items = [
      ...(await callAs(fixture[role], listGroupReports)),
      ...(await readInbox(fixture[role])),
    ];

    expect(items).toHaveLength(2);
    expect(JSON.stringify(items)).not.toContain(fixture.reporterId);
  },
);

test('a member cannot list the queue', async () => {
  await expect(
    callAs(fixture.reporterId, listGroupReports),
  ).rejects.toMatchObject({details: {reason: 'role-required'}});
});

test('a report about the Host is in no queue of the group', async () => {
  const {queue} = await reportMessage({authorId: fixture.hostId});

  expect(queue).toBe('operator');
  expect(await callAs(fixture.cohostId, listGroupReports)).toEqual([]);
});

test('a Co-host does not learn of a report about themselves', async () => {
  await reportMessage({authorId: fixture.cohostId});

  expect(await callAs(fixture.cohostId, listGroupReports)).toEqual([]);
  expect(await readInbox(fixture.cohostId)).toEqual([]);
});

test.each(['cohostId', 'reporterId'])(
  '%s cannot dismiss a report about the Co-host',
  async (role) => {
    const {id: reportId} = await reportMessage({authorId: fixture.cohostId});

    await expect(
      callAs(fixture[role], resolveReport, {reportId, action: 'dismiss'}),
    ).rejects.toMatchObject({details: {reason: 'report-unavailable'}});
  },
);

test.each([
  ['dismiss', {queue: 'group', status: 'dismissed'}],
  ['remove', {queue: 'group', status: 'removed'}],
  ['escalate', {queue: 'operator', status: 'open'}],
])(
  '%s leaves %j and withdraws the inbox item',
  async (action, expectedFields) => {
    const {id: reportId} = await reportMessage();

    await callAs(fixture.hostId, resolveReport, {reportId, action});

    expect(await fixture.readReports()).toMatchObject([expectedFields]);
    expect(await readInbox(fixture.cohostId)).toEqual([]);
  },
);

test('a removal closes every report about that target', async () => {
  const {id: reportId, target} = await reportMessage();
  await fixture.reportTarget(target, fixture.cohostId);

  await callAs(fixture.hostId, resolveReport, {reportId, action: 'remove'});

  expect(await callAs(fixture.hostId, listGroupReports)).toEqual([]);
});

test('removing a reported person bans them', async () => {
  const {groupId, authorId} = fixture;
  await fixture.reportTarget({kind: 'person', memberId: authorId, groupId});
  const [{id: reportId}] = await fixture.readReports();

  await callAs(fixture.hostId, resolveReport, {reportId, action: 'remove'});

  expect(
    (await getBanReference(firestore, groupId, authorId).get()).exists,
  ).toBe(true);
});

test('closing a group passes its open reports to the operator', async () => {
  await reportMessage();

  await callAs(fixture.hostId, closeGroup);

  expect(await fixture.readReports()).toMatchObject([{queue: 'operator'}]);
});

test('a report about a new Host passes to the operator', async () => {
  const {groupId, hostId, authorId} = fixture;
  await reportMessage();
  const handoff = await getHandoffCollection(firestore, groupId).add({
    groupId,
    fromId: hostId,
    toId: authorId,
    status: 'pending',
    createdAt: now,
  });

  await callAs(authorId, acceptHandoff, {handoffId: handoff.id});

  expect(await fixture.readReports()).toMatchObject([{queue: 'operator'}]);
});

describe('a reported photo', () => {
  async function reportPhoto(
    scope = {type: 'conversation', id: fixture.groupId},
  ) {
    const storagePath = `${fixture.authorId}/photo.jpg`;
    await getMediaReference(firestore, storagePath).set({
      ownerId: fixture.authorId,
      storagePath,
      scope,
      status: 'stored',
      signedAt: 0,
    });
    const {id: reportId} = await reportMessage({
      attachment: {kind: 'image', storagePath},
    });
    return {reportId, storagePath};
  }

  test('stays available to a moderator after its owner removes it', async () => {
    const {storagePath} = await reportPhoto();

    await callAs(fixture.authorId, removeMedia, {storagePath});
    await deleteUnusedMedia({firestore, mediaBucket, now});

    expect(mediaBucket.deleteObject).not.toHaveBeenCalled();
    expect(
      await callAs(fixture.hostId, signMediaDownload, {storagePath}),
    ).toEqual({url: 'signed'});
  });

  test('is deleted after the review', async () => {
    const {reportId, storagePath} = await reportPhoto();

    await callAs(fixture.hostId, resolveReport, {reportId, action: 'remove'});
    await deleteUnusedMedia({firestore, mediaBucket, now});

    expect(mediaBucket.deleteObject).toHaveBeenCalledWith(storagePath);
  });

  test('stays private if the message only named a private file', async () => {
    const {storagePath} = await reportPhoto({type: 'private'});

    await expect(
      callAs(fixture.hostId, signMediaDownload, {storagePath}),
    ).rejects.toMatchObject({details: {reason: 'media-not-found'}});
  });
});
